import type { inboxEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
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
    markKindRead({ kind }, actor) {
      messages.markKindRead(db, actor.memberId, kind);
      connections.publish('inbox', { type: 'member', id: actor.memberId });
    },
  };
}
