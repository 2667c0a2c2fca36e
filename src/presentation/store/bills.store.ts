import type { Session } from '../../runtime/session';

export function createBillsStore({ services: { bills }, resources }: Session) {
  return {
    ...bills,
    ownBills: resources.defineResource(bills.listOwnBills, { isOffline: true }),
    bill: resources.defineResource(bills.getBill, { listedBy: bills.listOwnBills }),
  };
}
