import { Platform as OperatingSystem } from 'react-native';
import { lightPalette } from '../../presentation/constants/theme';

/** The action ID `default` opens the main activity. */
export const ANDROID_NOTIFICATION_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightPalette.brand,
  pressAction: { id: 'default' },
};

/** On Android, notifee parses a notification's title and body as HTML. */
export function escapeNotificationText(text: string): string {
  return OperatingSystem.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
