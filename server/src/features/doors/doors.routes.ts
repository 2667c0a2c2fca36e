import {
  MINUTE_MS,
  type doorCommands,
  type doorEndpoints,
  type pairingEndpoints,
} from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createRateLimiter } from '../../rateLimiter';
import type { CommandHandlers } from '../../realtime/commands';
import { issueTokens } from '../sessions/sessions.service';
import type { DoorCalls } from './doorCalls';
import { listDoorEvents } from './doorEvents.repository';
import { pairPanel } from './pairing.service';
import { isStationOnline } from './stationPresence';
import { listStations } from './stations.repository';
import type { UnlockService } from './unlock.service';

const PAIRING_ATTEMPTS_PER_ADDRESS = { maxCount: 30, windowMs: 10 * MINUTE_MS };

export function createDoorRoutes(
  context: Context,
  unlocks: UnlockService,
): Routes<typeof doorEndpoints & typeof pairingEndpoints> {
  const { db } = context;
  const pairingLimiter = createRateLimiter(context.clock, PAIRING_ATTEMPTS_PER_ADDRESS);
  return {
    listStations: (_input, actor) => ({
      items: listStations(db, actor.communityId).map(({ id, label, hasVideo }) => ({
        id,
        label,
        hasVideo,
        online: isStationOnline(context, id),
        mayUnlock: unlocks.hasUnlockRight(actor, id),
      })),
    }),
    listDoorEvents: (filter, actor) => listDoorEvents(db, actor, filter),
    pairPanel: {
      runAsync(input, _actor, { clientAddress }) {
        pairingLimiter.consume(clientAddress);
        return issueTokens(context, pairPanel(context, input));
      },
    },
  };
}

export function createDoorCommands(
  doorCalls: DoorCalls,
  unlocks: UnlockService,
): CommandHandlers<typeof doorCommands> {
  return {
    ringFromDoor: ({ target }, panel) => ({ callId: doorCalls.ringFromDoor(panel, target).id }),
    transferToGuard: (_input, panel) => ({ callId: doorCalls.transferToGuard(panel).id }),
    prepareUnlock: ({ stationId }, actor) => ({
      unlockToken: unlocks.prepareUnlock(actor, stationId),
    }),
    unlockDoor: ({ unlockToken }, actor) => unlocks.unlockDoor(actor, unlockToken),
  };
}
