import {
  normalizeText,
  type LogFilter,
  type Page,
  type Parcel,
  type ParcelSearch,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Database } from '../../db/database';
import { selectAttachmentId } from '../attachments/attachments.repository';
import { buildLogCondition } from '../households/logCondition';

const SELECT_PARCELS = `
  p.id, h.home_json AS "home:json", p.kind, p.carrier, p.tracking_number AS trackingNumber,
  p.recipient, ${selectAttachmentId('p.id')} AS photoId, p.shelf_number AS shelfNumber,
  p.pickup_code AS pickupCode, iif(p.collected_at IS NULL, 'waiting', 'collected') AS status,
  p.logged_at AS loggedAt, p.collected_at AS collectedAt, p.collected_by AS collectedBy,
  p.handed_over_by AS handedOverBy
  FROM parcels p JOIN households h ON h.id = p.household_id`;

export function getParcel(db: Database, communityId: string, id: string): Parcel {
  return db.selectOne(
    `SELECT ${SELECT_PARCELS} WHERE p.id = @id AND p.community_id = @communityId`,
    { communityId, id },
  );
}

export function listParcels(db: Database, actor: MemberActor, filter: LogFilter): Page<Parcel> {
  const { condition, parameters } = buildLogCondition('p', actor, filter);
  return db.selectPage(
    `SELECT p.seq, ${SELECT_PARCELS} WHERE ${condition} AND p.seq < @cursor ORDER BY p.seq DESC LIMIT @limit`,
    filter,
    parameters,
  );
}

export function listWaitingParcels(
  db: Database,
  communityId: string,
  search: ParcelSearch,
): Page<Parcel> {
  return db.selectPage(
    `SELECT p.seq, ${SELECT_PARCELS}
     WHERE p.community_id = @communityId AND p.collected_at IS NULL AND p.seq < @cursor
       AND (instr(upper(p.recipient), @query) OR p.pickup_code = replace(@query, ' ', '')
            OR p.shelf_number = ltrim(@query, '#') OR instr(@householdIds, p.household_id)
            OR (length(@query) >= 4 AND instr(upper(p.tracking_number), @query)))
     ORDER BY p.seq DESC LIMIT @limit`,
    search,
    { communityId, query: normalizeText(search.query), householdIds: search.householdIds },
  );
}

export function listPickupCodes(db: Database, occupancyId: string | null): string[] {
  const rows = db.selectAll<{ code: string }>(
    'SELECT pickup_code AS code FROM parcels WHERE occupancy_id = @occupancyId AND collected_at IS NULL',
    { occupancyId },
  );
  return rows.map(row => row.code);
}

export function isPickupCodeInUse(db: Database, communityId: string, code: string): boolean {
  return (
    db.selectCount(
      `SELECT count(*) AS count FROM parcels
     WHERE community_id = @communityId AND pickup_code = @code AND collected_at IS NULL`,
      { communityId, code },
    ) > 0
  );
}

/** The lowest number that no waiting parcel has. */
export function findFreeShelfNumber(db: Database, communityId: string): number {
  const waiting = 'parcels WHERE community_id = @communityId AND collected_at IS NULL';
  return db.selectOne<{ candidate: number }>(
    `SELECT candidate FROM (SELECT 1 AS candidate UNION ALL SELECT shelf_number + 1 FROM ${waiting})
     WHERE NOT EXISTS (SELECT 1 FROM ${waiting} AND shelf_number = candidate)
     ORDER BY candidate LIMIT 1`,
    { communityId },
  ).candidate;
}

export interface ParcelAddress {
  householdId: string;
  occupancyId: string;
  pickupCode: string;
}

type NewParcel = Pick<
  Parcel,
  'id' | 'kind' | 'carrier' | 'trackingNumber' | 'recipient' | 'shelfNumber' | 'loggedAt'
> &
  ParcelAddress & { communityId: string; localDay: string };

export function insertParcel(db: Database, parcel: NewParcel): void {
  db.run(
    `INSERT INTO parcels (id, community_id, household_id, occupancy_id, kind, carrier, tracking_number,
                          recipient, shelf_number, pickup_code, logged_at, local_day)
     VALUES (@id, @communityId, @householdId, @occupancyId, @kind, @carrier, @trackingNumber,
             @recipient, @shelfNumber, @pickupCode, @loggedAt, @localDay)`,
    parcel,
  );
}

export function updateParcelAddress(db: Database, id: string, address: ParcelAddress): void {
  db.run(
    `UPDATE parcels SET household_id = @householdId, occupancy_id = @occupancyId,
                        pickup_code = @pickupCode WHERE id = @id`,
    { ...address, id },
  );
}

export function getParcelMessage(
  db: Database,
  id: string,
): { occupancyId: string; messageId: string } {
  return db.selectOne(
    'SELECT occupancy_id AS occupancyId, message_id AS messageId FROM parcels WHERE id = @id',
    { id },
  );
}

export function setParcelMessage(db: Database, id: string, messageId: string): void {
  db.run('UPDATE parcels SET message_id = @messageId WHERE id = @id', { id, messageId });
}

export function markParcelCollected(
  db: Database,
  handover: Pick<Parcel, 'id' | 'collectedAt' | 'collectedBy' | 'handedOverBy'>,
): void {
  db.run(
    `UPDATE parcels SET collected_at = @collectedAt, collected_by = @collectedBy,
                        handed_over_by = @handedOverBy WHERE id = @id`,
    handover,
  );
}

export function deleteParcel(db: Database, id: string): void {
  db.run('DELETE FROM parcels WHERE id = @id', { id });
}
