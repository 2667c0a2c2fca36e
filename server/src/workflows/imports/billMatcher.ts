import { normalizeText } from '@menkou/contract';
import type { Database } from '../../db/database';
import { listAllPeriodBills, type BillRecord } from '../../features/bills/bills.repository';
import type { BillFields } from '../../features/bills/bills.service';
import { RowFault } from '../../spreadsheets/tableRow';

export function getReferenceKey({ period, reference }: BillFields): string | null {
  return reference && `${period}:${reference.replace(/^0+/, '')}`;
}

/** The reference comes first, because it is the stronger match. */
function listKeys(householdId: string, fields: BillFields): string[] {
  return [
    getReferenceKey(fields),
    `${fields.period}:${householdId}:${normalizeText(fields.item)}`,
  ].filter(key => key !== null);
}

/** Matches each row of one file to a stored bill: by reference and period, otherwise by home, period and item. */
export function createBillMatcher(db: Database, communityId: string) {
  const billsByKey = new Map<string, BillRecord>();
  const loadedPeriods = new Set<string>();
  const claimedKeys = new Set<string>();

  function loadPeriod(period: string): void {
    loadedPeriods.add(period);
    for (const bill of listAllPeriodBills(db, communityId, period)) {
      for (const key of listKeys(bill.householdId, bill)) {
        if (bill.status !== 'void' || !billsByKey.has(key)) {
          billsByKey.set(key, bill);
        }
      }
    }
  }

  return function matchBill(householdId: string, fields: BillFields): BillRecord | undefined {
    if (!loadedPeriods.has(fields.period)) {
      loadPeriod(fields.period);
    }
    const keys = listKeys(householdId, fields);
    const matches = keys.flatMap(key => billsByKey.get(key) ?? []);
    const bill =
      matches.find(({ status }) => status !== 'void') ??
      matches.find(match => match.householdId === householdId);
    if (bill && bill.householdId !== householdId) {
      throw new RowFault('referenceOfOtherHome', 'reference');
    }
    const rowKeys = bill ? [...keys, bill.id] : keys;
    if (rowKeys.some(key => claimedKeys.has(key))) {
      throw new RowFault('repeatedBill');
    }
    rowKeys.forEach(key => claimedKeys.add(key));
    return bill;
  };
}
