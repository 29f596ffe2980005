import type { Clock } from '../../src/services';

export const START_TIME_MS = new Date(2026, 10, 9, 6, 42).getTime();

export interface FakeClock extends Clock {
  /** Moves the time forward and runs each timer that falls due. */
  advanceTime(durationMs: number): void;
  /** Moves the time without running timers, as a suspended app or a changed clock does. */
  shiftTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let nowMs = START_TIME_MS;
  const timers = new Set<{ dueMs: number; callback: () => void }>();

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timerId) => void timers.delete(timerId as never),
    shiftTime(durationMs) {
      nowMs += durationMs;
    },
    advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      for (;;) {
        const [timer] = [...timers].sort((first, second) => first.dueMs - second.dueMs);
        if (!timer || timer.dueMs > endMs) break;
        timers.delete(timer);
        nowMs = Math.max(nowMs, timer.dueMs);
        timer.callback();
      }
      nowMs = endMs;
    },
  };
}
