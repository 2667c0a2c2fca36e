import { randomUUID } from 'node:crypto';
import type { Leg, LegOptions } from '../../server/src/media/media';

/** A media server whose legs carry nothing, for devices that only signal. */
export function createSignallingOnlyMedia() {
  const openLegs = new Set<Leg>();

  function createLeg({ hasAudio }: LegOptions): Leg {
    const offer = { id: randomUUID(), sdp: '', hasAudio, audioSdp: null };
    const leg: Leg = {
      getOffer: () => offer,
      applyAnswer() {},
      sendAudio() {},
      sendVideo() {},
      requestKeyframe() {},
      close: () => openLegs.delete(leg),
    };
    openLegs.add(leg);
    return leg;
  }

  return { openLegs, createLeg, close() {} };
}
