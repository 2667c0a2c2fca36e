import type { Database } from '../../db/database';

export interface SignInCodeRow {
  seq: number;
  codeHash: string;
  attemptCount: number;
  isUsed: boolean;
  sentAt: string;
}

/** Newest first. */
export function listCodesSince(db: Database, phone: string, since: string): SignInCodeRow[] {
  return db.selectAll(
    `SELECT seq, code_hash AS codeHash, attempt_count AS attemptCount,
            is_used AS "isUsed:boolean", sent_at AS sentAt
     FROM sign_in_codes WHERE phone = @phone AND sent_at > @since ORDER BY seq DESC`,
    { phone, since },
  );
}

export function insertCode(db: Database, phone: string, codeHash: string, now: string): number {
  return db.selectOne<{ seq: number }>(
    'INSERT INTO sign_in_codes (phone, code_hash, sent_at) VALUES (@phone, @codeHash, @now) RETURNING seq',
    { phone, codeHash, now },
  ).seq;
}

export function recordAttempt(db: Database, seq: number, isCorrect: boolean): void {
  db.run(
    'UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = @isCorrect WHERE seq = @seq',
    { seq, isCorrect },
  );
}

/** A code that someone has tried stays, so that its guesses count towards the sending limits. */
export function deleteUntriedCode(db: Database, seq: number): void {
  db.run('DELETE FROM sign_in_codes WHERE seq = @seq AND attempt_count = 0', { seq });
}

export function deleteCodesBefore(db: Database, cutoff: string): void {
  db.run('DELETE FROM sign_in_codes WHERE sent_at < @cutoff', { cutoff });
}

export function voidCodes(db: Database, phone: string): void {
  db.run('UPDATE sign_in_codes SET is_used = 1 WHERE phone = @phone', { phone });
}
