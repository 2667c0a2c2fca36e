import type { Session } from '../../runtime/session';

export function createNearbyStore({ services: { nearby }, resources }: Session) {
  return {
    ...nearby,
    merchants: resources.defineResource(nearby.listMerchants),
    merchant: resources.defineResource(nearby.getMerchant),
    ads: resources.defineResource(nearby.listAds),
  };
}
