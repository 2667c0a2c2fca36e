import { z } from 'zod';
import {
  byIdSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { ADMINS, RESIDENTS, RESIDENTS_AND_ADMINS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';

export const MAX_ISSUE_PHOTO_COUNT = 3;

export const issueCategorySchema = z.enum([
  'water',
  'electrical',
  'elevator',
  'cleaning',
  'noise',
  'security',
  'other',
]);
export type IssueCategory = z.infer<typeof issueCategorySchema>;

export const issueStatusSchema = z.enum(['open', 'replied', 'closed']);
export type IssueStatus = z.infer<typeof issueStatusSchema>;

const issueSchema = z.object({
  id: idSchema,
  home: homeSchema,
  category: issueCategorySchema,
  text: z.string(),
  status: issueStatusSchema,
  createdAt: z.string(),
});
export type Issue = z.infer<typeof issueSchema>;

const issueReplySchema = z.object({
  id: idSchema,
  authorName: z.string(),
  isFromCommittee: z.boolean(),
  text: z.string(),
  at: z.string(),
});
export type IssueReply = z.infer<typeof issueReplySchema>;

const issueThreadSchema = issueSchema.extend({
  photoIds: z.array(idSchema),
  replies: z.array(issueReplySchema),
});
export type IssueThread = z.infer<typeof issueThreadSchema>;

const issueFilterSchema = pageInputSchema.extend({
  status: issueStatusSchema.optional(),
  category: issueCategorySchema.optional(),
});
export type IssueFilter = z.output<typeof issueFilterSchema>;

export const issueEndpoints = {
  listOwnIssues: {
    method: 'GET',
    path: '/issues',
    access: RESIDENTS,
    input: issueFilterSchema,
    output: createPageSchema(issueSchema),
    topics: ['issues'],
  },
  listIssueQueue: {
    method: 'GET',
    path: '/issue-queue',
    access: ADMINS,
    input: issueFilterSchema,
    output: createPageSchema(issueSchema),
    topics: ['issues'],
  },
  getIssue: {
    method: 'GET',
    path: '/issues/:id',
    access: RESIDENTS_AND_ADMINS,
    input: byIdSchema,
    output: issueThreadSchema,
    topics: ['issues'],
  },
  createIssue: {
    method: 'POST',
    path: '/issues',
    access: RESIDENTS,
    input: z.object({
      category: issueCategorySchema,
      text: createTextSchema(2000),
      photoIds: z.array(idSchema).max(MAX_ISSUE_PHOTO_COUNT).default([]),
    }),
    output: byIdSchema,
  },
  replyToIssue: {
    method: 'POST',
    path: '/issues/:id/replies',
    access: RESIDENTS_AND_ADMINS,
    input: byIdSchema.extend({ text: createTextSchema(2000) }),
    output: noOutputSchema,
  },
  closeIssue: {
    method: 'POST',
    path: '/issues/:id/close',
    access: RESIDENTS_AND_ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
