import { useRef } from 'react';
import type { RequestOptions } from '../../data/httpClient';
import { hasErrorCode } from '../../domain/errors';

// Keys need to be unique only per member, and Hermes has no Web Crypto.
const createKey = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/** Returns a function that sends a request with a key, which is kept while the outcome is unknown. */
export function useRetryKey() {
  const keyRef = useRef<string | null>(null);
  return async function sendWithRetryKey<Result>(
    send: (options: RequestOptions) => Promise<Result>,
  ): Promise<Result> {
    keyRef.current ??= createKey();
    try {
      const result = await send({ retryKey: keyRef.current });
      keyRef.current = null;
      return result;
    } catch (error) {
      if (hasErrorCode(error, 'alreadySaved')) {
        keyRef.current = null;
      }
      throw error;
    }
  };
}
