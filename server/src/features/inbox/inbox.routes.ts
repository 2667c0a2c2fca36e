import { ApiError, type inboxEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { getHousehold } from '../households/households.repository';
import { listOccupants } from '../households/members.repository';
import { sendMessage, type MessageAudience } from './inbox.service';
import * as messages from './messages.repository';

export function createInboxRoutes(context: Context): Routes<typeof inboxEndpoints> {
  const { db, connections } = context;
  return {
    listMessages: ({ kind, ...page }, actor) => messages.listMessages(db, actor, kind, page),
    getUnreadCounts: (_input, actor) => messages.getUnreadCounts(db, actor),
    getMessage: ({ id }, actor) => messages.getMessage(db, actor, id),
    markMessageRead({ id }, actor) {
      messages.markMessageRead(db, actor, messages.getMessage(db, actor, id));
      connections.publish('inbox', { type: 'member', id: actor.memberId });
    },
    listRecipients: ({ id }, actor) => ({
      items: listOccupants(db, getHousehold(db, actor.communityId, id).id).map(member => ({
        id: member.id,
        displayName: member.displayName,
      })),
    }),
    sendMessage({ householdId, memberId, title, body }, actor) {
      const { occupancyId } = getHousehold(db, actor.communityId, householdId);
      if (memberId && !listOccupants(db, householdId).some(({ id }) => id === memberId)) {
        throw new ApiError('notFound');
      }
      const audience: MessageAudience = memberId
        ? { type: 'member', id: memberId }
        : { type: 'occupancy', id: occupancyId };
      return {
        id: sendMessage(context, audience, 'personal', {
          type: 'text',
          title,
          body,
          senderName: actor.displayName,
        }),
      };
    },
    markKindRead({ kind }, actor) {
      messages.markKindRead(db, actor.memberId, kind);
      connections.publish('inbox', { type: 'member', id: actor.memberId });
    },
  };
}
