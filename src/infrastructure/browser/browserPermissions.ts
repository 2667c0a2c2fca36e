import { POSITION_OPTIONS, type LocationSource } from '../../domain/location';
import type { RingPermissions } from '../../domain/permissions';
import { openBrowserCapture } from './browserWebRtc';

async function isGranted(name: PermissionName): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

export const browserPermissions: RingPermissions = {
  notifications: {
    isGranted: () => isGranted('notifications'),
    async request() {
      await Notification.requestPermission();
    },
  },
  microphone: {
    isGranted: () => isGranted('microphone'),
    request: async () => (await openBrowserCapture({ audio: true })).close(),
  },
};

export const browserLocation: LocationSource = {
  async getPosition(mayPrompt) {
    if (!mayPrompt && !(await isGranted('geolocation'))) {
      throw new Error('Location permission is not granted');
    }
    return new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
    );
  },
};
