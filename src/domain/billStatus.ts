import type { Bill, BillStatus } from '@menkou/contract';

/** Worked out on the device, so that a cached bill still becomes overdue. */
export function getBillState({ status, dueDate }: Bill, today: string): BillStatus | 'overdue' {
  return status === 'unpaid' && dueDate < today ? 'overdue' : status;
}
