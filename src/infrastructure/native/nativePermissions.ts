import { Platform as OperatingSystem } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { RingPermissions } from '../../domain/permissions';

const IS_ANDROID = OperatingSystem.OS === 'android';
const MICROPHONE = IS_ANDROID ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE;
const CAMERA = IS_ANDROID ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;

export async function requestCameraAccess(): Promise<boolean> {
  return (await request(CAMERA)) === 'granted';
}

export const nativePermissions: RingPermissions = {
  notifications: {
    isGranted: async () => (await checkNotifications()).status === 'granted',
    async request() {
      if ((await requestNotifications(['alert', 'sound'])).status !== 'granted') {
        await openSettings('notifications');
      }
    },
  },
  microphone: {
    isGranted: async () => (await check(MICROPHONE)) === 'granted',
    async request() {
      if ((await request(MICROPHONE)) === 'blocked') {
        await openSettings('application');
      }
    },
  },
};
