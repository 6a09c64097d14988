import { useEffect, useReducer } from 'react';

import { useAdapters } from '@/adapters/adapters_context';
import { MINUTE_MS } from '@/domain/dates/time_units';

/** Returns the time of `clock` in epoch milliseconds. Re-renders every minute and on foreground. */
export function useCurrentTime(clock: { now(): number }): number {
  const { appLifecycle } = useAdapters();
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(incrementTickCount, MINUTE_MS);
    const unsubscribe = appLifecycle.subscribe(() => incrementTickCount());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle]);
  return clock.now();
}
