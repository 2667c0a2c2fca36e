import {
  normalizeText,
  type Member,
  type MemberFilter,
  type Page,
  type PageInput,
} from '@menkou/contract';
import type { Context } from '../../context';

/** Members as admins see them. */

const SELECT_MEMBERS = `
  m.id, m.household_id AS householdId, h.home_json AS "home:json", m.phone, m.email,
  m.display_name AS displayName, m.role, m.active AS "active:boolean",
  h.voter_member_id IS m.id AS "isVoter:boolean", m.has_signed_in AS "hasSignedIn:boolean",
  @hasSms OR m.email IS NOT NULL OR EXISTS (
    SELECT 1 FROM members WHERE phone = m.phone AND active = 1 AND email IS NOT NULL
  ) AS "canReceiveCode:boolean"
  FROM members m LEFT JOIN households h ON h.id = m.household_id`;

const FILTER_CONDITIONS: Record<MemberFilter, string> = {
  all: 'TRUE',
  staff: "m.role IN ('guard', 'admin')",
  neverSignedIn: 'm.active = 1 AND m.has_signed_in = 0',
  inactive: 'm.active = 0',
};

export function getMember({ db, gateways }: Context, communityId: string, id: string): Member {
  return db.selectOne(
    `SELECT ${SELECT_MEMBERS} WHERE m.id = @id AND m.community_id = @communityId`,
    { communityId, id, hasSms: Boolean(gateways.sms) },
  );
}

export function listHouseholdMembers({ db, gateways }: Context, householdId: string): Member[] {
  return db.selectAll(
    `SELECT ${SELECT_MEMBERS} WHERE m.household_id = @householdId AND m.active = 1 ORDER BY m.seq`,
    { householdId, hasSms: Boolean(gateways.sms) },
  );
}

export function listMembers(
  { db, gateways }: Context,
  communityId: string,
  { query, filter, ...page }: PageInput & { query: string; filter: MemberFilter },
): Page<Member> {
  const phonePart = normalizeText(query).replace(/[\s-]/g, '');
  return db.selectPage(
    `SELECT m.seq, ${SELECT_MEMBERS}
     WHERE m.community_id = @communityId AND ${FILTER_CONDITIONS[filter]}
       AND (instr(lower(m.display_name), lower(@query)) OR instr(m.phone, @phonePart)
            OR instr(replace(m.phone, '+886', '0'), @phonePart))
       AND m.seq < @cursor ORDER BY m.seq DESC LIMIT @limit`,
    page,
    { communityId, query, phonePart, hasSms: Boolean(gateways.sms) },
  );
}
