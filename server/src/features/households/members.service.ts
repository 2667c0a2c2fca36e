import { ApiError, formatHome, normalizeText } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { mapConstraintError } from '../../db/sqliteErrors';
import type { Author } from '../audit/audit.repository';
import { listChanges, recordAudit } from '../audit/audit.service';
import {
  getHousehold,
  markHouseholdOccupied,
  startOccupancy,
  type HouseholdRow,
} from './households.repository';
import {
  insertMember,
  listActiveMembersByPhone,
  updateMemberRow,
  type MemberRow,
} from './members.repository';

/** The household limit, the last admin and the voter are enforced by database triggers. */

export type MemberChanges = Partial<Omit<MemberRow, 'id' | 'communityId' | 'occupancyId'>>;
type UnsavedMember = Omit<MemberRow, 'id'> & { id?: string };

function findHousehold(
  { db }: Context,
  { communityId, householdId }: UnsavedMember,
): HouseholdRow | null {
  return householdId ? getHousehold(db, communityId, householdId) : null;
}

/** A newcomer to an emptied home starts a new occupancy; a returning member rejoins their own. */
function joinOccupancy(
  { db, clock }: Context,
  member: UnsavedMember,
  household: HouseholdRow | null,
): string | null {
  if (member.role === 'resident' && !household) {
    throw ApiError.forField('householdId', 'required');
  }
  if (member.role === 'guard' && household) {
    throw new ApiError('guardWithHome');
  }
  if (!household?.lastMemberId || !member.active) {
    return household?.occupancyId ?? null;
  }
  markHouseholdOccupied(db, household.id);
  const isReturning =
    member.occupancyId === household.occupancyId || member.id === household.lastMemberId;
  return isReturning
    ? household.occupancyId
    : startOccupancy(db, household.id, getTimestamp(clock));
}

export function isSameName(a: string, b: string): boolean {
  return normalizeText(a).replace(/\s/g, '') === normalizeText(b).replace(/\s/g, '');
}

/** A code sent to any address of a number opens all of its memberships, so they must be one person's. */
function assertSamePerson({ db }: Context, member: UnsavedMember): void {
  const others = listActiveMembersByPhone(db, member.phone).filter(
    ({ id, communityId }) => id !== member.id && communityId === member.communityId,
  );
  if (
    member.active &&
    others.some(
      other => other.email !== member.email && !isSameName(other.displayName, member.displayName),
    )
  ) {
    throw new ApiError('phoneOfOtherPerson');
  }
}

function publishMemberChange({ db, connections }: Context, member: UnsavedMember): void {
  connections.publishToHomeAndStaff('members', member);
  for (const { id } of listActiveMembersByPhone(db, member.phone)) {
    connections.publish('session', { type: 'member', id });
  }
}

export function addMember(
  context: Context,
  author: Author,
  fields: MemberChanges & Pick<MemberRow, 'phone' | 'displayName'>,
): string {
  const { db, clock } = context;
  const { communityId } = author;
  const member: UnsavedMember = {
    householdId: null,
    email: null,
    role: 'resident',
    ...fields,
    communityId,
    occupancyId: null,
    active: true,
  };
  assertSamePerson(context, member);
  const household = findHousehold(context, member);
  member.occupancyId = joinOccupancy(context, member, household);
  const id = mapConstraintError('UNIQUE', 'alreadyMember', () =>
    insertMember(db, member, getTimestamp(clock)),
  );
  recordAudit(context, author, 'memberAdded', {
    subject: member.displayName,
    home: household?.home,
    changes: listChanges(['phone', 'role'], {}, member),
  });
  publishMemberChange(context, member);
  return id;
}

function auditMemberChange(
  context: Context,
  author: Author,
  before: MemberRow,
  after: MemberRow,
): void {
  const [homeBefore, homeAfter] = [before, after].map(
    member => findHousehold(context, member)?.home,
  );
  const changes = listChanges(
    ['displayName', 'phone', 'email', 'role', 'home'],
    { ...before, home: homeBefore && formatHome(homeBefore, 'en') },
    { ...after, home: homeAfter && formatHome(homeAfter, 'en') },
  );
  const details = { subject: after.displayName, home: homeAfter ?? homeBefore, changes };
  if (before.active !== after.active) {
    recordAudit(context, author, after.active ? 'memberReactivated' : 'memberDeactivated', details);
  } else if (changes.length > 0) {
    recordAudit(context, author, 'memberChanged', details);
  }
}

export function changeMember(
  context: Context,
  author: Author,
  before: MemberRow,
  changes: MemberChanges,
): MemberRow {
  const after = { ...before, ...(changes.role === 'guard' && { householdId: null }), ...changes };
  if (!after.active && after.householdId !== before.householdId) {
    throw new ApiError('memberInactive');
  }
  assertSamePerson(context, after);
  const household = findHousehold(context, after);
  const returnsToSameHome = after.active && !before.active && household?.id === before.householdId;
  if (
    returnsToSameHome &&
    !household.lastMemberId &&
    household.occupancyId !== before.occupancyId
  ) {
    throw new ApiError('homeHasNewOccupants');
  }
  const occupancyId = joinOccupancy(context, after, household);
  // An inactive member stays in the occupancy that they left.
  after.occupancyId = after.active ? occupancyId : before.occupancyId;
  mapConstraintError('UNIQUE', 'alreadyMember', () => updateMemberRow(context.db, after));
  auditMemberChange(context, author, before, after);
  publishMemberChange(context, before);
  publishMemberChange(context, after);
  return after;
}
