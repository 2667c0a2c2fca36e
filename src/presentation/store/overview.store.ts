import type { Session } from '../../runtime/session';

export function createOverviewStore({ services: { overview }, resources }: Session) {
  return {
    home: resources.defineResource(overview.getHomeOverview, { isOffline: true }),
    office: resources.defineResource(overview.getOfficeOverview),
  };
}
