import { parseAmount, parseReference, type RowReason } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import {
  listPaymentsByReference,
  setTransactionId,
} from '../../features/bills/payments.repository';
import { applyBankPayment, type BankPayment } from '../../features/bills/payments.service';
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

  /** `conflict` is a known transaction number with another day or amount. */
  function checkForDuplicate({
    reference,
    amount,
    paidOn,
    transactionId,
  }: BankPayment): 'duplicate' | 'conflict' | null {
    const recorded = listPaymentsByReference(db, communityId, reference);
    const alike = recorded.filter(other => other.amount === amount && other.paidOn === paidOn);
    if (alike.some(other => !transactionId || other.transactionId === transactionId)) {
      return 'duplicate';
    }
    const withoutTransaction = alike.find(other => !other.transactionId);
    if (transactionId && withoutTransaction) {
      setTransactionId(db, withoutTransaction.id, transactionId);
      return 'duplicate';
    }
    return transactionId && recorded.some(other => other.transactionId === transactionId)
      ? 'conflict'
      : null;
  }

  return (row, isApproved) => {
    const payment = readPayment(row);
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
