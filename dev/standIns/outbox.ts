import type { MailGateway, SmsGateway } from '../../server/src/gateways/gateways';

export interface SentText {
  channel: 'sms' | 'mail';
  to: string;
  text: string;
}

export function findSignInCode(sentTexts: SentText[], recipient: string): string {
  return sentTexts.findLast(({ to }) => to === recipient)?.text.match(/\d{6}/)?.[0] ?? '';
}

/** SMS and mail gateways that keep what they are given. */
export function createOutbox() {
  const sentTexts: SentText[] = [];
  const sms: SmsGateway = {
    async send(to, text) {
      sentTexts.push({ channel: 'sms', to, text });
    },
  };
  const mail: MailGateway = {
    async send({ to, text }) {
      sentTexts.push({ channel: 'mail', to, text });
    },
  };
  return { sentTexts, sms, mail };
}

export type Outbox = ReturnType<typeof createOutbox>;
