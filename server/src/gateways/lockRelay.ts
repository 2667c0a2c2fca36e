import { SECOND_MS, type Relay } from '@menkou/contract';
import { DigestClient } from 'digest-fetch';
import type { Clock } from '../clock';

export const RELAY_TIMEOUT_MS = 4 * SECOND_MS;

export interface LockRelay {
  /** Sends the request once. Resolves only when the relay replies with a 2xx status. */
  pulse(relay: Relay): Promise<void>;
}

function sendRequest(relay: Relay, signal: AbortSignal): Promise<Response> {
  const { method, url, authentication, username, password } = relay;
  const body = method === 'GET' ? undefined : relay.body;
  const contentType = body?.startsWith('{')
    ? 'application/json'
    : 'application/x-www-form-urlencoded';
  const options: RequestInit = {
    method,
    body,
    signal,
    headers: body ? { 'Content-Type': contentType } : {},
    redirect: 'manual',
  };
  if (authentication === 'none') {
    return fetch(url, options);
  }
  const client = new DigestClient(username, password, {
    basic: authentication === 'basic',
    algorithm: authentication === 'digestSha256' ? 'SHA-256' : 'MD5',
  });
  return client.fetch(url, options);
}

export function createHttpLockRelay(clock: Clock): LockRelay {
  return {
    async pulse(relay) {
      const controller = new AbortController();
      const cancelTimer = clock.setTimer(RELAY_TIMEOUT_MS, () => controller.abort());
      try {
        const response = await sendRequest(relay, controller.signal);
        if (!response.ok) {
          throw new Error(`Relay replied with HTTP status ${response.status}`);
        }
      } finally {
        cancelTimer();
        // The response body is never read; aborting releases its connection.
        controller.abort();
      }
    },
  };
}
