import { z } from 'zod';
import { attachmentSchema } from './attachments';
import {
  byIdSchema,
  createOptionalTextSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { ADMINS, MEMBERS, type EndpointGroup } from './endpoint';
import { MAX_AMOUNT } from './money';

export const noticeKindSchema = z.enum(['announcement', 'news', 'report']);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

/** Income is positive and expenses are negative. */
export const reportLineSchema = z.object({
  label: createTextSchema(60),
  amount: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT),
});
export type ReportLine = z.infer<typeof reportLineSchema>;

export const MAX_REPORT_LINE_COUNT = 200;

export const noticeFieldsSchema = z.object({
  kind: noticeKindSchema,
  title: createTextSchema(100),
  body: createOptionalTextSchema(10_000),
  reportLines: z.array(reportLineSchema).max(MAX_REPORT_LINE_COUNT).default([]),
  attachmentId: idSchema.optional(),
});

export const noticeSchema = z.object({
  id: idSchema,
  kind: noticeKindSchema,
  title: z.string(),
  body: z.string(),
  reportLines: z.array(reportLineSchema),
  attachment: attachmentSchema.nullable(),
  publishedAt: z.string(),
  read: z.boolean(),
});

export type Notice = z.infer<typeof noticeSchema>;

export const noticeSummarySchema = noticeSchema.omit({
  body: true,
  reportLines: true,
  attachment: true,
});
export type NoticeSummary = z.infer<typeof noticeSummarySchema>;

export const noticeEndpoints = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    access: MEMBERS,
    input: pageInputSchema.extend({ kind: noticeKindSchema.default('announcement') }),
    output: createPageSchema(noticeSchema),
    topics: ['notices'],
  },
  getNotice: {
    method: 'GET',
    path: '/notices/:id',
    access: MEMBERS,
    input: byIdSchema,
    output: noticeSchema,
    topics: ['notices'],
  },
  markNoticeRead: {
    method: 'PUT',
    path: '/notices/:id/read',
    access: MEMBERS,
    input: byIdSchema,
    output: noOutputSchema,
  },
  publishNotice: {
    method: 'POST',
    path: '/notices',
    access: ADMINS,
    input: noticeFieldsSchema,
    output: noticeSchema,
  },
  updateNotice: {
    method: 'PUT',
    path: '/notices/:id',
    access: ADMINS,
    input: noticeFieldsSchema.extend({ id: idSchema }),
    output: noticeSchema,
  },
  withdrawNotice: {
    method: 'DELETE',
    path: '/notices/:id',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
