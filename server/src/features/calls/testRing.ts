import { MINUTE_MS, TEST_RING_DELAY_MS } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import { createRateLimiter } from '../../rateLimiter';
import type { Call, CallSide } from './call';
import type { CallManager } from './callManager';
import { forwardAudio } from './callMedia';

/** Returns a function that rings one device after a delay, which gives time to lock its screen. */
export function createTestRinger({ clock }: Context, calls: CallManager) {
  const limiter = createRateLimiter(clock, { maxCount: 5, windowMs: MINUTE_MS });

  function startRing({ communityId, deviceId }: MemberActor): void {
    const side: CallSide = { party: { kind: 'test' }, audience: { type: 'device', id: deviceId } };
    const call: Call = calls.startCallFromServer(communityId, {
      from: side,
      to: side,
      hooks: { skipsHistory: true, onAudio: packet => forwardAudio(call, packet) },
    });
  }

  return function scheduleTestRing(actor: MemberActor): void {
    limiter.consume(actor.deviceId);
    clock.setTimer(TEST_RING_DELAY_MS, () => startRing(actor));
  };
}
