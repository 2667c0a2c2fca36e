import { createTransport } from 'nodemailer';
import type { MailGateway } from './gateways';

export function createSmtpMail(url: string, from: string): MailGateway {
  const transport = createTransport(url);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
