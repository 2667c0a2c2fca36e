import type { membershipEndpoints } from '@menkou/contract';
import { getTimestamp } from '../clock';
import type { Context } from '../context';
import type { Author } from '../features/audit/audit.repository';
import { recordAudit } from '../features/audit/audit.service';
import { getHousehold, startOccupancy } from '../features/households/households.repository';
import {
  getMemberRow,
  listActiveMembersByPhone,
  listOccupants,
  type MemberRow,
} from '../features/households/members.repository';
import {
  changeMember,
  isSameName,
  type MemberChanges,
} from '../features/households/members.service';
import { getMember } from '../features/households/memberViews.repository';
import { endSessionsOf } from '../features/sessions/sessions.service';
import { voidCodes } from '../features/sessions/signInCodes.repository';
import type { Routes } from '../http/routes';

/** Changes a member, and applies the change at once to their sessions, sockets and calls. */
function updateMembership(
  context: Context,
  author: Author,
  before: MemberRow,
  changes: MemberChanges,
): void {
  const { db, connections, gateways, logger } = context;
  const after = changeMember(context, author, before, changes);
  const changesCodeAddress = !gateways.sms && before.email !== null && after.email !== before.email;
  const endsSessions =
    (before.active && !after.active) || after.phone !== before.phone || changesCodeAddress;
  const changesRights = after.role !== before.role || after.occupancyId !== before.occupancyId;
  if (endsSessions) {
    voidCodes(db, before.phone);
    endSessionsOf(context, { memberId: before.id, stationId: null });
  } else if (changesRights) {
    connections.disconnect({ type: 'member', id: before.id });
  }
  if (endsSessions || changesRights) {
    // After restoring a backup, the operator reads these lines to redo later removals.
    const entry = {
      communityId: before.communityId,
      memberId: before.id,
      name: before.displayName,
      active: after.active,
      role: after.role,
    };
    db.runAfterCommit(() => logger.info(entry, 'Member access changed'));
  }
}

/** A number and an e-mail address are the person's, so they change in every home of theirs. */
export function updatePerson(
  context: Context,
  author: Author,
  before: MemberRow,
  changes: MemberChanges,
): void {
  const { phone = before.phone, email = before.email, displayName = before.displayName } = changes;
  const otherMemberships = listActiveMembersByPhone(context.db, before.phone).filter(
    other => before.active && other.id !== before.id && isSameName(other.displayName, displayName),
  );
  updateMembership(context, author, before, changes);
  for (const other of otherMemberships) {
    updateMembership(context, author, other, {
      phone,
      email: email === before.email ? other.email : email,
    });
  }
}

function moveOut(context: Context, author: Author, householdId: string): void {
  const { db } = context;
  const { home } = getHousehold(db, author.communityId, householdId);
  for (const member of listOccupants(db, householdId)) {
    const adminMemberships = listActiveMembersByPhone(db, member.phone).filter(
      ({ role }) => role === 'admin',
    );
    const keepsAdminRole = member.role === 'admin' && adminMemberships.length === 1;
    updateMembership(
      context,
      author,
      member,
      keepsAdminRole ? { householdId: null } : { active: false },
    );
  }
  startOccupancy(db, householdId, getTimestamp(context.clock));
  recordAudit(context, author, 'movedOut', { home });
}

export function createMembershipRoutes(context: Context): Routes<typeof membershipEndpoints> {
  return {
    updateMember({ id, ...changes }, actor) {
      updatePerson(context, actor, getMemberRow(context.db, actor.communityId, id), changes);
      return getMember(context, actor.communityId, id);
    },
    moveOut: ({ id }, actor) => moveOut(context, actor, id),
  };
}
