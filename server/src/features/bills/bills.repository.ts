import type { Barcodes, Bill, BillStatus, Page, PageInput } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Database } from '../../db/database';
import { ADDRESS_ORDER } from '../households/households.repository';

export interface BillRecord extends Omit<Bill, 'barcodes' | 'collectableUntil'> {
  bankBarcodes: Barcodes | null;
  statusChangedAt: string;
  isCorrected: boolean;
}

const SELECT_BILLS = `
  b.id, b.household_id AS householdId, h.home_json AS "home:json", b.period, b.item, b.amount,
  b.due_date AS dueDate, b.reference, b.bank_barcodes AS "bankBarcodes:json", b.status, b.paid_on AS paidOn,
  b.status_changed_at AS statusChangedAt, b.is_corrected AS "isCorrected:boolean"
  FROM bills b JOIN households h ON h.id = b.household_id`;

/** Added to an unpaid bill's page position, so that unpaid bills sort before paid ones. */
const UNPAID_SEQ_OFFSET = 1e12;

export function getVisibleBill(db: Database, actor: MemberActor, id: string): BillRecord {
  return db.selectOne(
    `SELECT ${SELECT_BILLS} WHERE b.id = @id AND b.community_id = @communityId
       AND (@role = 'admin' OR (b.status = 'unpaid' AND b.household_id = @householdId)
                            OR (b.status = 'paid' AND b.occupancy_id = @occupancyId))`,
    { ...actor, id },
  );
}

/** With an `occupancyId`, leaves out what other occupants paid. */
export function listHomeBills(
  db: Database,
  householdId: string,
  occupancyId: string | null,
  page: PageInput,
): Page<BillRecord> {
  return db.selectPage(
    `SELECT b.seq + ${UNPAID_SEQ_OFFSET} AS seq, ${SELECT_BILLS}
     WHERE b.household_id = @householdId AND b.status = 'unpaid' AND b.seq < @cursor - ${UNPAID_SEQ_OFFSET}
     UNION ALL
     SELECT b.seq, ${SELECT_BILLS}
     WHERE b.household_id = @householdId AND b.status = 'paid' AND b.seq < @cursor
       AND b.occupancy_id = coalesce(@occupancyId, b.occupancy_id)
     ORDER BY 1 DESC LIMIT @limit`,
    page,
    { householdId, occupancyId },
  );
}

export function listPeriodBills(
  db: Database,
  communityId: string,
  { period, status, ...page }: PageInput & { period: string; status: BillStatus },
): Page<BillRecord> {
  return db.selectPage(
    `SELECT b.seq, ${SELECT_BILLS}
     WHERE b.community_id = @communityId AND b.period = @period AND b.status = @status AND b.seq < @cursor
     ORDER BY b.seq DESC LIMIT @limit`,
    page,
    { communityId, period, status },
  );
}

export function listAllPeriodBills(
  db: Database,
  communityId: string,
  period: string,
): BillRecord[] {
  return db.selectAll(
    `SELECT ${SELECT_BILLS} WHERE b.community_id = @communityId AND b.period = @period ORDER BY ${ADDRESS_ORDER}`,
    { communityId, period },
  );
}

/** Oldest first. Some communities give a home the same reference every month. */
export function listBillsByReference(
  db: Database,
  communityId: string,
  reference: string,
): BillRecord[] {
  return db.selectAll(
    `SELECT ${SELECT_BILLS}
     WHERE b.community_id = @communityId AND ltrim(b.reference, '0') = ltrim(@reference, '0')
       AND b.reference IS NOT NULL AND b.status <> 'void'
     ORDER BY b.period`,
    { communityId, reference },
  );
}

export function insertBill(
  db: Database,
  communityId: string,
  occupancyId: string,
  { home, ...bill }: BillRecord,
): void {
  db.run(
    `INSERT INTO bills (id, community_id, household_id, occupancy_id, period, item, amount,
                        due_date, reference, bank_barcodes, status, status_changed_at)
     VALUES (@id, @communityId, @householdId, @occupancyId, @period, @item, @amount,
             @dueDate, @reference, @bankBarcodes, @status, @statusChangedAt)`,
    { ...bill, communityId, occupancyId },
  );
}

export function updateBillFields(db: Database, { home, ...bill }: BillRecord): void {
  db.run(
    `UPDATE bills SET period = @period, item = @item, amount = @amount, due_date = @dueDate,
                      reference = @reference, bank_barcodes = @bankBarcodes WHERE id = @id`,
    bill,
  );
}

export function updateBillStatus(
  db: Database,
  change: Pick<BillRecord, 'id' | 'status' | 'paidOn' | 'statusChangedAt'> & {
    occupancyId: string;
  },
): void {
  db.run(
    `UPDATE bills SET status = @status, paid_on = @paidOn, status_changed_at = @statusChangedAt,
                      occupancy_id = @occupancyId WHERE id = @id`,
    change,
  );
}

export function markBillCorrected(db: Database, id: string): void {
  db.run('UPDATE bills SET is_corrected = 1 WHERE id = @id', { id });
}
