import { ApiError, SECOND_MS } from '@menkou/contract';
import type { Clock } from './clock';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  return new ApiError('rateLimited', { retryAfterSeconds: Math.ceil(retryAfterMs / SECOND_MS) });
}

/** A fixed-window counter per key. It is synchronous and reads the injected clock. */
export function createRateLimiter(clock: Clock, { maxCount, windowMs }: RateLimit) {
  const countsByKey = new Map<string, number>();
  let windowEndMs = 0;

  /** Throws `rateLimited` once `key` has been used more than `maxCount` times in the window. */
  function consume(key: string): void {
    const nowMs = clock.now();
    if (nowMs >= windowEndMs) {
      countsByKey.clear();
      windowEndMs = nowMs + windowMs;
    }
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    if (count > maxCount) {
      throw createRateLimitError(windowEndMs - nowMs);
    }
  }

  return { consume };
}
