import { addDays, ApiError, toLocalDay, type TopUp } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { generateDigits } from '../../secrets';
import { getBillingSettings } from '../bills/billingSettings.repository';
import { listBillsByReference } from '../bills/bills.repository';
import type { BankPayment } from '../bills/payments.repository';
import { recordPayment } from '../bills/payments.service';
import { BARCODE_SEGMENT_LENGTHS, createBarcodes } from '../bills/storeBarcode';
import { addLedgerEntry } from './ledger';

const TOP_UP_VALID_DAYS = 7;

export function findPendingTopUp(
  { db, clock }: Context,
  { memberId, timezone }: MemberActor,
): TopUp | null {
  const topUp = db.selectFirst<TopUp>(
    `SELECT amount, barcodes AS "barcodes:json", collectable_until AS collectableUntil FROM top_ups
     WHERE seq = (SELECT max(seq) FROM top_ups WHERE member_id = @memberId)
       AND NOT is_paid AND collectable_until >= @today`,
    { memberId, today: toLocalDay(clock.now(), timezone) },
  );
  return topUp ?? null;
}

function findTopUpByReference(db: Database, communityId: string, reference: string) {
  return db.selectFirst<{ seq: number; communityId: string; memberId: string }>(
    `SELECT seq, community_id AS communityId, member_id AS memberId FROM top_ups
     WHERE community_id = @communityId AND ltrim(reference, '0') = ltrim(@reference, '0')`,
    { communityId, reference },
  );
}

function generateReference(db: Database, communityId: string, prefix: string): string {
  const reference = (prefix + generateDigits(8) + generateDigits(8)).slice(
    0,
    BARCODE_SEGMENT_LENGTHS[1],
  );
  const isTaken =
    findTopUpByReference(db, communityId, reference) ||
    listBillsByReference(db, communityId, reference).length > 0;
  return isTaken ? generateReference(db, communityId, prefix) : reference;
}

export function createTopUp(
  { db, clock, gateways, connections }: Context,
  { communityId, memberId, timezone }: MemberActor,
  amount: number,
): TopUp {
  const { collectionCode, maxAmount, topUpPrefix } = getBillingSettings(db, communityId);
  if (!gateways.telephony) {
    throw new ApiError('noOutsideLine');
  }
  if (!collectionCode || amount > maxAmount) {
    throw new ApiError('topUpAtOffice');
  }
  const reference = generateReference(db, communityId, topUpPrefix);
  const lastDay = addDays(toLocalDay(clock.now(), timezone), TOP_UP_VALID_DAYS);
  const topUp = {
    amount,
    collectableUntil: lastDay,
    barcodes: createBarcodes({ collectionCode, lastDay, reference, amount }),
  };
  db.run(
    `INSERT INTO top_ups (community_id, member_id, reference, amount, barcodes, collectable_until)
     VALUES (@communityId, @memberId, @reference, @amount, @barcodes, @collectableUntil)`,
    { ...topUp, communityId, memberId, reference },
  );
  connections.publish('phone', { type: 'member', id: memberId });
  return topUp;
}

/** Credits what was paid. Returns false when the reference is not a top-up's. */
export function applyTopUpPayment(
  context: Context,
  communityId: string,
  payment: BankPayment,
): boolean {
  const topUp = findTopUpByReference(context.db, communityId, payment.reference);
  if (topUp) {
    const sourceId = recordPayment(context, communityId, {
      ...payment,
      billId: null,
      paysBill: false,
      problem: null,
    });
    addLedgerEntry(context, topUp, { kind: 'storeTopUp', cents: payment.amount * 100, sourceId });
    context.db.run('UPDATE top_ups SET is_paid = 1 WHERE seq = @seq', topUp);
  }
  return topUp !== undefined;
}
