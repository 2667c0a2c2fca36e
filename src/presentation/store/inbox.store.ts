import type { Session } from '../../runtime/session';

export function createInboxStore({ services: { inbox }, resources }: Session) {
  return {
    ...inbox,
    messages: resources.defineResource(inbox.listMessages, { isOffline: true }),
    message: resources.defineResource(inbox.getMessage, { listedBy: inbox.listMessages }),
    recipients: resources.defineResource(inbox.listRecipients),
    unreadCounts: resources.defineResource(inbox.getUnreadCounts, { isOffline: true }),
  };
}
