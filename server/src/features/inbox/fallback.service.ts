import { DAY_MS, formatHome, type MessageContent } from '@menkou/contract';
import type { Context } from '../../context';
import type { Gateways } from '../../gateways/gateways';
import { callGateway } from '../../gateways/timeout';
import type { Audience } from '../../realtime/connections';
import { claimDeliveries, insertDeliveries, type FallbackDelivery } from './fallback.repository';
import { getFallbackText } from './fallbackText';
import { listPushDevices } from './push';

const DELIVERIES_PER_MEMBER = { maxCount: 5, windowMs: DAY_MS };
const BATCH_SIZE = 10;

export function isReachable(context: Context, audience: Audience): boolean {
  return (
    context.connections.listActors(audience).length > 0 ||
    listPushDevices(context, audience).length > 0
  );
}

export function queueFallback(
  context: Context,
  audience: Audience,
  messageId: string,
  content: MessageContent,
): void {
  if (
    audience.type === 'occupancy' &&
    getFallbackText(content) &&
    !isReachable(context, audience)
  ) {
    insertDeliveries(context, audience.id, messageId, DELIVERIES_PER_MEMBER);
  }
}

async function sendDelivery(
  { mail, sms }: Gateways,
  { channel, email, phone, communityName, home, content }: FallbackDelivery,
): Promise<void> {
  const text = `【${communityName} ${formatHome(home, 'zh-TW')}】${getFallbackText(content)}`;
  if (channel === 'email' && email) {
    const footer =
      '可在門口 App 的「我的」關閉這類通知。You can switch these off in Menkou, under Account.';
    await mail?.send({ to: email, subject: text, text: `${text}\n\n${footer}` });
  } else if (channel === 'sms') {
    await sms?.send(phone, text);
  }
}

/** Returns a job that sends queued deliveries, one batch at a time. A failed one is not retried. */
export function createFallbackSender() {
  let isSending = false;

  return function sendFallbackBatch(context: Context): void {
    const deliveries = isSending ? [] : claimDeliveries(context, BATCH_SIZE);
    if (deliveries.length === 0) {
      return;
    }
    isSending = true;
    const results = deliveries.map(delivery =>
      callGateway(context.clock, () => sendDelivery(context.gateways, delivery)).catch(error =>
        context.logger.warn({ err: error, channel: delivery.channel }, 'Fallback delivery failed'),
      ),
    );
    Promise.all(results).then(() => (isSending = false));
  };
}
