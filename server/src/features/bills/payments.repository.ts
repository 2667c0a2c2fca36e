import type { Page, PageInput, Payment } from '@menkou/contract';
import type { Database } from '../../db/database';

export interface PaymentRecord extends Pick<
  Payment,
  'id' | 'reference' | 'amount' | 'paidOn' | 'problem'
> {
  transactionId: string | null;
  billId: string | null;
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

export function listPaymentsByReference(db: Database, communityId: string, reference: string) {
  return db.selectAll<Pick<PaymentRecord, 'id' | 'amount' | 'paidOn' | 'transactionId'>>(
    `SELECT id, amount, paid_on AS paidOn, transaction_id AS transactionId FROM payments
     WHERE community_id = @communityId AND ltrim(reference, '0') = ltrim(@reference, '0')`,
    { communityId, reference },
  );
}

export function insertPayment(db: Database, communityId: string, payment: PaymentRecord): void {
  db.run(
    `INSERT INTO payments (id, community_id, reference, transaction_id, amount, paid_on, bill_id, problem)
     VALUES (@id, @communityId, @reference, @transactionId, @amount, @paidOn, @billId, @problem)`,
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
  db.run('UPDATE payments SET note = @note, bill_id = coalesce(@billId, bill_id) WHERE id = @id', {
    id,
    note,
    billId,
  });
}

/** Money that came through the bank still exists, so it goes back on the treasurer's list. */
export function reversePayments(db: Database, billId: string, reason: string): void {
  db.run(
    `UPDATE payments SET problem = 'reversed', note = iif(reference IS NULL, @reason, NULL)
     WHERE bill_id = @billId AND problem IS NOT 'reversed'`,
    { billId, reason },
  );
}
