import type { Home, MessageContent } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Gateways } from '../../gateways/gateways';
import type { RateLimit } from '../../rateLimiter';

const IS_OPTED_IN = 'm.id NOT IN (SELECT member_id FROM fallback_opt_outs)';
const IS_SMS_ON = 'm.community_id IN (SELECT community_id FROM sms_fallback_communities)';
const SELECT_CHANNEL = `CASE WHEN @hasMail AND m.email IS NOT NULL THEN 'email' WHEN @hasSms AND ${IS_SMS_ON} THEN 'sms' END`;

const describeGateways = ({ mail, sms }: Gateways) => ({
  hasMail: Boolean(mail),
  hasSms: Boolean(sms),
});

export function getFallbackSettings({ db, gateways }: Context, memberId: string) {
  return db.selectOne<{ isOn: boolean; isSmsOn: boolean; channel: 'email' | 'sms' | null }>(
    `SELECT ${IS_OPTED_IN} AS "isOn:boolean", ${IS_SMS_ON} AS "isSmsOn:boolean", ${SELECT_CHANNEL} AS channel
     FROM members m WHERE m.id = @memberId`,
    { ...describeGateways(gateways), memberId },
  );
}

export function setMemberFallback(db: Database, memberId: string, isOn: boolean): void {
  db.run(
    isOn
      ? 'DELETE FROM fallback_opt_outs WHERE member_id = @memberId'
      : 'INSERT OR IGNORE INTO fallback_opt_outs VALUES (@memberId)',
    { memberId },
  );
}

export function setSmsFallback(db: Database, communityId: string, isOn: boolean): void {
  db.run(
    isOn
      ? 'INSERT OR IGNORE INTO sms_fallback_communities VALUES (@communityId)'
      : 'DELETE FROM sms_fallback_communities WHERE community_id = @communityId',
    { communityId },
  );
}

/** Queues the message for each member of the occupancy who has a channel and is within `limit`. */
export function insertDeliveries(
  { db, clock, gateways }: Context,
  occupancyId: string,
  messageId: string,
  limit: RateLimit,
): void {
  db.run(
    `INSERT INTO fallback_deliveries (message_id, member_id, created_at)
     SELECT @messageId, m.id, @now FROM members m
     WHERE m.occupancy_id = @occupancyId AND m.active = 1 AND ${SELECT_CHANNEL} IS NOT NULL AND ${IS_OPTED_IN}
       AND (SELECT count(*) FROM fallback_deliveries WHERE member_id = m.id AND created_at > @since) < @maxCount`,
    {
      ...describeGateways(gateways),
      occupancyId,
      messageId,
      maxCount: limit.maxCount,
      now: getTimestamp(clock),
      since: getTimestamp(clock, -limit.windowMs),
    },
  );
}

export interface FallbackDelivery {
  channel: 'email' | 'sms' | null;
  email: string | null;
  phone: string;
  communityName: string;
  home: Home;
  content: MessageContent;
}

/** Claims the oldest deliveries, and returns those whose message and member still apply. */
export function claimDeliveries({ db, gateways }: Context, maxCount: number): FallbackDelivery[] {
  const seqs = db
    .selectAll<{ seq: number }>(
      'SELECT seq FROM fallback_deliveries WHERE is_claimed = 0 ORDER BY seq LIMIT @maxCount',
      { maxCount },
    )
    .map(row => row.seq);
  if (seqs.length === 0) {
    return [];
  }
  db.run(
    'UPDATE fallback_deliveries SET is_claimed = 1 WHERE seq IN (SELECT value FROM json_each(@seqs))',
    { seqs },
  );
  return db.selectAll(
    `SELECT ${SELECT_CHANNEL} AS channel, m.email, m.phone, c.name AS communityName,
            h.home_json AS "home:json", message.content AS "content:json"
     FROM fallback_deliveries d JOIN messages message ON message.id = d.message_id
     JOIN members m ON m.id = d.member_id AND m.active = 1 AND m.occupancy_id = message.audience_id
     JOIN households h ON h.id = m.household_id JOIN communities c ON c.id = m.community_id
     WHERE d.seq IN (SELECT value FROM json_each(@seqs))`,
    { ...describeGateways(gateways), seqs },
  );
}

export function deleteDeliveriesBefore(db: Database, cutoff: string): void {
  db.run('DELETE FROM fallback_deliveries WHERE created_at < @cutoff', { cutoff });
}
