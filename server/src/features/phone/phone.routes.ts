import { HOUR_MS, type AuditEntry, type phoneEndpoints } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createRateLimiter } from '../../rateLimiter';
import { listChanges, recordAudit } from '../audit/audit.service';
import { getMemberRow } from '../households/members.repository';
import { addLedgerEntry, getPhoneBalance, listPhoneBalances } from './ledger';
import { listPhoneCalls } from './phoneCalls.repository';
import { deletePhoneRate, listPhoneRates, quoteCall, upsertPhoneRate } from './rates';
import { createTopUp, findPendingTopUp } from './topUps';

const TOP_UPS_PER_MEMBER = { maxCount: 20, windowMs: HOUR_MS };

export function createPhoneRoutes(context: Context): Routes<typeof phoneEndpoints> {
  const { db, clock, gateways, connections } = context;
  const topUpLimiter = createRateLimiter(clock, TOP_UPS_PER_MEMBER);

  function recordRateChange(
    actor: MemberActor,
    action: AuditEntry['action'],
    prefix: string,
    amount?: number,
  ): void {
    recordAudit(context, actor, action, {
      subject: prefix,
      changes: listChanges(['amount'], {}, { amount }),
    });
    connections.publish('phoneRates', { type: 'community', id: actor.communityId });
  }

  function recordCash(
    actor: MemberActor,
    memberId: string,
    kind: 'cashTopUp' | 'refund',
    cents: number,
  ): void {
    const { communityId, displayName } = getMemberRow(db, actor.communityId, memberId);
    addLedgerEntry(context, { communityId, memberId }, { kind, cents, sourceId: null });
    recordAudit(context, actor, kind, {
      subject: displayName,
      changes: listChanges(['amount'], {}, { amount: Math.abs(cents) / 100 }),
    });
  }

  return {
    getPhoneAccount: (_input, actor) => ({
      balance: getPhoneBalance(db, actor.memberId),
      hasOutsideLine: gateways.telephony !== undefined,
      pendingTopUp: findPendingTopUp(context, actor),
    }),
    getPhoneQuote: ({ number }, actor) => quoteCall(db, actor.communityId, number),
    listPhoneCalls: (page, actor) => listPhoneCalls(db, actor.memberId, page),
    createTopUp({ amount }, actor) {
      topUpLimiter.consume(actor.memberId);
      return createTopUp(context, actor, amount);
    },
    listPhoneRates: (_input, actor) => ({ items: listPhoneRates(db, actor.communityId) }),
    savePhoneRate(rate, actor) {
      upsertPhoneRate(db, actor.communityId, rate);
      recordRateChange(actor, 'rateChanged', rate.prefix, rate.centsPerMin / 100);
    },
    deletePhoneRate: ({ id }, actor) =>
      recordRateChange(actor, 'rateDeleted', deletePhoneRate(db, actor.communityId, id).prefix),
    listPhoneBalances: (page, actor) => listPhoneBalances(db, actor.communityId, page),
    topUpInCash: ({ id, amount }, actor) => recordCash(actor, id, 'cashTopUp', amount * 100),
    refundPhoneBalance: ({ id, balance }, actor) => recordCash(actor, id, 'refund', -balance),
  };
}
