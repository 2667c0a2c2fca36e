import { ApiError, SECOND_MS, type Relay, type UnlockOutcome } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import { setUnlockOutcome } from './doorEvents.repository';
import { recordDoorEvent, type DoorEventScope } from './doorEvents.service';
import { assertRelayAllowed } from './relayOrigins';
import { getStation } from './stations.repository';

/** A second request from the same member within this time of a success is a double tap. */
export const DOUBLE_TAP_WINDOW_MS = 2 * SECOND_MS;

interface Attempt {
  result: Promise<void>;
  /** Infinity while the relay has not replied. */
  sharedUntilMs: number;
}

/** Pulses relays and records each attempt. Callers decide who may unlock. */
export function createDoorLocks(context: Context) {
  const { db, clock, connections, gateways, logger } = context;
  const latestAttempts = new Map<string, Attempt>();

  function recordOutcome(eventId: string, scope: DoorEventScope, outcome: UnlockOutcome): void {
    try {
      setUnlockOutcome(db, eventId, outcome);
      connections.publishToHomeAndStaff('doorEvents', scope);
    } catch (error) {
      // The event stays `unconfirmed`, and the member is still told what the relay did.
      logger.error({ err: error, eventId, outcome }, 'Recording an unlock outcome failed');
    }
  }

  async function pulseRelay(relay: Relay, eventId: string, scope: DoorEventScope): Promise<void> {
    const { stationId } = scope;
    try {
      await gateways.lockRelay.pulse(relay);
    } catch (error) {
      logger.warn({ err: error, stationId }, 'Lock relay failed');
      recordOutcome(eventId, scope, 'failed');
      throw new ApiError('relayFailed');
    }
    recordOutcome(eventId, scope, 'opened');
    connections.emit({ type: 'station', id: stationId }, 'doorOpened', { stationId });
  }

  async function openDoor(actor: MemberActor, scope: DoorEventScope): Promise<void> {
    const attemptKey = `${scope.stationId}:${actor.memberId}`;
    const latest = latestAttempts.get(attemptKey);
    if (latest && clock.now() < latest.sharedUntilMs) {
      return latest.result;
    }
    const { relay } = getStation(db, scope.communityId, scope.stationId);
    if (!relay) {
      throw new ApiError('relayNotSet');
    }
    assertRelayAllowed(db, scope.communityId, relay);
    const eventId = recordDoorEvent(context, scope, 'unlock', actor);
    const attempt = { result: pulseRelay(relay, eventId, scope), sharedUntilMs: Infinity };
    latestAttempts.set(attemptKey, attempt);
    try {
      await attempt.result;
      attempt.sharedUntilMs = clock.now() + DOUBLE_TAP_WINDOW_MS;
    } catch (error) {
      latestAttempts.delete(attemptKey);
      throw error;
    }
  }

  return { openDoor };
}

export type DoorLocks = ReturnType<typeof createDoorLocks>;
