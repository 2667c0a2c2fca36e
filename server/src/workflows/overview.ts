import type { overviewEndpoints } from '@menkou/contract';
import type { Context } from '../context';
import { listPickupCodes } from '../features/desk/parcels.repository';
import { getUnreadCounts } from '../features/inbox/messages.repository';
import { listLatestNotices } from '../features/notices/notices.repository';
import type { Routes } from '../http/routes';

export function createOverviewRoutes(context: Context): Routes<typeof overviewEndpoints> {
  const { db } = context;
  return {
    getHomeOverview: (_input, actor) => ({
      unreadCounts: getUnreadCounts(db, actor),
      waitingParcelCount: listPickupCodes(db, actor.occupancyId).length,
      latestNotices: listLatestNotices(db, actor),
    }),
  };
}
