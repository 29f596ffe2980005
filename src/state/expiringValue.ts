import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../services';

/** An in-memory value that returns to its initial value `lifetimeMs` after it was last set. */
export interface ExpiringValue<Value> {
  store: StoreApi<Value>;
  setValue(value: Value): void;
  resetValue(): void;
  /** Timers do not run while the app is suspended, so the owner calls this on each foreground. */
  resetIfExpired(): void;
}

export function createExpiringValue<Value>(
  initialValue: Value,
  lifetimeMs: number,
  clock: Clock,
): ExpiringValue<Value> {
  const store = createStore<Value>(() => initialValue);
  let timerId: unknown;
  let expiryTimeMs = Infinity;

  function resetValue(): void {
    clock.clearTimeout(timerId);
    expiryTimeMs = Infinity;
    store.setState(initialValue, true);
  }

  return {
    store,
    resetValue,
    setValue(value) {
      clock.clearTimeout(timerId);
      timerId = clock.setTimeout(resetValue, lifetimeMs);
      expiryTimeMs = clock.now() + lifetimeMs;
      store.setState(value, true);
    },
    resetIfExpired() {
      if (clock.now() >= expiryTimeMs) resetValue();
    },
  };
}
