import notifee from '@notifee/react-native';
import { Platform as OperatingSystem } from 'react-native';
import {
  canUseFullScreenIntent,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { RingPermissions } from '../../domain/permissions';
import { RING_CHANNEL_ID } from './ringNotification';
import NativeStandby, { type Spec as StandbyModule } from './specs/NativeStandby';

const IS_ANDROID = OperatingSystem.OS === 'android';
const MICROPHONE = IS_ANDROID ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE;
const CAMERA = IS_ANDROID ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;

export async function requestCameraAccess(): Promise<boolean> {
  return (await request(CAMERA)) === 'granted';
}

/** Android lets the user block the ring's channel alone. */
async function areNotificationsAllowed(): Promise<boolean> {
  const { status } = await checkNotifications();
  return status === 'granted' && !(await notifee.isChannelBlocked(RING_CHANNEL_ID));
}

function createAndroidPermissions(standby: StandbyModule): RingPermissions {
  return {
    fullScreen: {
      isGranted: canUseFullScreenIntent,
      request: () => openSettings('fullscreen'),
    },
    battery: {
      isGranted: async () => !(await notifee.isBatteryOptimizationEnabled()),
      request: () => standby.requestBatteryExemption(),
    },
  };
}

export const nativePermissions: RingPermissions = {
  ...(NativeStandby && createAndroidPermissions(NativeStandby)),
  notifications: {
    isGranted: areNotificationsAllowed,
    async request() {
      await requestNotifications(['alert', 'sound']);
      if (!(await areNotificationsAllowed())) {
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
