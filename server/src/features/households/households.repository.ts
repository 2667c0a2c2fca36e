import type { Home, HomeAddress } from '@menkou/contract';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

export interface HouseholdRow {
  id: string;
  communityId: string;
  home: Home;
  occupancyId: string;
  voterMemberId: string | null;
  /** Set while the home is empty: the member who left it last. */
  lastMemberId: string | null;
}

const SELECT_HOUSEHOLDS = `
  SELECT id, community_id AS communityId, home_json AS "home:json",
         occupancy_id AS occupancyId, voter_member_id AS voterMemberId,
         last_member_id AS lastMemberId
  FROM households WHERE community_id = @communityId`;

export const ADDRESS_ORDER = 'building, floor, length(unit), unit';

export function getHousehold(db: Database, communityId: string, id: string): HouseholdRow {
  return db.selectOne(`${SELECT_HOUSEHOLDS} AND id = @id`, { communityId, id });
}

export function listHomes(db: Database, communityId: string): Home[] {
  return db.selectAll(
    `SELECT id, building, floor, unit FROM households
     WHERE community_id = @communityId ORDER BY ${ADDRESS_ORDER}`,
    { communityId },
  );
}

export function listHomeIdsWithoutApp(db: Database, communityId: string): string[] {
  const rows = db.selectAll<{ id: string }>(
    `SELECT h.id FROM households h WHERE h.community_id = @communityId AND NOT EXISTS (
       SELECT 1 FROM members m JOIN devices d ON d.member_id = m.id
       WHERE m.household_id = h.id AND m.active = 1)`,
    { communityId },
  );
  return rows.map(row => row.id);
}

function insertOccupancy(
  db: Database,
  occupancy: { occupancyId: string; id: string; now: string },
): void {
  db.run(
    'INSERT INTO occupancies (id, household_id, started_at) VALUES (@occupancyId, @id, @now)',
    occupancy,
  );
}

export function insertHousehold(
  db: Database,
  communityId: string,
  address: HomeAddress,
  now: string,
): string {
  const ids = { id: createId(), occupancyId: createId() };
  db.run(
    `INSERT INTO households (id, community_id, building, floor, unit, occupancy_id)
     VALUES (@id, @communityId, @building, @floor, @unit, @occupancyId)`,
    { ...address, ...ids, communityId },
  );
  insertOccupancy(db, { ...ids, now });
  return ids.id;
}

export function listHouseholds(db: Database, communityId: string): HouseholdRow[] {
  return db.selectAll(`${SELECT_HOUSEHOLDS} ORDER BY ${ADDRESS_ORDER}`, { communityId });
}

/** Gives the home a new occupancy, so that none of its private records carry over. */
export function startOccupancy(db: Database, id: string, now: string): string {
  const occupancyId = createId();
  insertOccupancy(db, { occupancyId, id, now });
  db.run('UPDATE households SET occupancy_id = @occupancyId WHERE id = @id', { id, occupancyId });
  return occupancyId;
}

export function markHouseholdOccupied(db: Database, id: string): void {
  db.run('UPDATE households SET last_member_id = NULL WHERE id = @id', { id });
}

export function updateAddress(db: Database, home: Home): void {
  db.run(
    'UPDATE households SET building = @building, floor = @floor, unit = @unit WHERE id = @id',
    home,
  );
}

export function updateVoter(db: Database, id: string, memberId: string | null): void {
  db.run('UPDATE households SET voter_member_id = @memberId WHERE id = @id', { id, memberId });
}

/** Violates a foreign key if the home has an active member or any history. */
export function deleteHousehold(db: Database, id: string): void {
  db.run('DELETE FROM members WHERE household_id = @id AND active = 0', { id });
  db.run('DELETE FROM households WHERE id = @id', { id });
}

export function countHouseholds(db: Database, communityId: string): number {
  return db.selectCount(
    'SELECT count(*) AS count FROM households WHERE community_id = @communityId',
    { communityId },
  );
}

/** Ends a query that pages `households h` in address order. Select `h.rowid AS seq` with it. */
export const PAGE_BY_ADDRESS = `
  (${ADDRESS_ORDER}) > (
    SELECT coalesce(max(building), ''), coalesce(max(floor), -1000), length(max(unit)), max(unit)
    FROM households WHERE rowid = @cursor AND community_id = @communityId)
  ORDER BY ${ADDRESS_ORDER} LIMIT @limit`;

/** The occupancy that the home had at the start of `date`, a day or a month, or else its first. */
export function getOccupancyAt(db: Database, householdId: string, date: string): string {
  return db.selectOne<{ id: string }>(
    `SELECT id FROM occupancies WHERE household_id = @householdId
     ORDER BY iif(started_at < @date, -rowid, rowid) LIMIT 1`,
    { householdId, date },
  ).id;
}
