import { SECOND_MS } from '@menkou/contract';
import type { Clock } from '../clock';

/** Shorter than the app's request timeout, so the user sees the gateway's failure. */
export const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

/** Runs a gateway call and rejects if it has not settled within GATEWAY_TIMEOUT_MS. */
export async function callGateway<Result>(
  clock: Clock,
  call: () => Promise<Result>,
): Promise<Result> {
  let cancelTimer = () => {};
  const timeout = new Promise<never>((_resolve, reject) => {
    cancelTimer = clock.setTimer(GATEWAY_TIMEOUT_MS, () =>
      reject(new Error(`Gateway call timed out after ${GATEWAY_TIMEOUT_MS} ms`)),
    );
  });
  try {
    return await Promise.race([call(), timeout]);
  } finally {
    cancelTimer();
  }
}
