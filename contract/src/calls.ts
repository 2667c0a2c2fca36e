import { z } from 'zod';
import { createPageSchema, idSchema, pageInputSchema } from './common';
import { MEMBERS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';
import { SECOND_MS } from './time';

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const TEST_RING_DELAY_MS = 5 * SECOND_MS;
/** How long a call waits for a device whose socket has dropped. */
export const RECONNECT_TIMEOUT_MS = 15 * SECOND_MS;

/** One end of a call as the other end sees it. It never holds a member's name or number. */
export const partySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('home'), home: homeSchema }),
  z.object({ kind: z.literal('guard') }),
  z.object({ kind: z.literal('committee') }),
  z.object({ kind: z.literal('test') }),
  z.object({ kind: z.literal('outside'), number: z.string() }),
  z.object({
    kind: z.literal('station'),
    stationId: idSchema,
    label: z.string(),
    hasVideo: z.boolean(),
    /** The home that the visitor rang before the guard. */
    requestedHome: homeSchema.optional(),
  }),
]);

export type Party = z.infer<typeof partySchema>;

export const callTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('home'), householdId: idSchema }),
  z.object({ kind: z.literal('guard') }),
]);

export type CallTarget = z.infer<typeof callTargetSchema>;

const callStateSchema = z.enum(['ringing', 'active', 'ended', 'missed', 'declined']);
export type CallState = z.infer<typeof callStateSchema>;

export type CallEndReason =
  | 'hungUp'
  | 'cancelled'
  | 'noAnswer'
  | 'declined'
  | 'doorOpened'
  | 'connectionLost'
  | 'busy'
  | 'lineFailed'
  | 'balanceExhausted';

/** The server's side of one device's WebRTC connection. */
export interface LegOffer {
  id: string;
  sdp: string;
  /** False for a ringing device: its first offer has no audio section. */
  hasAudio: boolean;
  /** The second offer, which adds audio. The device applies it only on Answer. */
  audioSdp: string | null;
}

/** A call as one device sees it. Always sent whole. */
export interface CallSnapshot {
  id: string;
  direction: 'incoming' | 'outgoing';
  state: CallState;
  endReason: CallEndReason | null;
  peer: Party;
  /** True on both ends of a call from a door station. */
  isDoorCall: boolean;
  /** While ringing: whether a device rings, all are on other calls, or none is connected. */
  reachability: 'ringing' | 'waiting' | 'unreachable';
  /** Time since the answer, so the timer does not depend on the device's clock. */
  activeMs: number;
  /** An outside call's balance does not cover another minute. */
  isLastMinute: boolean;
  leg: LegOffer | null;
}

export interface WaitingCall {
  id: string;
  peer: Party;
}

export interface DeviceCallState {
  call: CallSnapshot | null;
  /** Calls that ring this device once it is free. */
  waitingCalls: WaitingCall[];
}

const callRecordSchema = z.object({
  id: idSchema,
  direction: z.enum(['incoming', 'outgoing']),
  peer: partySchema,
  state: callStateSchema,
  startedAt: z.string(),
  answeredAt: z.string().nullable(),
  endedAt: z.string().nullable(),
});

export type CallRecord = z.infer<typeof callRecordSchema>;

export const callEndpoints = {
  listCalls: {
    method: 'GET',
    path: '/calls',
    access: MEMBERS,
    input: pageInputSchema,
    output: createPageSchema(callRecordSchema),
    topics: ['calls'],
  },
} satisfies EndpointGroup;

/** The target that reaches `party`, or null when it cannot be called back. */
export function getCallBackTarget(party: Party): CallTarget | null {
  if (party.kind === 'home') {
    return { kind: 'home', householdId: party.home.id };
  }
  return party.kind === 'guard' ? { kind: 'guard' } : null;
}
