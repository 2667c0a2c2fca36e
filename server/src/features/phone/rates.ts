import { ApiError, normalizeText, type PhoneQuote, type PhoneRate } from '@menkou/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

export function listPhoneRates(db: Database, communityId: string): PhoneRate[] {
  return db.selectAll(
    `SELECT id, prefix, destination, cents_per_min AS centsPerMin FROM phone_rates
     WHERE community_id = @communityId ORDER BY prefix`,
    { communityId },
  );
}

export function upsertPhoneRate(
  db: Database,
  communityId: string,
  rate: Omit<PhoneRate, 'id'>,
): void {
  db.run(
    `REPLACE INTO phone_rates (id, community_id, prefix, destination, cents_per_min)
     VALUES (@id, @communityId, @prefix, @destination, @centsPerMin)`,
    { ...rate, communityId, id: createId() },
  );
}

export function deletePhoneRate(db: Database, communityId: string, id: string): { prefix: string } {
  return db.selectOne(
    'DELETE FROM phone_rates WHERE id = @id AND community_id = @communityId RETURNING prefix',
    { communityId, id },
  );
}

export function quoteCall(db: Database, communityId: string, dialledText: string): PhoneQuote {
  const digits = normalizeText(dialledText).replace(/[\s().-]/g, '');
  // Without a leading 0 or +, a local number would parse as one in another area.
  const parsed = /^[0+]\d+$/.test(digits) ? parsePhoneNumberFromString(digits, 'TW') : undefined;
  if (!parsed?.isValid()) {
    throw new ApiError('invalidNumber');
  }
  // Checked before the rate: premium 0204 numbers share Taipei's prefix.
  if (parsed.getType() === 'PREMIUM_RATE') {
    throw new ApiError('premiumNumber');
  }
  // In prefix order, the last match is the longest.
  const rate = listPhoneRates(db, communityId).findLast(({ prefix }) =>
    parsed.number.startsWith(prefix),
  );
  if (!rate) {
    throw new ApiError('noRate');
  }
  return { number: parsed.number, destination: rate.destination, centsPerMin: rate.centsPerMin };
}
