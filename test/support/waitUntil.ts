import { setImmediate } from 'node:timers/promises';

const TIMEOUT_SECONDS = 20;

/** Yields to the event loop until `condition` holds. Unaffected by Jest's fake timers. */
export async function waitUntil(condition: () => unknown) {
  const deadline = process.uptime() + TIMEOUT_SECONDS;
  while (!(await condition())) {
    if (process.uptime() > deadline) {
      throw new Error(`Condition not met within ${TIMEOUT_SECONDS} s: ${condition}`);
    }
    await setImmediate();
  }
}
