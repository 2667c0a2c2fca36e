import type { AppNotification, PushMessage } from '@menkou/contract';

/** What tapping a notification opens. */
export type NotificationLink = Pick<AppNotification, 'id' | 'target'>;

export interface Notifier {
  showNotification(link: NotificationLink, text: { title: string; body: string }): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  subscribeToOpen(listener: (link: NotificationLink) => void): void;
}

/** A push vendor's client. The app ships none; an operator's entry point may hand one in. */
export interface PushGateway {
  /** Asks the vendor to deliver to this device whatever the server sends to `token`. */
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): () => void;
}
