import { HOUR_MS, type issueEndpoints } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createRateLimiter } from '../../rateLimiter';
import { listAttachmentIds } from '../attachments/attachments.repository';
import { getVisibleIssue, listIssues, listReplies } from './issues.repository';
import { changeIssueStatus, createIssue, replyToIssue } from './issues.service';

const POSTS_PER_RESIDENT = { maxCount: 60, windowMs: HOUR_MS };

export function createIssueRoutes(context: Context): Routes<typeof issueEndpoints> {
  const { db, clock } = context;
  const postLimiter = createRateLimiter(clock, POSTS_PER_RESIDENT);
  const limitPosts = (actor: MemberActor) =>
    actor.role !== 'admin' && postLimiter.consume(actor.memberId);
  return {
    listOwnIssues: (filter, actor) => listIssues(db, 'occupancy_id', actor.occupancyId, filter),
    listIssueQueue: (filter, actor) => listIssues(db, 'community_id', actor.communityId, filter),
    getIssue({ id }, actor) {
      const { occupancyId, ...issue } = getVisibleIssue(db, actor, id);
      return { ...issue, photoIds: listAttachmentIds(db, id), replies: listReplies(db, id) };
    },
    createIssue(input, actor) {
      limitPosts(actor);
      return { id: createIssue(context, actor, input) };
    },
    replyToIssue({ id, text }, actor) {
      limitPosts(actor);
      replyToIssue(context, actor, id, text);
    },
    closeIssue({ id }, actor) {
      if (getVisibleIssue(db, actor, id).status !== 'closed') {
        changeIssueStatus(context, actor, id, 'closed');
      }
    },
  };
}
