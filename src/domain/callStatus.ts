import type { CallSnapshot } from '@menkou/contract';
import type { CallAudioMode } from './webRtc';

export function isCallLive(call: CallSnapshot | null): boolean {
  return call?.state === 'ringing' || call?.state === 'active';
}

export function isIncomingRing(call: CallSnapshot | null): boolean {
  return call?.state === 'ringing' && call.direction === 'incoming';
}

export function getAudioMode(call: CallSnapshot | null, isAnswering: boolean): CallAudioMode {
  if (!isCallLive(call)) {
    return 'idle';
  }
  if (call?.state === 'active' || isAnswering) {
    return 'talking';
  }
  return isIncomingRing(call) ? 'ringtone' : 'ringback';
}

/** An answered door call ended before the door was opened. */
export function isVisitorWaiting({ peer, state, endReason }: CallSnapshot): boolean {
  return peer.kind === 'station' && state === 'ended' && endReason !== 'doorOpened';
}
