import type { CallRecord, Page, PageInput } from '@menkou/contract';
import type { Database } from '../../db/database';
import type { Call } from './call';

export function insertCall(db: Database, { id, from, to }: Call, now: string): void {
  db.run(
    `INSERT INTO calls (id, from_scope_id, from_party, to_scope_id, to_party, state, started_at)
     VALUES (@id, @fromScopeId, @fromParty, @toScopeId, @toParty, 'ringing', @now)`,
    {
      id,
      fromScopeId: from.audience.id,
      fromParty: from.party,
      toScopeId: to.audience.id,
      toParty: to.party,
      now,
    },
  );
}

export function markCallAnswered(db: Database, id: string, now: string): void {
  db.run("UPDATE calls SET state = 'active', answered_at = @now WHERE id = @id", { id, now });
}

export function markCallFinished(db: Database, { id, state }: Call, now: string): void {
  db.run('UPDATE calls SET state = @state, ended_at = @now WHERE id = @id', { id, state, now });
}

/** Closes the calls that were in progress when the server last stopped. */
export function closeInterruptedCalls(db: Database): void {
  db.run(
    `UPDATE calls SET state = iif(state = 'active', 'ended', 'missed'),
                      ended_at = coalesce(answered_at, started_at)
     WHERE ended_at IS NULL`,
  );
}

export function listCalls(db: Database, scopeId: string, page: PageInput): Page<CallRecord> {
  const columns =
    'seq, id, state, started_at AS startedAt, answered_at AS answeredAt, ended_at AS endedAt';
  return db.selectPage(
    `SELECT ${columns}, 'outgoing' AS direction, to_party AS "peer:json"
     FROM calls WHERE from_scope_id = @scopeId AND seq < @cursor
     UNION ALL
     SELECT ${columns}, 'incoming', from_party
     FROM calls WHERE to_scope_id = @scopeId AND from_scope_id <> @scopeId AND seq < @cursor
     ORDER BY seq DESC LIMIT @limit`,
    page,
    { scopeId },
  );
}
