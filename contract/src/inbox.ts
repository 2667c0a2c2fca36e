import { z } from 'zod';
import { partySchema } from './calls';
import {
  byIdSchema,
  createListSchema,
  createOptionalTextSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { parcelSchema } from './desk';
import {
  ADMINS,
  MEMBERS,
  RESIDENTS,
  RESIDENTS_AND_ADMINS,
  STAFF,
  type EndpointGroup,
} from './endpoint';
import { homeSchema } from './homes';
import { issueStatusSchema } from './issues';

export const messageKindSchema = z.enum(['personal', 'visitor', 'parcel', 'scheduled']);
export type MessageKind = z.infer<typeof messageKindSchema>;

/** What a message says, as a type with its values, so each reader sees it in their language. */
const messageContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('text'),
    title: z.string(),
    body: z.string(),
    senderName: z.string().optional(),
  }),
  z.object({ type: z.literal('visitor'), name: z.string(), purpose: z.string() }),
  z.object({ type: z.literal('parcel'), parcel: parcelSchema }),
  z.object({
    type: z.literal('vote'),
    event: z.enum(['opened', 'extended', 'reminder']),
    voteId: idSchema,
    title: z.string(),
  }),
  z.object({ type: z.literal('gasReminder'), period: z.string() }),
  z.object({
    type: z.literal('issue'),
    issueId: idSchema,
    status: issueStatusSchema,
    home: homeSchema,
    excerpt: z.string(),
  }),
  z.object({
    type: z.literal('bill'),
    event: z.enum(['issued', 'paid']),
    billId: idSchema,
    item: z.string(),
    period: z.string(),
    amount: z.number(),
  }),
  z.object({ type: z.literal('billReminder'), amount: z.number() }),
  z.object({ type: z.literal('missedCall'), peer: partySchema, pictureId: idSchema.optional() }),
  z.object({ type: z.literal('unansweredCall'), peer: partySchema }),
]);

export type MessageContent = z.infer<typeof messageContentSchema>;

const messageSchema = z.object({
  id: idSchema,
  kind: messageKindSchema,
  content: messageContentSchema,
  read: z.boolean(),
  createdAt: z.string(),
});

export type Message = z.infer<typeof messageSchema>;

/** `id` is the id of the message or notice that tapping it opens. */
export interface AppNotification {
  id: string;
  target: 'message' | 'notice';
  content: MessageContent;
}

/** What the server sends through a push gateway to a device that has no socket. */
export type PushMessage =
  { type: 'notification'; notification: AppNotification } | { type: 'ring'; callId: string };

export const unreadCountsSchema = z.record(messageKindSchema, z.number());
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;

export const inboxEndpoints = {
  listMessages: {
    method: 'GET',
    path: '/messages',
    access: MEMBERS,
    input: pageInputSchema.extend({ kind: messageKindSchema.default('personal') }),
    output: createPageSchema(messageSchema),
    topics: ['inbox'],
  },
  getUnreadCounts: {
    method: 'GET',
    path: '/unread-counts',
    access: MEMBERS,
    input: emptySchema,
    output: unreadCountsSchema,
    topics: ['inbox'],
  },
  getMessage: {
    method: 'GET',
    path: '/messages/:id',
    access: MEMBERS,
    input: byIdSchema,
    output: messageSchema,
    topics: ['inbox'],
  },
  markMessageRead: {
    method: 'PUT',
    path: '/messages/:id/read',
    access: MEMBERS,
    input: byIdSchema,
    output: noOutputSchema,
  },
  markKindRead: {
    method: 'POST',
    path: '/messages/read',
    access: MEMBERS,
    input: z.object({ kind: messageKindSchema }),
    output: noOutputSchema,
  },
  listRecipients: {
    method: 'GET',
    path: '/households/:id/recipients',
    access: STAFF,
    input: byIdSchema,
    output: createListSchema(z.object({ id: idSchema, displayName: z.string() })),
    topics: ['members'],
  },
  /** Goes to the whole home unless `memberId` names one of its members. */
  sendMessage: {
    method: 'POST',
    path: '/messages',
    access: STAFF,
    input: z.object({
      householdId: idSchema,
      memberId: idSchema.nullish(),
      title: createTextSchema(100),
      body: createOptionalTextSchema(2000),
    }),
    output: byIdSchema,
  },
} satisfies EndpointGroup;

const switchSchema = z.object({ isOn: z.boolean() });

/** Delivery by e-mail or SMS when none of a home's devices can be reached. */
export const fallbackEndpoints = {
  getFallbackSettings: {
    method: 'GET',
    path: '/fallback',
    access: RESIDENTS_AND_ADMINS,
    input: emptySchema,
    output: z.object({
      isOn: z.boolean(),
      channel: z.enum(['email', 'sms']).nullable() /** Null when the server has no SMS gateway. */,
      isSmsOn: z.boolean().nullable(),
    }),
    topics: ['session'],
  },
  setOwnFallback: {
    method: 'PUT',
    path: '/fallback',
    access: RESIDENTS,
    input: switchSchema,
    output: noOutputSchema,
  },
  setSmsFallback: {
    method: 'PUT',
    path: '/fallback/sms',
    access: ADMINS,
    input: switchSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
