import { formatMoney, type MessageContent } from '@menkou/contract';

/**
 * The text that goes by e-mail or SMS, in Chinese and English because the server does not know
 * the reader's language. Null for messages that stay in the app.
 */
export function getFallbackText(content: MessageContent): string | null {
  switch (content.type) {
    case 'missedCall':
      return content.peer.kind === 'station'
        ? `有訪客在${content.peer.label}按鈴。You missed a visitor.`
        : null;
    case 'parcel':
      return `管理室有您的包裹。A parcel is waiting. 取件碼 Code: ${content.parcel.pickupCode}`;
    case 'bill':
      return content.event === 'issued'
        ? `新帳單 New bill: ${content.period} ${content.item} ${formatMoney(content.amount)}`
        : null;
    case 'billReminder':
      return `尚有費用未繳 Still unpaid: ${formatMoney(content.amount)}`;
    case 'gasReminder':
      return '請回報瓦斯度數。Please submit your gas reading.';
    case 'vote':
      return content.event === 'reminder' ? `您家尚未投票 Please vote: ${content.title}` : null;
    default:
      return null;
  }
}
