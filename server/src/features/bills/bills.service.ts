import {
  addDays,
  addMonths,
  ApiError,
  type AuditEntry,
  type BillStatus,
  type ParsedInputOf,
  type treasuryEndpoints,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { mapConstraintError } from '../../db/sqliteErrors';
import { createId } from '../../ids';
import type { Author } from '../audit/audit.repository';
import { listChanges, recordAudit } from '../audit/audit.service';
import {
  getHousehold,
  getOccupancyAt,
  type HouseholdRow,
} from '../households/households.repository';
import { sendMessage } from '../inbox/inbox.service';
import {
  getVisibleBill,
  insertBill,
  listAllPeriodBills,
  updateBillFields,
  updateBillStatus,
  type BillRecord,
} from './bills.repository';

export type BillFields = Pick<
  BillRecord,
  'period' | 'item' | 'amount' | 'dueDate' | 'reference' | 'bankBarcodes'
>;

export function auditBill(
  context: Context,
  author: Author,
  action: AuditEntry['action'],
  bill: BillRecord,
  changes = listChanges(['amount'], {}, { amount: bill.amount }),
): void {
  recordAudit(context, author, action, {
    subject: `${bill.period} ${bill.item}`,
    home: bill.home,
    changes,
  });
}

function notifyHome(
  context: Context,
  occupancyId: string,
  event: 'issued' | 'paid',
  { id, item, period, amount }: BillRecord,
): void {
  sendMessage(context, { type: 'occupancy', id: occupancyId }, 'personal', {
    type: 'bill',
    event,
    billId: id,
    item,
    period,
    amount,
  });
}

/** A bill that arrives already paid is history: nobody is notified of it. */
export function issueBill(
  context: Context,
  household: HouseholdRow,
  fields: BillFields,
  isPaid = false,
): BillRecord {
  const { db, connections } = context;
  const bill: BillRecord = {
    ...fields,
    id: createId(),
    householdId: household.id,
    home: household.home,
    status: isPaid ? 'paid' : 'unpaid',
    paidOn: null,
    statusChangedAt: getTimestamp(context.clock),
    isCorrected: false,
  };
  const occupancyId = isPaid
    ? getOccupancyAt(db, household.id, bill.period)
    : household.occupancyId;
  mapConstraintError('UNIQUE', 'billExists', () =>
    insertBill(db, household.communityId, occupancyId, bill),
  );
  if (!isPaid) {
    notifyHome(context, occupancyId, 'issued', bill);
  }
  connections.publishToHomeAndStaff('bills', household);
  return bill;
}

/** Returns whether anything changed. The bank's barcodes are dropped when they no longer fit. */
export function changeBill(
  context: Context,
  author: Author,
  before: BillRecord,
  fields: BillFields,
): boolean {
  const keepsBarcodes = fields.amount === before.amount && fields.reference === before.reference;
  const after = {
    ...before,
    ...fields,
    bankBarcodes: fields.bankBarcodes ?? (keepsBarcodes ? before.bankBarcodes : null),
  };
  const [beforeValues = {}, afterValues = {}] = [before, after].map(({ home, ...bill }) => ({
    ...bill,
    barcodes: bill.bankBarcodes?.join(' '),
  }));
  const changes = listChanges(
    ['period', 'item', 'amount', 'dueDate', 'reference', 'barcodes'],
    beforeValues,
    afterValues,
  );
  if (changes.length > 0) {
    mapConstraintError('UNIQUE', 'billExists', () => updateBillFields(context.db, after));
    auditBill(context, author, 'billChanged', after, changes);
    context.connections.publishToHomeAndStaff(
      'bills',
      getHousehold(context.db, author.communityId, before.householdId),
    );
  }
  return changes.length > 0;
}

export function setBillStatus(
  context: Context,
  communityId: string,
  bill: BillRecord,
  status: BillStatus,
  paidOn: string | null = null,
): void {
  const household = getHousehold(context.db, communityId, bill.householdId);
  // A payment can be reported after its payer has moved out.
  const occupancyId = paidOn
    ? getOccupancyAt(context.db, household.id, addDays(paidOn, 1))
    : household.occupancyId;
  updateBillStatus(context.db, {
    id: bill.id,
    status,
    paidOn,
    occupancyId,
    statusChangedAt: getTimestamp(context.clock),
  });
  if (status === 'paid') {
    notifyHome(context, occupancyId, 'paid', bill);
  }
  context.connections.publishToHomeAndStaff('bills', household);
}

export function getBillWithStatus(
  { db }: Context,
  actor: MemberActor,
  id: string,
  status: 'unpaid' | 'paid',
): BillRecord {
  const bill = getVisibleBill(db, actor, id);
  if (bill.status !== status) {
    throw new ApiError(status === 'unpaid' ? 'billNotUnpaid' : 'billNotPaid');
  }
  return bill;
}

/** Skips each home and item that already has a bill in `period`, even a void one. */
export function copyPreviousPeriod(
  context: Context,
  author: Author,
  { period, dueDate, keepsReferences }: ParsedInputOf<typeof treasuryEndpoints.copyPreviousPeriod>,
): void {
  const { db } = context;
  const getKey = (bill: BillRecord) => `${bill.householdId}:${bill.item}`;
  const existingKeys = new Set(listAllPeriodBills(db, author.communityId, period).map(getKey));
  const originals = listAllPeriodBills(db, author.communityId, addMonths(period, -1)).filter(
    bill => bill.status !== 'void' && !existingKeys.has(getKey(bill)),
  );
  if (originals.length === 0) {
    throw new ApiError('nothingToCopy');
  }
  for (const { householdId, item, amount, reference } of originals) {
    issueBill(context, getHousehold(db, author.communityId, householdId), {
      period,
      dueDate,
      item,
      amount,
      reference: keepsReferences ? reference : null,
      bankBarcodes: null,
    });
  }
  const amount = originals.reduce((total, bill) => total + bill.amount, 0);
  recordAudit(context, author, 'billsCopied', {
    subject: period,
    changes: listChanges(['count', 'amount'], {}, { count: originals.length, amount }),
  });
}
