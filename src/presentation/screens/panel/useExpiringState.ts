import { useEffect, useState } from 'react';

/** State that returns to null `timeoutMs` after it was last set, ready for the next visitor. */
export function useExpiringState<Value>(timeoutMs: number) {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const timer = value === null ? undefined : setTimeout(() => setValue(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [value, timeoutMs]);
  return [value, setValue] as const;
}
