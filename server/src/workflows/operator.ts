import type { Context } from '../context';
import { insertCommunity } from '../features/households/communities.repository';
import { listActiveMembersByPhone } from '../features/households/members.repository';
import { addMember } from '../features/households/members.service';
import { updatePerson } from './membership';

interface AdminDetails {
  displayName: string;
  phone: string;
  email: string | null;
}

/** Makes `admin.phone` an active admin, promoting its existing member if there is one. */
export function grantAdmin(context: Context, communityId: string, admin: AdminDetails): void {
  const operator = { communityId, memberId: null, displayName: null };
  const member = listActiveMembersByPhone(context.db, admin.phone).find(
    candidate => candidate.communityId === communityId,
  );
  if (member) {
    updatePerson(context, operator, member, {
      ...admin,
      email: admin.email ?? member.email,
      role: 'admin',
    });
  } else {
    addMember(context, operator, { ...admin, role: 'admin' });
  }
}

export function createCommunity(context: Context, name: string, admin: AdminDetails): string {
  return context.db.runTransaction(() => {
    const communityId = insertCommunity(context.db, name);
    grantAdmin(context, communityId, admin);
    return communityId;
  });
}
