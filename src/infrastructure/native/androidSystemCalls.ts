import { AppRegistry, AppState } from 'react-native';
import { ignoreError } from '../../domain/errors';
import type { SystemCall, SystemCalls } from '../../domain/systemCalls';
import {
  cancelRingNotification,
  showRingNotification,
  subscribeToRingActions,
} from './ringNotification';
import type { Spec as StandbyModule } from './specs/NativeStandby';

export function createAndroidSystemCalls(standby: StandbyModule): SystemCalls {
  let ringingCall: SystemCall | null = null;
  /** Updates are queued, so that a cancel cannot overtake the display before it. */
  let pendingUpdate = Promise.resolve();

  // In the foreground the call screen has the buttons, and a notification would cover the video.
  function updateRingNotification({ isFullScreen }: { isFullScreen: boolean }): void {
    pendingUpdate = pendingUpdate
      .then(() =>
        ringingCall && AppState.currentState !== 'active'
          ? showRingNotification(ringingCall, isFullScreen)
          : cancelRingNotification(),
      )
      .catch(ignoreError);
  }

  // The task only keeps timers running. It never settles; StandbyTask.kt finishes it.
  AppRegistry.registerHeadlessTask('Standby', () => () => new Promise(() => {}));
  AppState.addEventListener('change', () => {
    if (ringingCall) {
      // A full-screen intent here would reopen the app that the user has just left.
      updateRingNotification({ isFullScreen: false });
    }
  });

  return {
    setStandby: text => standby.setStandby(text),
    setCall(call) {
      standby.setCall(call !== null, call?.phase === 'inProgress' ? call.body : null);
      ringingCall = call?.phase === 'ringing' ? call : null;
      updateRingNotification({ isFullScreen: true });
    },
    subscribeToActions: subscribeToRingActions,
  };
}
