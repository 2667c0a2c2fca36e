import type { Session } from '../../runtime/session';

export function createHouseholdsStore({
  services: { households, memberships },
  resources,
}: Session) {
  return {
    ...households,
    ...memberships,
    ownHousehold: resources.defineResource(households.getOwnHousehold),
    household: resources.defineResource(households.getHousehold),
    members: resources.defineResource(households.listMembers),
    member: resources.defineResource(households.getMember, { listedBy: households.listMembers }),
  };
}
