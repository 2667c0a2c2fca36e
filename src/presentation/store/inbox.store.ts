import type { Session } from '../../runtime/session';

export function createInboxStore({ services: { inbox, fallback }, resources }: Session) {
  return {
    ...inbox,
    ...fallback,
    fallbackSettings: resources.defineResource(fallback.getFallbackSettings),
    messages: resources.defineResource(inbox.listMessages, { isOffline: true }),
    message: resources.defineResource(inbox.getMessage, { listedBy: inbox.listMessages }),
    recipients: resources.defineResource(inbox.listRecipients),
    unreadCounts: resources.defineResource(inbox.getUnreadCounts, { isOffline: true }),
  };
}
