import { ApiError, type Relay } from '@menkou/contract';
import type { Database } from '../../db/database';

export function listRelayOrigins(db: Database, communityId: string): string[] {
  const rows = db.selectAll<{ origin: string }>(
    'SELECT origin FROM relay_origins WHERE community_id = @communityId',
    { communityId },
  );
  return rows.map(row => row.origin);
}

/** Returns false when another community already has `origin`. */
export function allowRelayOrigin(db: Database, communityId: string, origin: string): boolean {
  db.run(
    'INSERT OR IGNORE INTO relay_origins (origin, community_id) VALUES (@origin, @communityId)',
    { communityId, origin },
  );
  return listRelayOrigins(db, communityId).includes(origin);
}

export function removeRelayOrigin(db: Database, origin: string): boolean {
  return db.run('DELETE FROM relay_origins WHERE origin = @origin', { origin }) > 0;
}

/** Checked when a relay is saved and again before each request to it. */
export function assertRelayAllowed(db: Database, communityId: string, relay: Relay): void {
  const url = URL.canParse(relay.url) ? new URL(relay.url) : null;
  if (!url || url.username || url.password) {
    throw ApiError.forField('url', 'invalid');
  }
  if (!listRelayOrigins(db, communityId).includes(url.origin)) {
    throw new ApiError('relayNotAllowed');
  }
}
