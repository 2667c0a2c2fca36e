import { formatMoney, type MessageContent } from '@menkou/contract';
import { joinDetails, type Formatter } from './formatter';

export function getMessageText(
  formatter: Formatter,
  content: MessageContent,
): { title: string; body: string } {
  const { t, formatParty } = formatter;
  switch (content.type) {
    case 'text':
      return content;
    case 'missedCall':
    case 'unansweredCall':
      return { title: t(`inbox.${content.type}`, { name: formatParty(content.peer) }), body: '' };
    case 'visitor':
      return { title: t('inbox.visitor', { name: content.name }), body: content.purpose };
    case 'parcel':
      return {
        title: t(`inbox.arrived_${content.parcel.kind}`),
        body: joinDetails(content.parcel.recipient, content.parcel.carrier),
      };
    case 'vote':
      return { title: t(`inbox.vote_${content.event}`), body: content.title };
    case 'gasReminder':
      return { title: t('inbox.gasReminder'), body: formatter.formatMonth(content.period) };
    case 'issue':
      return {
        title: t(`inbox.issue_${content.status}`, { home: formatter.formatHome(content.home) }),
        body: content.excerpt,
      };
    case 'bill':
      return {
        title: t(`inbox.bill_${content.event}`, { amount: formatMoney(content.amount) }),
        body: joinDetails(formatter.formatMonth(content.period), content.item),
      };
    case 'billReminder':
      return { title: t('inbox.billReminder', { amount: formatMoney(content.amount) }), body: '' };
    default:
      // A newer server may send a type that this version of the app does not know.
      content satisfies never;
      return { title: t('inbox.unknownContent'), body: '' };
  }
}
