import type { Household, householdEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { recordAudit } from '../audit/audit.service';
import { updateCommunity } from './communities.repository';
import { getHousehold } from './households.repository';
import { addHousehold, changeAddress, removeHousehold, setVoter } from './households.service';
import { addMember } from './members.service';
import { getMember, listHouseholdMembers, listMembers } from './memberViews.repository';

export function createHouseholdRoutes(context: Context): Routes<typeof householdEndpoints> {
  const { db, connections } = context;

  function getHouseholdWithMembers(communityId: string, id: string): Household {
    const { home, voterMemberId } = getHousehold(db, communityId, id);
    return { ...home, communityId, voterMemberId, members: listHouseholdMembers(context, id) };
  }

  return {
    getOwnHousehold: (_input, actor) => ({
      items: listHouseholdMembers(context, actor.householdId).map(
        ({ id, displayName, phone, isVoter }) => ({ id, displayName, phone, isVoter }),
      ),
    }),
    getHousehold: ({ id }, actor) => getHouseholdWithMembers(actor.communityId, id),
    createHousehold: (address, actor) =>
      getHouseholdWithMembers(actor.communityId, addHousehold(context, actor, address).id),
    updateHousehold({ id, voterMemberId, ...address }, actor) {
      const household = getHousehold(db, actor.communityId, id);
      changeAddress(context, actor, household, address);
      if (voterMemberId !== undefined && voterMemberId !== household.voterMemberId) {
        setVoter(context, actor, household, voterMemberId);
      }
      return getHouseholdWithMembers(actor.communityId, id);
    },
    deleteHousehold: ({ id }, actor) =>
      removeHousehold(context, actor, getHousehold(db, actor.communityId, id)),
    listMembers: (input, actor) => listMembers(context, actor.communityId, input),
    getMember: ({ id }, actor) => getMember(context, actor.communityId, id),
    createMember: (fields, actor) =>
      getMember(context, actor.communityId, addMember(context, actor, fields)),
    updateCommunity({ buildings, ...fields }, actor) {
      const id = actor.communityId;
      updateCommunity(db, { ...fields, id }, buildings);
      recordAudit(context, actor, 'communityChanged', { subject: fields.name });
      connections.publish('session', { type: 'community', id });
      connections.publish('households', { type: 'community', id });
    },
  };
}
