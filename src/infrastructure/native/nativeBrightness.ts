import { Platform as OperatingSystem } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import { ignoreError } from '../../domain/errors';
import type { Unsubscribe } from '../../domain/platform';

const FOLLOW_SYSTEM = -1;

/** iOS changes are queued, so that a level is never read before the previous one is restored. */
let pendingChange = Promise.resolve();

export function maximizeBrightness(): Unsubscribe {
  if (OperatingSystem.OS === 'android') {
    // setBrightness would change the system's own setting. This rejects without an activity.
    ScreenBrightness.setAppBrightness(1).catch(ignoreError);
    return () => ScreenBrightness.setAppBrightness(FOLLOW_SYSTEM).catch(ignoreError);
  }
  const previousLevel = pendingChange.then(() => ScreenBrightness.getBrightness());
  pendingChange = previousLevel.then(() => ScreenBrightness.setBrightness(1));
  return () => {
    pendingChange = pendingChange.then(async () =>
      ScreenBrightness.setBrightness(await previousLevel),
    );
  };
}
