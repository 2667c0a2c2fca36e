import type { Page, PageInput, Payment } from '@menkou/contract';
import type { Database } from '../../db/database';

export interface PaymentRecord extends Pick<
  Payment,
  'id' | 'reference' | 'amount' | 'paidOn' | 'problem'
> {
  transactionId: string | null;
  billId: string | null;
  /** False for a payment that only refers to the bill, such as a short or repeated one. */
  paysBill: boolean;
}

const IS_UNSETTLED = 'p.problem IS NOT NULL AND p.note IS NULL';

const SELECT_PAYMENTS = `
  p.id, p.reference, p.amount, p.paid_on AS paidOn, p.problem, p.note,
  (SELECT json_object('home', json(h.home_json), 'item', b.item, 'amount', b.amount)
   FROM bills b JOIN households h ON h.id = b.household_id WHERE b.id = p.bill_id) AS "bill:json"
  FROM payments p WHERE p.community_id = @communityId`;

export function listPayments(
  db: Database,
  communityId: string,
  { unsettled, ...page }: PageInput & { unsettled: boolean },
): Page<Payment> {
  return db.selectPage(
    `SELECT p.seq, ${SELECT_PAYMENTS} AND ${unsettled ? IS_UNSETTLED : 'TRUE'} AND p.seq < @cursor ORDER BY p.seq DESC LIMIT @limit`,
    page,
    { communityId },
  );
}

export function getUnsettledPayment(db: Database, communityId: string, id: string): Payment {
  return db.selectOne(`SELECT ${SELECT_PAYMENTS} AND p.id = @id AND ${IS_UNSETTLED}`, {
    communityId,
    id,
  });
}

export function countUnsettledPayments(db: Database, communityId: string): number {
  return db.selectCount(
    `SELECT count(*) AS count FROM payments p WHERE p.community_id = @communityId AND ${IS_UNSETTLED}`,
    { communityId },
  );
}

export interface BankPayment {
  reference: string;
  amount: number;
  paidOn: string;
  transactionId: string | null;
}

const HAS_SAME_REFERENCE = "ltrim(reference, '0') = ltrim(@reference, '0')";
const HAS_SAME_DAY_AND_AMOUNT = 'paid_on = @paidOn AND amount = @amount';

/** A recorded payment that is `payment`. A missing transaction on either side matches any. */
export function findSamePayment(db: Database, communityId: string, payment: BankPayment) {
  return db.selectFirst<Pick<PaymentRecord, 'id' | 'transactionId'>>(
    `SELECT id, transaction_id AS transactionId FROM payments
     WHERE community_id = @communityId AND ${HAS_SAME_REFERENCE} AND ${HAS_SAME_DAY_AND_AMOUNT}
       ${payment.transactionId ? "AND coalesce(transaction_id, '') IN ('', @transactionId)" : ''}
     LIMIT 1`,
    { ...payment, communityId },
  );
}

/** Banks reuse transaction numbers, so a match also needs the reference, or the day and amount. */
export function hasSimilarTransaction(
  db: Database,
  communityId: string,
  payment: BankPayment,
): boolean {
  const match = db.selectFirst(
    `SELECT id FROM payments WHERE community_id = @communityId AND transaction_id = @transactionId
       AND (${HAS_SAME_REFERENCE} OR (${HAS_SAME_DAY_AND_AMOUNT})) LIMIT 1`,
    { ...payment, communityId },
  );
  return match !== undefined;
}

export function hasPayment(db: Database, billId: string): boolean {
  return (
    db.selectFirst('SELECT id FROM payments WHERE bill_id = @billId LIMIT 1', { billId }) !==
    undefined
  );
}

export function insertPayment(db: Database, communityId: string, payment: PaymentRecord): void {
  db.run(
    `INSERT INTO payments (id, community_id, reference, transaction_id, amount, paid_on, bill_id,
                           pays_bill, problem)
     VALUES (@id, @communityId, @reference, @transactionId, @amount, @paidOn, @billId,
             @paysBill, @problem)`,
    { ...payment, communityId },
  );
}

export function setTransactionId(db: Database, id: string, transactionId: string): void {
  db.run('UPDATE payments SET transaction_id = @transactionId WHERE id = @id', {
    id,
    transactionId,
  });
}

export function markPaymentSettled(
  db: Database,
  id: string,
  note: string,
  billId: string | null,
): void {
  db.run(
    `UPDATE payments SET note = @note, bill_id = coalesce(@billId, bill_id),
                         pays_bill = pays_bill OR @billId IS NOT NULL WHERE id = @id`,
    {
      id,
      note,
      billId,
    },
  );
}

/** Money that came through the bank still exists, so it goes back on the treasurer's list. */
export function reversePayments(db: Database, billId: string, reason: string): void {
  db.run(
    `UPDATE payments SET problem = 'reversed', pays_bill = 0, note = iif(reference IS NULL, @reason, NULL)
     WHERE bill_id = @billId AND pays_bill`,
    { billId, reason },
  );
}
