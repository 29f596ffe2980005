import type { Clock } from '../services';

export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` if `promise` has not settled after `timeoutMs` on `clock`. */
export function runWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: Clock,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timerId = clock.setTimeout(
      () => reject(new TimeoutError(`No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clock.clearTimeout(timerId));
  });
}
