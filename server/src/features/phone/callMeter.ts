import { MINUTE_MS, SECOND_MS, type PhoneQuote } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createId } from '../../ids';
import { addLedgerEntry, getPhoneBalance } from './ledger';
import { insertPhoneCall, updateCallSeconds } from './phoneCalls.repository';

export type CallMeter = ReturnType<typeof createCallMeter>;

/**
 * Records one outside call and charges its minutes. Each charge commits together with the
 * call's length, so after a crash the history and the ledger still agree.
 */
export function createCallMeter(context: Context, caller: MemberActor, quote: PhoneQuote) {
  const { db, clock, connections } = context;
  const id = createId();
  let minuteCount = 0;
  insertPhoneCall(db, { ...quote, id, memberId: caller.memberId, at: getTimestamp(clock) });

  return {
    canAffordMinute: () => getPhoneBalance(db, caller.memberId) >= quote.centsPerMin,
    /** Returns the time that has now been paid for. */
    chargeMinute(): number {
      db.runTransaction(() => {
        addLedgerEntry(context, caller, {
          kind: 'minute',
          cents: -quote.centsPerMin,
          sourceId: id,
        });
        updateCallSeconds(db, id, minuteCount * 60 + 1);
      });
      return ++minuteCount * MINUTE_MS;
    },
    /** Keeps the length inside the last paid minute, so a late timer never costs the caller. */
    recordLength(elapsedMs: number): void {
      const seconds = Math.max(Math.ceil(elapsedMs / SECOND_MS), (minuteCount - 1) * 60 + 1);
      updateCallSeconds(db, id, Math.min(seconds, minuteCount * 60));
      connections.publish('phone', { type: 'member', id: caller.memberId });
    },
  };
}
