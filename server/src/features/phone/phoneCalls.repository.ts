import type { Page, PageInput, PhoneCall, PhoneQuote } from '@menkou/contract';
import type { Database } from '../../db/database';

export function insertPhoneCall(
  db: Database,
  call: PhoneQuote & { id: string; memberId: string; at: string },
): void {
  db.run(
    'INSERT INTO phone_calls (id, member_id, number, cents_per_min, at) VALUES (@id, @memberId, @number, @centsPerMin, @at)',
    call,
  );
}

export function updateCallSeconds(db: Database, id: string, seconds: number): void {
  db.run('UPDATE phone_calls SET seconds = @seconds WHERE id = @id', { id, seconds });
}

export function listPhoneCalls(db: Database, memberId: string, page: PageInput): Page<PhoneCall> {
  return db.selectPage(
    `SELECT seq, id, number, seconds, cost, at FROM phone_calls
     WHERE member_id = @memberId AND seq < @cursor ORDER BY seq DESC LIMIT @limit`,
    page,
    { memberId },
  );
}
