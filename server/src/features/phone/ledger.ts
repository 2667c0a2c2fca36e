import type { MemberBalance, Page, PageInput } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Database } from '../../db/database';

interface LedgerEntry {
  kind: 'storeTopUp' | 'cashTopUp' | 'minute' | 'refund';
  cents: number;
  sourceId: string | null;
}

/** The database refuses an entry that would make the balance negative. */
export function addLedgerEntry(
  { db, clock, connections }: Context,
  { communityId, memberId }: { communityId: string; memberId: string },
  entry: LedgerEntry,
): void {
  db.run(
    'INSERT INTO phone_ledger (member_id, kind, cents, source_id, at) VALUES (@memberId, @kind, @cents, @sourceId, @now)',
    { ...entry, memberId, now: getTimestamp(clock) },
  );
  connections.publish(
    'phone',
    { type: 'member', id: memberId },
    { type: 'staff', id: communityId },
  );
}

export function getPhoneBalance(db: Database, memberId: string): number {
  return (
    db.selectFirst<{ cents: number }>(
      'SELECT cents FROM phone_balances WHERE member_id = @memberId',
      { memberId },
    )?.cents ?? 0
  );
}

export function listPhoneBalances(
  db: Database,
  communityId: string,
  page: PageInput,
): Page<MemberBalance> {
  return db.selectPage(
    `SELECT b.seq, m.id, m.display_name AS displayName, h.home_json AS "home:json",
            m.active AS "active:boolean", b.cents AS balance
     FROM phone_balances b JOIN members m ON m.id = b.member_id
     LEFT JOIN households h ON h.id = m.household_id
     WHERE b.community_id = @communityId AND b.cents > 0 AND b.seq < @cursor
     ORDER BY b.seq DESC LIMIT @limit`,
    page,
    { communityId },
  );
}
