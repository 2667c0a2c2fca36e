import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import type { Notifier } from '../../domain/notifications';

export const nativeNotifier: Notifier = {
  async showNotification({ id, target }, { title, body }) {
    const channelId = await notifee.createChannel({
      id: 'inbox',
      name: '訊息 Messages',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { target },
      android: { channelId, pressAction: { id: 'default' } },
    });
  },
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToOpen(listener) {
    async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
      const target = notification?.data?.target;
      if (
        type === EventType.PRESS &&
        notification?.id &&
        (target === 'message' || target === 'notice')
      ) {
        listener({ id: notification.id, target });
      }
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },
};
