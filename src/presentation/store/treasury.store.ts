import type { Session } from '../../runtime/session';

export function createTreasuryStore({ services: { treasury }, resources }: Session) {
  return {
    ...treasury,
    periodTotals: resources.defineResource(treasury.getPeriodTotals),
    periodBills: resources.defineResource(treasury.listPeriodBills),
    homeTotals: resources.defineResource(treasury.listHomeTotals),
    homeBills: resources.defineResource(treasury.listHomeBills),
    payments: resources.defineResource(treasury.listPayments),
    settings: resources.defineResource(treasury.getBillingSettings),
  };
}
