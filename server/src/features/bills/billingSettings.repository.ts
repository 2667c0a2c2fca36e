import type { BillingSettings } from '@menkou/contract';
import type { Database } from '../../db/database';

const DEFAULT_SETTINGS: BillingSettings = {
  collectionCode: '',
  graceDays: 60,
  maxAmount: 20_000,
  topUpPrefix: '',
};

export function getBillingSettings(db: Database, communityId: string): BillingSettings {
  return (
    db.selectFirst(
      `SELECT collection_code AS collectionCode, grace_days AS graceDays, max_amount AS maxAmount,
              top_up_prefix AS topUpPrefix
       FROM billing_settings WHERE community_id = @communityId`,
      { communityId },
    ) ?? DEFAULT_SETTINGS
  );
}

export function saveBillingSettings(
  db: Database,
  communityId: string,
  settings: BillingSettings,
): void {
  db.run(
    `REPLACE INTO billing_settings (community_id, collection_code, grace_days, max_amount, top_up_prefix)
     VALUES (@communityId, @collectionCode, @graceDays, @maxAmount, @topUpPrefix)`,
    { ...settings, communityId },
  );
}
