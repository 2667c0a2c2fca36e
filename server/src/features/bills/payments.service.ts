import {
  addDays,
  ApiError,
  type ParsedInputOf,
  type PaymentProblem,
  type treasuryEndpoints,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import { createId } from '../../ids';
import { listChanges, recordAudit } from '../audit/audit.service';
import { listBillsByReference, type BillRecord } from './bills.repository';
import { getBillWithStatus, setBillStatus } from './bills.service';
import {
  getUnsettledPayment,
  hasPayment,
  insertPayment,
  markPaymentSettled,
  type BankPayment,
  type PaymentRecord,
} from './payments.repository';
import { readBarcodeAmount } from './storeBarcode';

/** A bank's barcode may ask for a handling fee on top of the bill. */
function isExactAmount(bill: BillRecord, amount: number): boolean {
  const barcodeAmount = bill.bankBarcodes && readBarcodeAmount(bill.bankBarcodes);
  return amount === bill.amount || (amount > bill.amount && amount === barcodeAmount);
}

function findProblem(
  bill: BillRecord | undefined,
  amount: number,
): Exclude<PaymentProblem, 'reversed'> | null {
  if (bill?.status !== 'unpaid') {
    return bill ? 'repeated' : 'unmatched';
  }
  if (isExactAmount(bill, amount)) {
    return null;
  }
  return amount < bill.amount ? 'short' : 'overpaid';
}

export function recordPayment(
  { db, connections }: Context,
  communityId: string,
  payment: Omit<PaymentRecord, 'id'>,
): string {
  const id = createId();
  insertPayment(db, communityId, { ...payment, id });
  connections.publish('bills', { type: 'staff', id: communityId });
  return id;
}

/** Records the payment, and pays the oldest bill that it fits. */
export function applyBankPayment(context: Context, communityId: string, payment: BankPayment) {
  const bills = listBillsByReference(context.db, communityId, payment.reference);
  const unpaidBills = bills.filter(({ status }) => status === 'unpaid');
  // An upload may have marked a bill paid because of this very payment.
  const reportedBill = bills.findLast(
    ({ id, status, paidOn, statusChangedAt }) =>
      status === 'paid' &&
      !paidOn &&
      addDays(payment.paidOn, -1) <= statusChangedAt &&
      !hasPayment(context.db, id),
  );
  const bill =
    reportedBill ??
    unpaidBills.find(candidate => isExactAmount(candidate, payment.amount)) ??
    unpaidBills[0] ??
    bills.at(-1);
  const problem = findProblem(bill, payment.amount);
  const paysBill = problem === null || problem === 'overpaid';
  recordPayment(context, communityId, { ...payment, billId: bill?.id ?? null, paysBill, problem });
  if (bill && paysBill) {
    setBillStatus(context, communityId, bill, 'paid', payment.paidOn);
  }
  return { bill, problem };
}

export function settlePayment(
  context: Context,
  actor: MemberActor,
  { id, note, billId = null }: ParsedInputOf<typeof treasuryEndpoints.settlePayment>,
): void {
  const payment = getUnsettledPayment(context.db, actor.communityId, id);
  if (billId && payment.problem === 'overpaid') {
    throw new ApiError('paymentAlreadyApplied');
  }
  const bill = billId ? getBillWithStatus(context, actor, billId, 'unpaid') : null;
  if (bill) {
    setBillStatus(context, actor.communityId, bill, 'paid', payment.paidOn);
  }
  markPaymentSettled(context.db, id, note, billId);
  recordAudit(context, actor, 'paymentSettled', {
    subject: payment.reference ?? '',
    home: (bill ?? payment.bill)?.home,
    changes: listChanges(
      ['amount', 'period', 'item', 'reason'],
      {},
      { amount: payment.amount, period: bill?.period, item: bill?.item, reason: note },
    ),
  });
  context.connections.publish('bills', { type: 'staff', id: actor.communityId });
}
