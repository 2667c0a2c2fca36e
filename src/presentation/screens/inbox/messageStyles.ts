import type { Message, MessageContent, MessageKind } from '@menkou/contract';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';
import { PARCEL_STYLES } from '../desk/parcelStyles';

const CONTENT_STYLES: Partial<Record<MessageContent['type'], { icon: IconName; tone: Tone }>> = {
  vote: { icon: 'how-to-vote', tone: 'brand' },
  gasReminder: { icon: 'gas-meter', tone: 'info' },
  issue: { icon: 'build', tone: 'warning' },
  bill: { icon: 'receipt-long', tone: 'good' },
  billReminder: { icon: 'receipt-long', tone: 'danger' },
  missedCall: { icon: 'phone-missed', tone: 'danger' },
  unansweredCall: { icon: 'call-made', tone: 'neutral' },
};

export const KIND_STYLES: Record<MessageKind, { icon: IconName; tone: Tone }> = {
  personal: { icon: 'mail', tone: 'brand' },
  visitor: { icon: 'person-pin', tone: 'good' },
  parcel: { icon: 'inventory-2', tone: 'warning' },
  scheduled: { icon: 'event-repeat', tone: 'info' },
};

export function getMessageStyle({ kind, content }: Message) {
  return content.type === 'parcel'
    ? PARCEL_STYLES[content.parcel.kind]
    : (CONTENT_STYLES[content.type] ?? KIND_STYLES[kind]);
}
