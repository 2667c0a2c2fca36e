import type { Relay } from '@menkou/contract';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

export interface StationRow {
  id: string;
  communityId: string;
  label: string;
  hasVideo: boolean;
  relay: Relay | null;
}

const SELECT_STATIONS = `
  SELECT id, community_id AS communityId, label, has_video AS "hasVideo:boolean", relay AS "relay:json"
  FROM door_stations WHERE community_id = @communityId AND removed_at IS NULL`;

export function listStations(db: Database, communityId: string): StationRow[] {
  return db.selectAll(`${SELECT_STATIONS} ORDER BY rowid`, { communityId });
}

export function getStation(db: Database, communityId: string, id: string): StationRow {
  return db.selectOne(`${SELECT_STATIONS} AND id = @id`, { communityId, id });
}

export function insertStation(db: Database, station: Omit<StationRow, 'id'>): string {
  const id = createId();
  db.run(
    `INSERT INTO door_stations (id, community_id, label, has_video, relay)
     VALUES (@id, @communityId, @label, @hasVideo, @relay)`,
    { ...station, id },
  );
  return id;
}

export function setPairingCode(
  db: Database,
  id: string,
  codeHash: string | null,
  expiresAt: string | null,
): void {
  db.run(
    'UPDATE door_stations SET pairing_code_hash = @codeHash, pairing_expires_at = @expiresAt WHERE id = @id',
    { id, codeHash, expiresAt },
  );
}

export function consumePairingCode(db: Database, codeHash: string, now: string) {
  return db.selectFirst<{ id: string; communityId: string }>(
    `UPDATE door_stations SET pairing_code_hash = NULL, pairing_expires_at = NULL
     WHERE pairing_code_hash = @codeHash AND pairing_expires_at > @now AND removed_at IS NULL
     RETURNING id, community_id AS communityId`,
    { codeHash, now },
  );
}

export function updateStation(db: Database, station: StationRow): void {
  db.run(
    'UPDATE door_stations SET label = @label, has_video = @hasVideo, relay = @relay WHERE id = @id',
    station,
  );
}

/** The row stays for the door's history. */
export function markStationRemoved(db: Database, id: string, now: string): void {
  db.run('UPDATE door_stations SET removed_at = @now, relay = NULL WHERE id = @id', { id, now });
}
