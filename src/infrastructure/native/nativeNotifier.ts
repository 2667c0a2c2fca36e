import notifee, { AndroidImportance, EventType, type Notification } from '@notifee/react-native';
import { ignoreError } from '../../domain/errors';
import type { Notifier } from '../../domain/notifications';
import { subscribeToNotifeeEvents } from './notifeeEvents';
import { ANDROID_NOTIFICATION_DEFAULTS, escapeNotificationText } from './notificationStyle';

export const nativeNotifier: Notifier = {
  async showNotification({ id, target }, { title, body }) {
    const channelId = await notifee.createChannel({
      id: 'inbox',
      name: '訊息 Messages',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: escapeNotificationText(title),
      body: escapeNotificationText(body),
      data: { target },
      android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId },
      ios: { sound: 'default' },
    });
  },
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToOpen(listener) {
    let lastOpenedId: string | undefined;

    // A tap that starts the app may arrive as an event, as the initial notification, or as both.
    function openNotification({ id, data }: Notification = {}): void {
      const target = data?.target;
      if (id && id !== lastOpenedId && (target === 'message' || target === 'notice')) {
        lastOpenedId = id;
        listener({ id, target });
      }
    }

    subscribeToNotifeeEvents(({ type, detail }) => {
      if (type === EventType.PRESS) {
        openNotification(detail.notification);
      }
    });
    notifee
      .getInitialNotification()
      .then(initial => openNotification(initial?.notification), ignoreError);
  },
};
