import { z } from 'zod';
import { emptySchema } from './common';
import { RESIDENTS_AND_ADMINS, type EndpointGroup } from './endpoint';
import { unreadCountsSchema } from './inbox';
import { noticeSummarySchema } from './notices';

const homeOverviewSchema = z.object({
  unreadCounts: unreadCountsSchema,
  waitingParcelCount: z.number(),
  latestNotices: z.array(noticeSummarySchema),
});

export type HomeOverview = z.infer<typeof homeOverviewSchema>;

export const overviewEndpoints = {
  getHomeOverview: {
    method: 'GET',
    path: '/home',
    access: RESIDENTS_AND_ADMINS,
    input: emptySchema,
    output: homeOverviewSchema,
    topics: ['inbox', 'notices'],
  },
} satisfies EndpointGroup;
