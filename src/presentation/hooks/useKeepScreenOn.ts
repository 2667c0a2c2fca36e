import { useEffect } from 'react';
import { useMenkouApp } from '../providers/contexts';

export function useKeepScreenOn(): void {
  const { platform } = useMenkouApp();
  useEffect(() => platform.keepScreenOn(), [platform]);
}
