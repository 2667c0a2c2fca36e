import notifee, { type Event } from '@notifee/react-native';

const listeners: ((event: Event) => void)[] = [];

/** notifee keeps only one background handler, so that handler calls every listener. */
export function subscribeToNotifeeEvents(listener: (event: Event) => void): void {
  listeners.push(listener);
  notifee.onForegroundEvent(listener);
  notifee.onBackgroundEvent(async event => listeners.forEach(handleEvent => handleEvent(event)));
}
