import {
  normalizeText,
  type Coordinates,
  type Merchant,
  type MerchantCategory,
} from '@menkou/contract';

const EARTH_RADIUS_METERS = 6_371_000;

export interface NearbyMerchant extends Merchant {
  distanceMeters: number | null;
}

/** The haversine formula. */
function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const computeHaversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const chord =
    computeHaversine(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(chord));
}

/** The merchants that match, nearest to `origin` first. */
export function searchMerchants(
  merchants: Merchant[],
  origin: Coordinates | null,
  filter: { query: string; category: MerchantCategory | null },
): NearbyMerchant[] {
  return merchants
    .filter(
      ({ name, category }) =>
        category === (filter.category ?? category) &&
        normalizeText(name).includes(normalizeText(filter.query)),
    )
    .map(merchant => ({
      ...merchant,
      distanceMeters: origin && getDistanceMeters(origin, merchant),
    }))
    .sort((a, b) => (a.distanceMeters ?? 0) - (b.distanceMeters ?? 0));
}
