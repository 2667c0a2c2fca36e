import { parseAmount, parseReference, type RowReason } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import {
  findSamePayment,
  hasSimilarTransaction,
  setTransactionId,
  type BankPayment,
} from '../../features/bills/payments.repository';
import { applyBankPayment } from '../../features/bills/payments.service';
import { applyTopUpPayment } from '../../features/phone/topUps';
import { readDay } from '../../spreadsheets/dateCells';
import type { TableRow } from '../../spreadsheets/tableRow';
import type { RowImporter } from './rowImporter';

function readPayment(row: TableRow): BankPayment {
  const referenceText = row.readOptional('reference', text => text, 'invalidReference') ?? '';
  return {
    // Money with an unusable reference was still received, so it is recorded as unmatched.
    reference: parseReference(referenceText) ?? referenceText,
    amount: row.readRequired('amountPaid', text => parseAmount(text) || null, 'invalidAmount'),
    paidOn: readDay(row, 'paidOn'),
    transactionId: row.readOptional(
      'transaction',
      text => text.replace(/^0+(?=.)/, ''),
      'required',
    ),
  };
}

export function createPaymentImporter(context: Context, { communityId }: MemberActor): RowImporter {
  const { db } = context;

  const anonymousCounts = new Map<string, number>();

  /** Alike rows with no reference or transaction are different payers, so each gets an ordinal. */
  function identifyPayment(payment: BankPayment): BankPayment {
    if (payment.reference || payment.transactionId) {
      return payment;
    }
    const key = `${payment.paidOn}/${payment.amount}`;
    anonymousCounts.set(key, (anonymousCounts.get(key) ?? 0) + 1);
    return { ...payment, transactionId: `${key}/${anonymousCounts.get(key)}` };
  }

  /** `conflict` is a known transaction whose other details differ. */
  function checkForDuplicate(payment: BankPayment): 'duplicate' | 'conflict' | null {
    const recorded = findSamePayment(db, communityId, payment);
    if (recorded && !recorded.transactionId && payment.transactionId) {
      setTransactionId(db, recorded.id, payment.transactionId);
    }
    if (recorded) {
      return 'duplicate';
    }
    return hasSimilarTransaction(db, communityId, payment) ? 'conflict' : null;
  }

  return (row, isApproved) => {
    const payment = identifyPayment(readPayment(row));
    const duplication = checkForDuplicate(payment);
    const reasons: RowReason[] = duplication === 'conflict' ? ['transactionReused'] : [];
    const summary = { label: payment.reference, amount: payment.amount, reasons };
    if (duplication === 'duplicate') {
      return { ...summary, outcome: 'unchanged', reasons: ['alreadyRecorded'] };
    }
    if (duplication === 'conflict' && !isApproved) {
      return { ...summary, outcome: 'needsApproval' };
    }
    if (applyTopUpPayment(context, communityId, payment)) {
      return { ...summary, outcome: 'add', reasons: [...reasons, 'topUp'] };
    }
    const { bill, problem } = applyBankPayment(context, communityId, payment);
    return {
      ...summary,
      home: bill?.home,
      outcome: problem ? 'toSettle' : 'add',
      reasons: problem ? [...reasons, problem] : reasons,
    };
  };
}
