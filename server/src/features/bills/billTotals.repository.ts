import type {
  BillStatus,
  BillTotals,
  HomeOverview,
  HomeTotals,
  Page,
  PageInput,
} from '@menkou/contract';
import type { Database } from '../../db/database';
import { PAGE_BY_ADDRESS } from '../households/households.repository';

const selectHomeSum = (status: BillStatus) =>
  `(SELECT coalesce(sum(amount), 0) FROM bills WHERE household_id = h.id AND status = '${status}')`;

export function getPeriodTotals(db: Database, communityId: string, period: string): BillTotals {
  return db.selectOne(
    `SELECT coalesce(sum(amount) FILTER (WHERE status = 'paid'), 0) AS collected,
            coalesce(sum(amount) FILTER (WHERE status = 'unpaid'), 0) AS outstanding
     FROM bills WHERE community_id = @communityId AND period = @period`,
    { communityId, period },
  );
}

export function listHomeTotals(
  db: Database,
  communityId: string,
  { owing, ...page }: PageInput & { owing: boolean },
): Page<HomeTotals> {
  return db.selectPage(
    `SELECT h.rowid AS seq, h.id, h.building, h.floor, h.unit,
            ${selectHomeSum('paid')} AS collected, ${selectHomeSum('unpaid')} AS outstanding
     FROM households h
     WHERE h.community_id = @communityId AND (NOT @owing OR outstanding > 0) AND ${PAGE_BY_ADDRESS}`,
    page,
    { communityId, owing },
  );
}

export function listOwingHomes(
  db: Database,
  communityId: string,
): { occupancyId: string; outstanding: number }[] {
  return db.selectAll(
    `SELECT h.occupancy_id AS occupancyId, ${selectHomeSum('unpaid')} AS outstanding
     FROM households h WHERE h.community_id = @communityId AND outstanding > 0`,
    { communityId },
  );
}

export function getAmountDue(db: Database, householdId: string | null): HomeOverview['due'] {
  return db.selectOne(
    `SELECT coalesce(sum(amount), 0) AS amount, min(due_date) AS earliestDueDate
     FROM bills WHERE household_id = @householdId AND status = 'unpaid'`,
    { householdId },
  );
}
