import { createHash } from 'node:crypto';
import { ApiError } from '@menkou/contract';
import { getTimestamp } from '../clock';
import type { Context } from '../context';
import type { Database } from '../db/database';

interface IdempotentRequest {
  key: string;
  memberId: string | null;
  endpointName: string;
  input: object;
}

const hashJson = (value: object) =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url');

/**
 * Runs `action` once per key, member and endpoint, and returns the stored reply to retries.
 * Must run inside the action's transaction, so the key and the effect commit together.
 */
export function runIdempotently(
  { db, clock }: Context,
  { input, ...identity }: IdempotentRequest,
  action: () => unknown,
): unknown {
  const keyHash = hashJson(identity);
  const inputHash = hashJson(input);
  const stored = db.selectFirst<{ inputHash: string; reply: unknown }>(
    'SELECT input_hash AS inputHash, reply AS "reply:json" FROM idempotency_keys WHERE key_hash = @keyHash',
    { keyHash },
  );
  if (stored && stored.inputHash !== inputHash) {
    throw new ApiError('alreadySaved');
  }
  if (stored) {
    return stored.reply;
  }
  const reply = action();
  db.run(
    `INSERT INTO idempotency_keys (key_hash, input_hash, reply, created_at)
     VALUES (@keyHash, @inputHash, @reply, @now)`,
    { keyHash, inputHash, reply, now: getTimestamp(clock) },
  );
  return reply;
}

export function deleteRetryKeysBefore(db: Database, cutoff: string): void {
  db.run('DELETE FROM idempotency_keys WHERE created_at < @cutoff', { cutoff });
}
