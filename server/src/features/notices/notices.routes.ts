import type { Notice, noticeEndpoints, ParsedInputOf } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createId } from '../../ids';
import { deleteAttachments, setAttachments } from '../attachments/attachments.repository';
import { sendNotification } from '../inbox/inbox.service';
import * as notices from './notices.repository';

export function createNoticeRoutes(context: Context): Routes<typeof noticeEndpoints> {
  const { db, clock, connections } = context;

  function saveNotice(
    actor: MemberActor,
    input: ParsedInputOf<typeof noticeEndpoints.updateNotice>,
  ): Notice {
    notices.upsertNotice(db, actor.communityId, { ...input, publishedAt: getTimestamp(clock) });
    setAttachments(db, actor, [input.attachmentId], {
      recordId: input.id,
      readers: 'community',
      occupancyId: null,
      allowsPdf: true,
    });
    connections.publish('notices', { type: 'community', id: actor.communityId });
    return notices.getNotice(db, actor, input.id);
  }

  return {
    listNotices: ({ kind, ...page }, actor) => notices.listNotices(db, actor, kind, page),
    getNotice: ({ id }, actor) => notices.getNotice(db, actor, id),
    markNoticeRead({ id }, actor) {
      notices.markNoticeRead(db, notices.getNotice(db, actor, id).id, actor.memberId);
      connections.publish('notices', { type: 'member', id: actor.memberId });
    },
    publishNotice(fields, actor) {
      const notice = saveNotice(actor, { ...fields, id: createId() });
      sendNotification(
        context,
        { type: 'residents', id: actor.communityId },
        {
          id: notice.id,
          target: 'notice',
          content: { type: 'text', title: notice.title, body: notice.body.slice(0, 100) },
        },
      );
      return notice;
    },
    updateNotice: (input, actor) =>
      saveNotice(actor, { ...input, id: notices.getNotice(db, actor, input.id).id }),
    withdrawNotice({ id }, actor) {
      notices.deleteNotice(db, notices.getNotice(db, actor, id).id);
      deleteAttachments(db, id);
      connections.publish('notices', { type: 'community', id: actor.communityId });
      connections.emit({ type: 'residents', id: actor.communityId }, 'notificationWithdrawn', {
        id,
      });
    },
  };
}
