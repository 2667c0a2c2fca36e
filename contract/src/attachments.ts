import { z } from 'zod';
import { byIdSchema, fileSchema, flagSchema, idSchema, MAX_UPLOAD_BYTES } from './common';
import { MEMBERS, type EndpointGroup } from './endpoint';

export const attachmentSchema = z.object({ id: idSchema, kind: z.enum(['photo', 'pdf']) });
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentEndpoints = {
  /** Only the uploader can read the file until a record refers to it. */
  uploadAttachment: {
    method: 'POST',
    path: '/attachments',
    access: MEMBERS,
    input: z.object({ kind: attachmentSchema.shape.kind.default('photo') }),
    output: attachmentSchema,
    maxUploadBytes: MAX_UPLOAD_BYTES,
  },
  getAttachment: {
    method: 'GET',
    path: '/attachments/:id',
    access: MEMBERS,
    input: byIdSchema.extend({ thumbnail: flagSchema }),
    output: fileSchema,
  },
} satisfies EndpointGroup;
