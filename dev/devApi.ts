import express, { type Router } from 'express';
import type { Context } from '../server/src/context';
import { createPairingCode } from '../server/src/features/doors/pairing.service';
import type { Outbox, SentText } from './standIns/outbox';
import type { StandInRelay } from './standIns/relay';

const DOOR_OPEN_MS = 5000;

export interface DevState {
  communityId: string;
  isDoorOpen: boolean;
  unlockCount: number;
  sentTexts: SentText[];
}

/** What the dev page needs from the stand-ins. */
export function createDevApi(context: Context, outbox: Outbox, relay: StandInRelay): Router {
  const { stationId, communityId } = context.db.selectOne<{
    stationId: string;
    communityId: string;
  }>(
    'SELECT id AS stationId, community_id AS communityId FROM door_stations ORDER BY rowid LIMIT 1',
  );
  return express
    .Router()
    .get('/state', (_request, response) => {
      const state: DevState = {
        communityId,
        isDoorOpen: Date.now() - (relay.requestTimesMs.at(-1) ?? 0) < DOOR_OPEN_MS,
        unlockCount: relay.requestTimesMs.length,
        sentTexts: outbox.sentTexts.slice(-50),
      };
      response.json(state);
    })
    .post('/pairing-code', (_request, response) => {
      response.json(createPairingCode(context, stationId));
    });
}
