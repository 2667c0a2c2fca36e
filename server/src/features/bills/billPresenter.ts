import {
  addDays,
  toLocalDay,
  type Barcodes,
  type Bill,
  type BillingSettings,
  type Page,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import { getBillingSettings } from './billingSettings.repository';
import type { BillRecord } from './bills.repository';
import { createBarcodes, readLastDay } from './storeBarcode';

function selectBarcodes(
  { bankBarcodes, reference, amount, dueDate }: BillRecord,
  { collectionCode, maxAmount, graceDays }: BillingSettings,
): Barcodes | null {
  if (bankBarcodes || !collectionCode || !reference || amount > maxAmount) {
    return bankBarcodes;
  }
  return createBarcodes({
    collectionCode,
    reference,
    amount,
    lastDay: addDays(dueDate, graceDays),
  });
}

/** Returns a function that gives a stored bill the barcodes that it can be paid with today. */
export function createBillPresenter(
  { db, clock }: Context,
  { communityId, timezone }: MemberActor,
) {
  const settings = getBillingSettings(db, communityId);
  const today = toLocalDay(clock.now(), timezone);

  return function presentBill(record: BillRecord): Bill {
    const { bankBarcodes, statusChangedAt, isCorrected, ...bill } = record;
    const barcodes = bill.status === 'unpaid' ? selectBarcodes(record, settings) : null;
    const collectableUntil = barcodes && readLastDay(barcodes);
    return Object.assign(bill, {
      collectableUntil,
      barcodes: (collectableUntil ?? today) >= today ? barcodes : null,
    });
  };
}

export function presentBillPage(
  context: Context,
  actor: MemberActor,
  page: Page<BillRecord>,
): Page<Bill> {
  return { ...page, items: page.items.map(createBillPresenter(context, actor)) };
}
