import { MINUTE_MS } from '@menkou/contract';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useMenkouApp } from '../../providers/contexts';

/** Long enough to take a photo or change a system setting without being locked out. */
const LOCK_DELAY_MS = MINUTE_MS;

export function useBiometricLock() {
  const { store } = useMenkouApp().preferences;
  const [isLocked, setIsLocked] = useState(store.getState().isBiometricLockOn);

  useEffect(() => {
    let leftAtMs = Infinity;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        leftAtMs = Math.min(leftAtMs, Date.now());
      } else if (appState === 'active') {
        if (store.getState().isBiometricLockOn && Date.now() - leftAtMs >= LOCK_DELAY_MS) {
          setIsLocked(true);
        }
        leftAtMs = Infinity;
      }
    });
    return () => subscription.remove();
  }, [store]);

  return { isLocked, unlockApp: useCallback(() => setIsLocked(false), []) };
}
