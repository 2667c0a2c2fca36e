import type { AppNotification, PushMessage } from '@menkou/contract';
import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../domain/errors';
import type { PushGateway } from '../domain/notifications';
import type { Platform } from '../domain/platform';
import type { Formatter } from '../i18n/formatter';
import { getMessageText } from '../i18n/messageText';
import type { Connection } from './connection';

const MAX_SEEN_ID_COUNT = 500;

interface NotificationParts {
  platform: Platform;
  connection: Connection;
  getFormatter(): Formatter;
  fetchPushToken(): Promise<{ pushToken: string }>;
}

/** Raises a notification for each new item, whether it arrives by socket, by push, or both. */
export function startNotifications({
  platform: { notifier, push },
  connection,
  getFormatter,
  fetchPushToken,
}: NotificationParts) {
  const store = createStore(() => ({ hasPushFailed: false }));
  let seenIds: string[] = [];
  let isRegistered = false;

  function showNotification({ id, target, content }: AppNotification): void {
    if (!seenIds.includes(id)) {
      seenIds = [...seenIds.slice(-MAX_SEEN_ID_COUNT), id];
      notifier
        .showNotification({ id, target }, getMessageText(getFormatter(), content))
        .catch(ignoreError);
    }
  }

  function handlePush(message: PushMessage): void {
    if (message.type === 'notification') {
      showNotification(message.notification);
    } else {
      // The server pushes a ring only to a device that it has no socket for.
      connection.reconnect();
    }
  }

  async function registerPush(gateway: PushGateway): Promise<void> {
    isRegistered ||= await fetchPushToken()
      .then(({ pushToken }) => gateway.register(pushToken))
      .then(
        () => true,
        () => false,
      );
    store.setState({ hasPushFailed: !isRegistered });
  }

  connection.subscribe('notification', showNotification);
  connection.subscribe('notificationWithdrawn', ({ id }) =>
    notifier.cancelNotification(id).catch(ignoreError),
  );
  connection.subscribeToOpen(() => push && registerPush(push));
  const unsubscribePush = push?.onMessage(handlePush);

  return {
    store,
    stop(): void {
      unsubscribePush?.();
      notifier.cancelAllNotifications().catch(ignoreError);
    },
  };
}
