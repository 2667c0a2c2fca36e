import { DAY_MS, HOUR_MS, type attachmentEndpoints } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createId } from '../../ids';
import { createRateLimiter } from '../../rateLimiter';
import { getReadableContent, insertAttachment } from './attachments.repository';
import { encodePhoto, validatePdf } from './encoding';

const UPLOADS_PER_MEMBER = { maxCount: 200, windowMs: HOUR_MS };
const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS;
const FILE_TYPES = {
  photo: { name: 'photo.jpg', mediaType: 'image/jpeg' },
  pdf: { name: 'document.pdf', mediaType: 'application/pdf' },
};

export function createAttachmentRoutes({ db, clock }: Context): Routes<typeof attachmentEndpoints> {
  const uploadLimiter = createRateLimiter(clock, UPLOADS_PER_MEMBER);
  return {
    uploadAttachment: {
      async runAsync({ kind }, { communityId, memberId }, request) {
        uploadLimiter.consume(memberId);
        const file = kind === 'pdf' ? validatePdf(request.file) : await encodePhoto(request.file);
        request.assertStillAuthorized();
        const id = createId();
        insertAttachment(db, {
          ...file,
          id,
          kind,
          communityId,
          uploaderId: memberId,
          now: getTimestamp(clock),
          expiresAt: getTimestamp(clock, UNUSED_UPLOAD_LIFETIME_MS),
        });
        return { id, kind };
      },
    },
    getAttachment({ id, thumbnail }, actor) {
      const { kind, bytes } = getReadableContent(db, actor, id, thumbnail, getTimestamp(clock));
      return { ...FILE_TYPES[kind], bytes };
    },
  };
}
