import type { Session } from '../../runtime/session';

export function createNoticesStore({ services: { notices }, resources }: Session) {
  return {
    ...notices,
    list: resources.defineResource(notices.listNotices, { isOffline: true }),
    notice: resources.defineResource(notices.getNotice, { listedBy: notices.listNotices }),
  };
}
