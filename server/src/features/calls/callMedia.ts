import type { Leg, MediaServer } from '../../media/media';
import { findCaller, hasVideo, type Call, type Participant } from './call';

/** Sends audio to everyone but `sender`. Nothing crosses until the call is answered. */
export function forwardAudio(call: Call, packet: Buffer, sender?: Participant): void {
  if (call.state !== 'active') {
    return;
  }
  if (sender) {
    call.hooks.onAudio?.(packet);
  }
  for (const participant of call.participants) {
    if (participant !== sender) {
      participant.leg?.sendAudio(packet);
    }
  }
}

function forwardVideo(call: Call, packet: Buffer): void {
  for (const participant of call.participants) {
    if (!participant.isCaller) {
      participant.leg?.sendVideo(packet);
    }
  }
  call.hooks.onVideo?.(packet, call);
}

export function createParticipantLeg(
  media: MediaServer,
  participant: Participant,
  onFailure: () => void,
): Leg {
  const { call, isCaller } = participant;
  const videoDirection = isCaller ? 'fromDevice' : 'toDevice';
  return media.createLeg({
    video: hasVideo(call) ? videoDirection : 'none',
    hasAudio: isCaller || call.state === 'active',
    onAudio: packet => forwardAudio(call, packet, participant),
    onVideo: packet => forwardVideo(call, packet),
    onKeyframeRequest: () => findCaller(call)?.leg?.requestKeyframe(),
    onFailure,
  });
}
