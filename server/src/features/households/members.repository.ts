import type { MemberRole, Membership } from '@menkou/contract';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

export interface MemberRow {
  id: string;
  communityId: string;
  householdId: string | null;
  occupancyId: string | null;
  phone: string;
  email: string | null;
  displayName: string;
  role: MemberRole;
  active: boolean;
}

const SELECT_MEMBERS = `
  SELECT id, community_id AS communityId, household_id AS householdId, occupancy_id AS occupancyId,
         phone, email, display_name AS displayName, role, active AS "active:boolean"
  FROM members`;

/** A number's active members, staff first. The first is the one that a sign-in opens. */
export function listActiveMembersByPhone(db: Database, phone: string): MemberRow[] {
  return db.selectAll(
    `${SELECT_MEMBERS} WHERE phone = @phone AND active = 1 ORDER BY role = 'resident', seq`,
    { phone },
  );
}

export function listStaffIds(db: Database, communityId: string, role: 'guard' | 'admin'): string[] {
  const rows = db.selectAll<{ id: string }>(
    'SELECT id FROM members WHERE community_id = @communityId AND role = @role AND active = 1',
    { communityId, role },
  );
  return rows.map(row => row.id);
}

/** Every active membership of the number that `memberId` has. */
export function listMemberships(db: Database, memberId: string): Membership[] {
  return db.selectAll(
    `SELECT m.id, m.display_name AS displayName, m.phone, m.role, h.home_json AS "home:json"
     FROM members own JOIN members m ON m.phone = own.phone AND m.active = 1
     LEFT JOIN households h ON h.id = m.household_id
     WHERE own.id = @memberId ORDER BY m.seq`,
    { memberId },
  );
}

export function insertMember(db: Database, member: Omit<MemberRow, 'id'>, now: string): string {
  const id = createId();
  db.run(
    `INSERT INTO members (id, community_id, household_id, occupancy_id, phone, email,
                          display_name, role, active, created_at)
     VALUES (@id, @communityId, @householdId, @occupancyId, @phone, @email,
             @displayName, @role, @active, @now)`,
    { ...member, id, now },
  );
  return id;
}

export function markMemberSignedIn(db: Database, id: string): void {
  db.run('UPDATE members SET has_signed_in = 1 WHERE id = @id', { id });
}

export function getMemberRow(db: Database, communityId: string, id: string): MemberRow {
  return db.selectOne(`${SELECT_MEMBERS} WHERE id = @id AND community_id = @communityId`, {
    communityId,
    id,
  });
}

export function listOccupants(db: Database, householdId: string): MemberRow[] {
  return db.selectAll(
    `${SELECT_MEMBERS} WHERE household_id = @householdId AND active = 1 ORDER BY seq`,
    { householdId },
  );
}

export function updateMemberRow(db: Database, member: MemberRow): void {
  db.run(
    `UPDATE members SET household_id = @householdId, occupancy_id = @occupancyId, phone = @phone,
                        email = @email, display_name = @displayName, role = @role, active = @active
     WHERE id = @id`,
    member,
  );
}

export function wasNumberRemoved(db: Database, communityId: string, phone: string): boolean {
  return (
    db.selectCount(
      'SELECT count(*) AS count FROM former_memberships WHERE community_id = @communityId AND phone = @phone',
      { communityId, phone },
    ) > 0
  );
}

/** The occupancy's active member with this number, or else its latest inactive one. */
export function findOccupantByPhone(
  db: Database,
  occupancyId: string,
  phone: string,
): MemberRow | undefined {
  return db.selectFirst(
    `${SELECT_MEMBERS} WHERE occupancy_id = @occupancyId AND phone = @phone ORDER BY active DESC, seq DESC`,
    { occupancyId, phone },
  );
}
