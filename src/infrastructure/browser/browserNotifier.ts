import type { NotificationLink, Notifier } from '../../domain/notifications';

export function createBrowserNotifier(): Notifier {
  const shownById = new Map<string, Notification>();
  let openListener: ((link: NotificationLink) => void) | undefined;
  return {
    async showNotification(link, { title, body }) {
      const notification = new Notification(title, { body, tag: link.id });
      shownById.set(link.id, notification);
      notification.onclose = notification.onerror = () => shownById.delete(link.id);
      notification.onclick = () => {
        window.focus();
        notification.close();
        openListener?.(link);
      };
    },
    cancelNotification: async id => shownById.get(id)?.close(),
    cancelAllNotifications: async () => shownById.forEach(notification => notification.close()),
    subscribeToOpen(listener) {
      openListener = listener;
    },
  };
}
