import type { PushMessage } from '@menkou/contract';
import type { LockRelay } from './lockRelay';
import type { TelephonyGateway } from './telephony';

export interface SmsGateway {
  /** `phone` is in E.164 form. Rejects when the text was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}

export interface MailGateway {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

interface PushSender {
  /** `token` is the one that the device passed to its PushGateway's `register`. */
  send(token: string, message: PushMessage): Promise<void>;
}

/** Everything outside the server that it calls. */
export interface Gateways {
  lockRelay: LockRelay;
  sms?: SmsGateway;
  mail?: MailGateway;
  push?: PushSender;
  telephony?: TelephonyGateway;
}
