import type { Session } from '../../runtime/session';

export function createPhoneStore({ services: { phone }, resources }: Session) {
  return {
    ...phone,
    account: resources.defineResource(phone.getPhoneAccount),
    quote: resources.defineResource(phone.getPhoneQuote),
    calls: resources.defineResource(phone.listPhoneCalls),
    rates: resources.defineResource(phone.listPhoneRates),
    balances: resources.defineResource(phone.listPhoneBalances),
  };
}
