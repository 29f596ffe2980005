import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useRef } from 'react';

import { MS_PER_MINUTE } from '../../domain/time';
import { useServices } from '../../state/hooks';

const KEEP_AWAKE_DURATION_MS = 3 * MS_PER_MINUTE;

/**
 * Keeps the screen on while it is focused, until some minutes after the last touch or foreground.
 * Returns the touch handler.
 */
export function useKeepAwake(): () => void {
  const { keepAwake, clock, system } = useServices();
  const tag = useId();
  const timerIdRef = useRef<unknown>(undefined);

  const restartTimer = useCallback(() => {
    clock.clearTimeout(timerIdRef.current);
    timerIdRef.current = clock.setTimeout(() => keepAwake.deactivate(tag), KEEP_AWAKE_DURATION_MS);
    keepAwake.activate(tag);
  }, [clock, keepAwake, tag]);

  useFocusEffect(
    useCallback(() => {
      restartTimer();
      const unsubscribe = system.subscribeToForeground(restartTimer);
      return () => {
        unsubscribe();
        clock.clearTimeout(timerIdRef.current);
        keepAwake.deactivate(tag);
      };
    }, [clock, keepAwake, restartTimer, system, tag]),
  );
  return restartTimer;
}
