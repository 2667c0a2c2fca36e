import { RING_TIMEOUT_MS } from '@menkou/contract';
import notifee, {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import type { CallAction, SystemCall } from '../../domain/systemCalls';
import { subscribeToNotifeeEvents } from './notifeeEvents';
import { ANDROID_NOTIFICATION_DEFAULTS, escapeNotificationText } from './notificationStyle';

export const RING_CHANNEL_ID = 'ring';
const RING_NOTIFICATION_ID = 'ring';

/** The notification is silent: CallAudio plays the ringtone, at the ring volume. */
export async function showRingNotification(call: SystemCall, isFullScreen: boolean): Promise<void> {
  const channelId = await notifee.createChannel({
    id: RING_CHANNEL_ID,
    name: '來電 Incoming calls',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
  });
  await notifee.displayNotification({
    id: RING_NOTIFICATION_ID,
    title: escapeNotificationText(call.title),
    body: escapeNotificationText(call.body),
    data: { callId: call.id },
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      ...(isFullScreen && { fullScreenAction: { id: 'default' } }),
      channelId,
      category: AndroidCategory.CALL,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      // Android 7 has no channels, and would otherwise add a sound.
      defaults: [AndroidDefaults.LIGHTS],
      ongoing: true,
      autoCancel: false,
      timeoutAfter: RING_TIMEOUT_MS,
      actions: [
        { title: call.declineLabel, pressAction: { id: 'decline' } },
        { title: call.answerLabel, pressAction: { id: 'answer', launchActivity: 'default' } },
      ],
    },
  });
}

export function cancelRingNotification(): Promise<void> {
  return notifee.cancelDisplayedNotification(RING_NOTIFICATION_ID);
}

export function subscribeToRingActions(
  listener: (action: CallAction, callId: string) => void,
): void {
  subscribeToNotifeeEvents(({ type, detail }) => {
    const action = detail.pressAction?.id;
    const callId = detail.notification?.data?.callId;
    const isCallAction = action === 'answer' || action === 'decline';
    if (type === EventType.ACTION_PRESS && isCallAction && typeof callId === 'string') {
      listener(action, callId);
    }
  });
}
