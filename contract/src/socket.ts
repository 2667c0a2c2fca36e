import { z } from 'zod';
import { callTargetSchema, type DeviceCallState } from './calls';
import { emptySchema, idSchema, noOutputSchema } from './common';
import { MEMBERS, MEMBERS_AND_PANELS, RESIDENTS, type AccessRole, type Topic } from './endpoint';
import type { ErrorBody } from './errors';
import type { AppNotification } from './inbox';
import { dialledNumberSchema } from './phone';

const MAX_SDP_LENGTH = 16_000;

export interface SocketCommand {
  access: readonly AccessRole[];
  input: z.ZodType<object, object>;
  output: z.ZodType;
}

const callIdSchema = z.object({ callId: idSchema });

export const callCommands = {
  startCall: {
    access: MEMBERS,
    input: z.object({ target: callTargetSchema }),
    output: callIdSchema,
  },
  answerCall: { access: MEMBERS, input: callIdSchema, output: noOutputSchema },
  declineCall: { access: MEMBERS, input: callIdSchema, output: noOutputSchema },
  endCall: { access: MEMBERS_AND_PANELS, input: callIdSchema, output: noOutputSchema },
  testRing: { access: MEMBERS, input: emptySchema, output: noOutputSchema },
  answerOffer: {
    access: MEMBERS_AND_PANELS,
    input: z.object({ legId: idSchema, sdp: z.string().max(MAX_SDP_LENGTH) }),
    output: noOutputSchema,
  },
} satisfies Record<string, SocketCommand>;

const unlockTokenSchema = z.object({ unlockToken: idSchema });

export const doorCommands = {
  ringFromDoor: {
    access: ['panel'],
    input: z.object({ target: callTargetSchema }),
    output: callIdSchema,
  },
  transferToGuard: { access: ['panel'], input: emptySchema, output: callIdSchema },
  /** The token is short-lived and single-use, so a delayed or repeated `unlockDoor` opens nothing. */
  prepareUnlock: {
    access: MEMBERS,
    input: z.object({ stationId: idSchema }),
    output: unlockTokenSchema,
  },
  unlockDoor: { access: MEMBERS, input: unlockTokenSchema, output: noOutputSchema },
} satisfies Record<string, SocketCommand>;

export const phoneCommands = {
  dialOutside: { access: RESIDENTS, input: dialledNumberSchema, output: callIdSchema },
  sendTone: {
    access: RESIDENTS,
    input: z.object({ tone: z.string().regex(/^[\d*#]$/) }),
    output: noOutputSchema,
  },
} satisfies Record<string, SocketCommand>;

export const socketCommands = { ...callCommands, ...doorCommands, ...phoneCommands };
export type SocketCommands = typeof socketCommands;

export type CommandReply<Output> = { data: Output } | { error: ErrorBody };

/** Events from the server, by name, with their payloads. */
export interface ServerEvents {
  callState: DeviceCallState;
  topicChanged: { topic: Topic };
  notification: AppNotification;
  notificationWithdrawn: { id: string };
  /** Sent to a station's panel when its relay confirms an unlock. */
  doorOpened: { stationId: string };
}
