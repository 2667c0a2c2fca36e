import { RING_TIMEOUT_MS, SECOND_MS } from '@menkou/contract';
import { Platform as OperatingSystem } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio, CallAudioMode } from '../../domain/webRtc';
import { applyKeepScreenOn } from './nativeKeepScreenOn';

/** One second on, one off. InCallManager plays a pattern only once, so it spans the whole ring. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RING_TIMEOUT_MS / SECOND_MS).fill(SECOND_MS)];
const RING_UNTIL_STOPPED = -1;

function startMode(mode: CallAudioMode): void {
  if (mode === 'ringtone') {
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_UNTIL_STOPPED);
  } else if (mode !== 'idle') {
    InCallManager.start({ media: 'audio', ringback: mode === 'ringback' ? '_DTMF_' : '' });
  }
}

function stopMode(mode: CallAudioMode): void {
  if (mode === 'ringtone') {
    InCallManager.stopRingtone();
  } else if (mode !== 'idle') {
    InCallManager.stop();
    // stop() also turns keep-screen-on off, which the desk and the panel still need.
    applyKeepScreenOn();
  }
}

function setSpeakerOn(isOn: boolean): void {
  // @ts-expect-error The types omit null, which restores automatic routing. False forces the earpiece.
  InCallManager.setForceSpeakerphoneOn(isOn ? true : null);
  // On Android the library itself ignores the proximity sensor unless the route is the earpiece.
  if (OperatingSystem.OS === 'android') {
    return;
  }
  if (isOn) {
    InCallManager.stopProximitySensor();
  } else {
    InCallManager.startProximitySensor();
  }
}

export function createNativeCallAudio(): CallAudio {
  let currentMode: CallAudioMode = 'idle';
  return {
    setMode(mode) {
      if (currentMode === 'ringback' && mode === 'talking') {
        InCallManager.stopRingback();
      } else {
        stopMode(currentMode);
        startMode(mode);
      }
      currentMode = mode;
    },
    setSpeakerOn,
  };
}
