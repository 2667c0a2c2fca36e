import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useMenkouApp } from '../providers/contexts';

/** Keeps the screen at full brightness while it is focused and the app is in front. */
export function useFullBrightness(): void {
  const { maximizeBrightness } = useMenkouApp().platform;
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsAppActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () => (isFocused && isAppActive ? maximizeBrightness?.() : undefined),
    [isFocused, isAppActive, maximizeBrightness],
  );
}
