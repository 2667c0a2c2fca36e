import type { Coordinates } from '@menkou/contract';
import { useCallback, useEffect, useState } from 'react';
import { useMenkouApp } from '../../providers/contexts';

/** Reads the position if that is already allowed. Only `requestPosition` shows the system's prompt. */
export function useDevicePosition() {
  const { location } = useMenkouApp().platform;
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [hasRequestFailed, setHasRequestFailed] = useState(false);

  const readPosition = useCallback(
    (mayPrompt: boolean) =>
      location.getPosition(mayPrompt).then(
        ({ coords }) => setPosition({ lat: coords.latitude, lng: coords.longitude }),
        () => setHasRequestFailed(mayPrompt),
      ),
    [location],
  );

  useEffect(() => {
    readPosition(false);
  }, [readPosition]);

  return { position, hasRequestFailed, requestPosition: () => readPosition(true) };
}
