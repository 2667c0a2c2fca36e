import { z } from 'zod';
import { emptySchema } from './common';
import { ADMINS, RESIDENTS_AND_ADMINS, type EndpointGroup } from './endpoint';
import { unreadCountsSchema } from './inbox';
import { adSlotSchema } from './nearby';
import { noticeSummarySchema } from './notices';
import { voteSummarySchema } from './votes';

const homeOverviewSchema = z.object({
  unreadCounts: unreadCountsSchema,
  waitingParcelCount: z.number(),
  due: z.object({ amount: z.number(), earliestDueDate: z.string().nullable() }),
  ad: adSlotSchema.nullable(),
  openVotes: z.array(voteSummarySchema),
  latestNotices: z.array(noticeSummarySchema),
});

export type HomeOverview = z.infer<typeof homeOverviewSchema>;

const officeOverviewSchema = z.object({
  hasHouseholds: z.boolean(),
  unsettledPaymentCount: z.number(),
  openIssueCount: z.number(),
  openVoteCount: z.number(),
  missingReadingCount: z.number(),
  offlineStationCount: z.number(),
});

export type OfficeOverview = z.infer<typeof officeOverviewSchema>;

export const overviewEndpoints = {
  getHomeOverview: {
    method: 'GET',
    path: '/home',
    access: RESIDENTS_AND_ADMINS,
    input: emptySchema,
    output: homeOverviewSchema,
    topics: ['inbox', 'notices', 'votes', 'bills', 'nearby'],
  },
  getOfficeOverview: {
    method: 'GET',
    path: '/office',
    access: ADMINS,
    input: emptySchema,
    output: officeOverviewSchema,
    topics: ['households', 'issues', 'votes', 'gas', 'stations', 'bills'],
  },
} satisfies EndpointGroup;
