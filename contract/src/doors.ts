import { z } from 'zod';
import {
  createListSchema,
  createOptionalTextSchema,
  createPageSchema,
  daySchema,
  emptySchema,
  idSchema,
  pageInputSchema,
} from './common';
import { MEMBERS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';
import { MINUTE_MS } from './time';

/** How long after a door call ends its home may still unlock. */
export const UNLOCK_WINDOW_MS = MINUTE_MS;

export const VISITOR_PICTURE_DAYS = 30;

export const doorStationSchema = z.object({
  id: idSchema,
  label: z.string(),
  hasVideo: z.boolean(),
  online: z.boolean(),
  /** Whether the caller had the right to unlock when this was read. */
  mayUnlock: z.boolean(),
});

export type DoorStation = z.infer<typeof doorStationSchema>;

/** `unconfirmed` remains when the server stopped before the relay replied. */
const unlockOutcomeSchema = z.enum(['unconfirmed', 'opened', 'failed']);
export type UnlockOutcome = z.infer<typeof unlockOutcomeSchema>;

const doorEventSchema = z.object({
  id: idSchema,
  doorStationId: idSchema,
  stationLabel: z.string(),
  /** Null when the guard desk was rung, or staff unlocked without a call. */
  home: homeSchema.nullable(),
  type: z.enum(['ring', 'answer', 'unlock']),
  actorMemberId: idSchema.nullable(),
  actorName: z.string().nullable(),
  outcome: unlockOutcomeSchema.nullable(),
  pictureId: idSchema.nullable(),
  at: z.string(),
});

export type DoorEvent = z.infer<typeof doorEventSchema>;

/** Narrows a staff log to one home, one day, or both. */
export const logFilterSchema = pageInputSchema.extend({
  householdId: idSchema.optional(),
  day: daySchema.optional(),
});

export type LogFilter = z.output<typeof logFilterSchema>;

export const doorEndpoints = {
  listStations: {
    method: 'GET',
    path: '/door-stations',
    access: MEMBERS,
    input: emptySchema,
    output: createListSchema(doorStationSchema),
    topics: ['stations', 'doorEvents'],
  },
  listDoorEvents: {
    method: 'GET',
    path: '/door-events',
    access: MEMBERS,
    input: logFilterSchema,
    output: createPageSchema(doorEventSchema),
    topics: ['doorEvents'],
  },
} satisfies EndpointGroup;

/** The HTTP request that pulses a door's lock relay. */
export const relaySchema = z.object({
  method: z.enum(['GET', 'POST', 'PUT']),
  url: z
    .string()
    .trim()
    .max(300)
    .regex(/^https?:\/\/\S+$/),
  body: createOptionalTextSchema(1000),
  authentication: z.enum(['none', 'basic', 'digestMd5', 'digestSha256']),
  username: createOptionalTextSchema(100),
  password: z.string().max(100).default(''),
});

export type Relay = z.output<typeof relaySchema>;
