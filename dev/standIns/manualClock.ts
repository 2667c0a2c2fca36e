import type { Clock } from '../../server/src/clock';

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** A clock that moves only when told to. */
export function createManualClock(startMs = Date.now()) {
  const timers = new Set<Timer>();
  let nowMs = startMs;

  const findDueTimer = () =>
    [...timers].filter(timer => timer.dueAtMs <= nowMs).sort((a, b) => a.dueAtMs - b.dueAtMs)[0];

  /** Jumps forward, then runs the timers that are due, earliest first. */
  function advanceBy(durationMs: number): void {
    nowMs += durationMs;
    for (let timer = findDueTimer(); timer; timer = findDueTimer()) {
      timers.delete(timer);
      timer.callback();
    }
  }

  const clock: Clock = {
    now: () => nowMs,
    setTimer(delayMs, callback) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  return {
    ...clock,
    advanceBy,
    advanceTo: (instant: string) => advanceBy(Date.parse(instant) - nowMs),
    countTimers: () => timers.size,
  };
}
