import type { MessageContent } from '@menkou/contract';
import type { Formatter } from './formatter';

export interface MessageText {
  title: string;
  body: string;
}

export function getMessageText(
  { t, formatParty }: Formatter,
  content: MessageContent,
): MessageText {
  switch (content.type) {
    case 'missedCall':
    case 'unansweredCall':
      return { title: t(`inbox.${content.type}`, { name: formatParty(content.peer) }), body: '' };
  }
}
