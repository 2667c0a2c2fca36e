import {
  DEFAULT_BILL_ITEM,
  MAX_BILL_ITEM_LENGTH,
  normalizeText,
  parseAmount,
  parseReference,
  type Barcodes,
  type RowReason,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import type { BillRecord } from '../../features/bills/bills.repository';
import {
  changeBill,
  issueBill,
  setBillStatus,
  type BillFields,
} from '../../features/bills/bills.service';
import {
  BARCODE_SEGMENT_LENGTHS,
  hasValidCheckCharacters,
  readBarcodeAmount,
  readLastDay,
} from '../../features/bills/storeBarcode';
import { listHouseholds } from '../../features/households/households.repository';
import { readDay, readPeriod } from '../../spreadsheets/dateCells';
import { createHomeMatcher } from '../../spreadsheets/homeCells';
import { RowFault, type TableRow } from '../../spreadsheets/tableRow';
import { createBillMatcher, getReferenceKey } from './billMatcher';
import type { RowImporter, RowResult } from './rowImporter';

const PAID_WORDS = ['已繳', '已繳費', 'PAID', '超商繳款', '虛擬帳號', '信用卡'];
const UNPAID_WORDS = ['未繳', '未繳費', 'UNPAID'];
const BARCODE_COLUMNS = ['barcode1', 'barcode2', 'barcode3'] as const;

function readIsPaid(row: TableRow): boolean {
  return (
    row.readOptional(
      'status',
      text => PAID_WORDS.includes(text) || (UNPAID_WORDS.includes(text) ? false : null),
      'unknownStatus',
    ) ?? false
  );
}

function readBankBarcodes(row: TableRow): Barcodes | null {
  const readSegment = (index: 0 | 1 | 2) =>
    row.readRequired(
      BARCODE_COLUMNS[index],
      text =>
        new RegExp(`^\\*?([0-9A-Z]{${BARCODE_SEGMENT_LENGTHS[index]}})\\*?$`).exec(text)?.[1] ??
        null,
      'invalidBarcode',
    );
  return BARCODE_COLUMNS.some(column => row.getText(column))
    ? [readSegment(0), readSegment(1), readSegment(2)]
    : null;
}

function readBillFields(row: TableRow): BillFields {
  const fields = {
    period: readPeriod(row),
    item: row.getText('item', MAX_BILL_ITEM_LENGTH) || DEFAULT_BILL_ITEM,
    amount: row.readRequired('amount', parseAmount, 'invalidAmount'),
    dueDate: readDay(row, 'dueDate'),
    bankBarcodes: readBankBarcodes(row),
  };
  // Banks report a payment by segment 2.
  return {
    ...fields,
    reference:
      fields.bankBarcodes?.[1] ?? row.readOptional('reference', parseReference, 'invalidReference'),
  };
}

/** A bank's barcodes may rightly differ from the bill, so differences are only pointed out. */
function listBarcodeRemarks({ bankBarcodes, amount, dueDate }: BillFields): RowReason[] {
  const remarks: (RowReason | false)[] = bankBarcodes
    ? [
        !hasValidCheckCharacters(bankBarcodes) && 'barcodeCheck',
        readBarcodeAmount(bankBarcodes) !== amount && 'barcodeAmount',
        (readLastDay(bankBarcodes) ?? dueDate) < dueDate && 'barcodeLastDay',
      ]
    : [];
  return remarks.filter(remark => remark !== false);
}

/** Changes to a bill that need the admin's tick. */
function listOverrides(bill: BillRecord, fields: BillFields, isPaid: boolean): RowReason[] {
  if (bill.reference && fields.reference && getReferenceKey(bill) !== getReferenceKey(fields)) {
    return ['replacesReference'];
  }
  const differs = isPaid || fields.amount !== bill.amount || fields.dueDate !== bill.dueDate;
  return bill.status === 'unpaid' && bill.isCorrected && differs ? ['undoesCorrection'] : [];
}

export function createBillImporter(context: Context, actor: MemberActor): RowImporter {
  const homeMatcher = createHomeMatcher(listHouseholds(context.db, actor.communityId));
  const matchBill = createBillMatcher(context.db, actor.communityId);

  /** A paid bill keeps its amount and dates, and stays paid. */
  function updateBill(
    bill: BillRecord,
    fields: BillFields,
    isPaid: boolean,
  ): Pick<RowResult, 'outcome' | 'reasons'> {
    const keepsReference = !fields.reference || getReferenceKey(fields) === getReferenceKey(bill);
    const reference = keepsReference ? bill.reference : fields.reference;
    const item = normalizeText(fields.item) === normalizeText(bill.item) ? bill.item : fields.item;
    const changedFields =
      bill.status === 'paid' ? { ...bill, reference } : { ...fields, item, reference };
    const hasChanged = changeBill(context, actor, bill, changedFields);
    const becomesPaid = isPaid && bill.status === 'unpaid';
    if (becomesPaid) {
      setBillStatus(context, actor.communityId, { ...bill, ...changedFields }, 'paid');
    }
    return {
      outcome: hasChanged || becomesPaid ? 'change' : 'unchanged',
      reasons: changedFields.amount === fields.amount ? [] : ['paidBillKept'],
    };
  }

  return (row, isApproved) => {
    const household = homeMatcher.findEntry(row);
    if (!household) {
      throw new RowFault('unknownHome', 'unit');
    }
    const fields = readBillFields(row);
    const isPaid = readIsPaid(row);
    const bill = matchBill(household.id, fields);
    const summary = {
      home: household.home,
      label: `${fields.period} ${fields.item}`,
      amount: fields.amount,
    };
    if (bill?.status === 'void' || fields.amount === 0) {
      return {
        ...summary,
        outcome: 'unchanged',
        reasons: [fields.amount === 0 ? 'zeroAmount' : 'billVoided'],
      };
    }
    if (!bill) {
      issueBill(context, household, fields, isPaid);
      return { ...summary, outcome: 'add', reasons: listBarcodeRemarks(fields) };
    }
    const overrides = listOverrides(bill, fields, isPaid);
    if (overrides.length > 0 && !isApproved) {
      return { ...summary, outcome: 'needsApproval', reasons: overrides };
    }
    const { outcome, reasons } = updateBill(
      bill,
      { ...fields, item: row.getText('item') || bill.item },
      isPaid,
    );
    return {
      ...summary,
      outcome,
      reasons: [...overrides, ...reasons, ...listBarcodeRemarks(fields)],
    };
  };
}
