import { randomUUID } from 'node:crypto';
import { ApiError, SECOND_MS, UNLOCK_WINDOW_MS } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import type { Call } from '../calls/call';
import type { CallManager } from '../calls/callManager';
import type { DoorCalls } from './doorCalls';
import { getDoorEventScope } from './doorEvents.service';
import type { DoorLocks } from './doorLocks';
import { isStationOnline } from './stationPresence';
import { getStation } from './stations.repository';

export const UNLOCK_TOKEN_LIFETIME_MS = 5 * SECOND_MS;

interface PreparedUnlock {
  unlockToken: string;
  stationId: string;
  expiresAtMs: number;
}

/** Decides who may unlock which door, and when. */
export function createUnlockService(
  context: Context,
  calls: CallManager,
  doorCalls: DoorCalls,
  locks: DoorLocks,
) {
  const { db, clock } = context;
  const preparedByDevice = new Map<string, PreparedUnlock>();

  function findRecentCall(stationId: string): Call | undefined {
    const call = doorCalls.findLatestCall(stationId);
    const endedAtMs = call?.endedAtMs ?? clock.now();
    return clock.now() - endedAtMs <= UNLOCK_WINDOW_MS ? call : undefined;
  }

  function hasUnlockRight(actor: MemberActor, stationId: string): boolean {
    return (
      actor.role === 'guard' || findRecentCall(stationId)?.to.audience.id === actor.occupancyId
    );
  }

  function assertMayUnlock(actor: MemberActor, stationId: string): void {
    getStation(db, actor.communityId, stationId);
    if (!hasUnlockRight(actor, stationId)) {
      throw new ApiError('unlockNotAllowed');
    }
    if (!isStationOnline(context, stationId)) {
      throw new ApiError('stationOffline');
    }
  }

  function prepareUnlock(actor: MemberActor, stationId: string): string {
    assertMayUnlock(actor, stationId);
    const unlockToken = randomUUID();
    preparedByDevice.set(actor.deviceId, {
      unlockToken,
      stationId,
      expiresAtMs: clock.now() + UNLOCK_TOKEN_LIFETIME_MS,
    });
    return unlockToken;
  }

  async function unlockDoor(actor: MemberActor, unlockToken: string): Promise<void> {
    const prepared = preparedByDevice.get(actor.deviceId);
    if (prepared?.unlockToken !== unlockToken || clock.now() > prepared.expiresAtMs) {
      throw new ApiError('unlockExpired');
    }
    preparedByDevice.delete(actor.deviceId);
    assertMayUnlock(actor, prepared.stationId);
    const call = findRecentCall(prepared.stationId);
    await locks.openDoor(actor, getDoorEventScope(actor.communityId, prepared.stationId, call?.to));
    // Letting the visitor in without answering stops the other phones ringing.
    if (call?.state === 'ringing' && calls.findCall(actor.deviceId) === call) {
      calls.finishCall(call, 'doorOpened');
    }
  }

  return { hasUnlockRight, prepareUnlock, unlockDoor };
}

export type UnlockService = ReturnType<typeof createUnlockService>;
