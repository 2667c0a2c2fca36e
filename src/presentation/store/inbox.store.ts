import type { Session } from '../../runtime/session';

export function createInboxStore({ services: { inbox }, resources }: Session) {
  return {
    ...inbox,
    messages: resources.defineResource(inbox.listMessages, { isOffline: true }),
    message: resources.defineResource(inbox.getMessage, { listedBy: inbox.listMessages }),
    unreadCounts: resources.defineResource(inbox.getUnreadCounts, { isOffline: true }),
  };
}
