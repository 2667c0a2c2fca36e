import { toLocalPeriod, type overviewEndpoints } from '@menkou/contract';
import { getTimestamp } from '../clock';
import type { Context } from '../context';
import { getAmountDue } from '../features/bills/billTotals.repository';
import { countUnsettledPayments } from '../features/bills/payments.repository';
import { listPickupCodes } from '../features/desk/parcels.repository';
import { isStationOnline } from '../features/doors/stationPresence';
import { listStations } from '../features/doors/stations.repository';
import { getGasPeriod } from '../features/gas/gas.repository';
import { getUnreadCounts } from '../features/inbox/messages.repository';
import { countOpenIssues } from '../features/issues/issues.repository';
import { selectActiveAd } from '../features/nearby/nearby.repository';
import { getNearbyScope } from '../features/nearby/nearby.routes';
import { listLatestNotices } from '../features/notices/notices.repository';
import { listOpenVotes } from '../features/votes/votes.repository';
import type { Routes } from '../http/routes';

export function createOverviewRoutes(context: Context): Routes<typeof overviewEndpoints> {
  const { db, clock } = context;
  return {
    getHomeOverview: (_input, actor) => ({
      unreadCounts: getUnreadCounts(db, actor),
      waitingParcelCount: listPickupCodes(db, actor.occupancyId).length,
      due: getAmountDue(db, actor.householdId),
      ad: selectActiveAd(db, getNearbyScope(context, actor), 'home'),
      openVotes: listOpenVotes(db, actor, getTimestamp(clock)),
      latestNotices: listLatestNotices(db, actor),
    }),
    getOfficeOverview(_input, actor) {
      const { communityId, timezone } = actor;
      const { missingCount, submittedCount } = getGasPeriod(
        db,
        communityId,
        toLocalPeriod(clock.now(), timezone),
      );
      return {
        hasHouseholds: missingCount + submittedCount > 0,
        unsettledPaymentCount: countUnsettledPayments(db, communityId),
        openIssueCount: countOpenIssues(db, communityId),
        openVoteCount: listOpenVotes(db, actor, getTimestamp(clock)).length,
        missingReadingCount: missingCount,
        offlineStationCount: listStations(db, communityId).filter(
          ({ id }) => !isStationOnline(context, id),
        ).length,
      };
    },
  };
}
