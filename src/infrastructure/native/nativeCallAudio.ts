import InCallManager from 'react-native-incall-manager';
import type { CallAudio, CallAudioMode } from '../../domain/webRtc';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
const RING_UNTIL_STOPPED = -1;

export function createNativeCallAudio(): CallAudio {
  let currentMode: CallAudioMode = 'idle';
  return {
    setMode(mode) {
      if (currentMode === 'ringtone') {
        InCallManager.stopRingtone();
      } else if (currentMode === 'ringback' && mode === 'talking') {
        InCallManager.stopRingback();
      } else if (currentMode !== 'idle') {
        InCallManager.stop();
      }
      if (mode === 'ringtone') {
        InCallManager.startRingtone(
          '_DEFAULT_',
          VIBRATION_PATTERN_MS,
          'default',
          RING_UNTIL_STOPPED,
        );
      } else if (mode !== 'idle') {
        InCallManager.start({ media: 'audio', ringback: mode === 'ringback' ? '_DTMF_' : '' });
      }
      currentMode = mode;
    },
    setSpeakerOn: isOn => InCallManager.setForceSpeakerphoneOn(isOn),
  };
}
