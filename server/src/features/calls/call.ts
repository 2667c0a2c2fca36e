import type { CallEndReason, CallState, Party } from '@menkou/contract';
import type { Actor, MemberActor } from '../../actor';
import type { CancelTimer } from '../../clock';
import type { Leg } from '../../media/media';
import type { Audience } from '../../realtime/connections';

export interface CallSide {
  party: Party;
  /** The devices on this side. Its id is also the scope of the call history. */
  audience: Audience;
}

/** How a feature above calls, such as doors, takes part in one call. */
export interface CallHooks {
  /** Keeps the call out of the intercom's history and the inbox. */
  skipsHistory?: boolean;
  /** Receives the devices' audio while the call is active. */
  onAudio?(rtpPacket: Buffer): void;
  onVideo?(rtpPacket: Buffer, call: Call): void;
  onFinish?(): void;
  /** The two `record` hooks run inside the transaction that stores the call's new state. */
  recordStart?(): void;
  recordAnswer?(answerer: MemberActor): void;
}

export interface Participant {
  actor: Actor;
  call: Call;
  isCaller: boolean;
  leg: Leg | null;
  cancelReconnectTimer?: CancelTimer;
}

/** A call in progress. While ringing it has any number of callees; once active, one. */
export interface Call {
  id: string;
  communityId: string;
  from: CallSide;
  to: CallSide;
  callerMemberId: string | null;
  hooks: CallHooks;
  state: CallState;
  endReason: CallEndReason | null;
  answeredAtMs: number | null;
  endedAtMs: number | null;
  isLastMinute: boolean;
  /** A picture of the caller, for the missed-call message. */
  pictureId?: string;
  participants: Set<Participant>;
  declinedMemberIds: Set<string | null>;
  cancelTimeout: CancelTimer;
}

export function hasVideo({ from: { party } }: Call): boolean {
  return party.kind === 'station' && party.hasVideo;
}

export function findCaller(call: Call): Participant | undefined {
  return [...call.participants].find(participant => participant.isCaller);
}

export function listCallees(call: Call): Participant[] {
  return [...call.participants].filter(participant => !participant.isCaller);
}

export function getFinalState(call: Call, reason: CallEndReason): CallState {
  if (call.state === 'active' || reason === 'doorOpened') {
    return 'ended';
  }
  return reason === 'declined' ? 'declined' : 'missed';
}
