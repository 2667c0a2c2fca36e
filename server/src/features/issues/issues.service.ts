import type { issueEndpoints, IssueStatus, ParsedInputOf } from '@menkou/contract';
import type { MemberActor, ResidentActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createId } from '../../ids';
import { setAttachments } from '../attachments/attachments.repository';
import { listStaffIds } from '../households/members.repository';
import { sendMessage, type MessageAudience } from '../inbox/inbox.service';
import * as issues from './issues.repository';

const EXCERPT_LENGTH = 80;

/** Sets the status, and tells the side that did not make the change. */
export function changeIssueStatus(
  context: Context,
  actor: MemberActor,
  id: string,
  status: IssueStatus,
  latestText?: string,
): void {
  const { db, connections } = context;
  const { communityId } = actor;
  const { occupancyId, home, text } = issues.getVisibleIssue(db, actor, id);
  const audiences: MessageAudience[] =
    actor.occupancyId === occupancyId
      ? listStaffIds(db, communityId, 'admin').map(adminId => ({ type: 'member', id: adminId }))
      : [{ type: 'occupancy', id: occupancyId }];
  issues.updateIssueStatus(db, id, status);
  for (const audience of audiences) {
    sendMessage(context, audience, 'personal', {
      type: 'issue',
      issueId: id,
      status,
      home,
      excerpt: (latestText ?? text).slice(0, EXCERPT_LENGTH),
    });
  }
  connections.publishToHomeAndStaff('issues', { communityId, occupancyId });
}

export function createIssue(
  context: Context,
  actor: ResidentActor,
  { category, text, photoIds }: ParsedInputOf<typeof issueEndpoints.createIssue>,
): string {
  const id = createId();
  issues.insertIssue(context.db, actor, {
    id,
    category,
    text,
    createdAt: getTimestamp(context.clock),
  });
  setAttachments(context.db, actor, photoIds, {
    recordId: id,
    readers: 'admins',
    occupancyId: actor.occupancyId,
  });
  changeIssueStatus(context, actor, id, 'open');
  return id;
}

/** An admin who replies to their own home's issue replies as its resident. */
export function replyToIssue(context: Context, actor: MemberActor, id: string, text: string): void {
  const { db, clock } = context;
  const isFromCommittee = issues.getVisibleIssue(db, actor, id).occupancyId !== actor.occupancyId;
  issues.insertReply(db, id, actor.memberId, {
    id: createId(),
    isFromCommittee,
    text,
    at: getTimestamp(clock),
  });
  changeIssueStatus(context, actor, id, isFromCommittee ? 'replied' : 'open', text);
}
