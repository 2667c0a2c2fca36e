import { z } from 'zod';
import { partySchema } from './calls';
import {
  byIdSchema,
  createPageSchema,
  emptySchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { MEMBERS, type EndpointGroup } from './endpoint';

const messageKindSchema = z.enum(['personal', 'visitor', 'parcel', 'scheduled']);
export type MessageKind = z.infer<typeof messageKindSchema>;

/** What a message says, as a type with its values, so each reader sees it in their language. */
const messageContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('missedCall'), peer: partySchema }),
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
} satisfies EndpointGroup;
