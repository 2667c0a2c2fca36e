import InCallManager from 'react-native-incall-manager';
import type { Unsubscribe } from '../../domain/platform';
import NativeStandby from './specs/NativeStandby';

let requestCount = 0;

export function applyKeepScreenOn(): void {
  // On Android, InCallManager.stop() clears the window's flag from another thread, at an unknown
  // time. The Standby module sets the root view's flag, which is independent of it.
  (NativeStandby ?? InCallManager).setKeepScreenOn(requestCount > 0);
}

export function keepScreenOn(): Unsubscribe {
  requestCount++;
  applyKeepScreenOn();
  return () => {
    requestCount--;
    applyKeepScreenOn();
  };
}
