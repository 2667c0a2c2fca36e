import type { AdSlot, Merchant, MerchantFields, Page, PageInput } from '@menkou/contract';
import type { Database } from '../../db/database';
import { selectAttachmentId } from '../attachments/attachments.repository';

export interface NearbyScope {
  communityId: string;
  today: string;
}

const SELECT_MERCHANTS = `
  SELECT id, name, category, lat, lng, address, phone,
         iif(promo_until < @today, NULL, promo) AS promo,
         iif(promo_until < @today, NULL, promo_until) AS promoUntil
  FROM merchants WHERE community_id = @communityId`;

const SELECT_ADS = `
  a.id, a.merchant_id AS merchantId, m.name AS merchantName, ${selectAttachmentId('a.id')} AS imageId,
  a.screen, a.active_until AS activeUntil
  FROM ad_slots a LEFT JOIN merchants m ON m.id = a.merchant_id WHERE a.community_id = @communityId`;

export function listMerchants(db: Database, scope: NearbyScope): Merchant[] {
  return db.selectAll(SELECT_MERCHANTS, scope);
}

export function getMerchant(db: Database, scope: NearbyScope, id: string): Merchant {
  return db.selectOne(`${SELECT_MERCHANTS} AND id = @id`, { ...scope, id });
}

export function upsertMerchant(
  db: Database,
  communityId: string,
  id: string,
  { coordinates, ...fields }: MerchantFields,
): void {
  db.run(
    `REPLACE INTO merchants (id, community_id, name, category, lat, lng, address, phone, promo, promo_until)
     VALUES (@id, @communityId, @name, @category, @lat, @lng, @address, @phone,
             nullif(@promo, ''), nullif(@promoUntil, ''))`,
    { ...fields, ...coordinates, id, communityId },
  );
}

/** Returns the ids of the ads that were deleted with it. */
export function deleteMerchant(db: Database, id: string): string[] {
  const ads = db.selectAll<{ id: string }>(
    'DELETE FROM ad_slots WHERE merchant_id = @id RETURNING id',
    { id },
  );
  db.run('DELETE FROM merchants WHERE id = @id', { id });
  return ads.map(ad => ad.id);
}

/** Chosen at random, so that a screen's active ads share it. */
export function selectActiveAd(
  db: Database,
  scope: NearbyScope,
  screen: AdSlot['screen'],
): AdSlot | null {
  return (
    db.selectFirst(
      `SELECT ${SELECT_ADS} AND a.screen = @screen AND a.active_until >= @today ORDER BY random() LIMIT 1`,
      { ...scope, screen },
    ) ?? null
  );
}

export function listAds(db: Database, communityId: string, page: PageInput): Page<AdSlot> {
  return db.selectPage(
    `SELECT a.seq, ${SELECT_ADS} AND a.seq < @cursor ORDER BY a.seq DESC LIMIT @limit`,
    page,
    { communityId },
  );
}

export function getAd(db: Database, communityId: string, id: string): AdSlot {
  return db.selectOne(`SELECT ${SELECT_ADS} AND a.id = @id`, { communityId, id });
}

export function upsertAd(
  db: Database,
  communityId: string,
  ad: Omit<AdSlot, 'merchantName'>,
): void {
  db.run(
    `REPLACE INTO ad_slots (id, community_id, merchant_id, screen, active_until)
     VALUES (@id, @communityId, @merchantId, @screen, @activeUntil)`,
    { ...ad, communityId },
  );
}

export function deleteAd(db: Database, id: string): void {
  db.run('DELETE FROM ad_slots WHERE id = @id', { id });
}
