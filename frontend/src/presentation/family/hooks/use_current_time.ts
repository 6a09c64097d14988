import { useEffect, useReducer } from 'react';

import { MINUTE_MS } from '@/domain/dates/time_units';

/** Returns the time of `clock` in epoch milliseconds, and re-renders once a minute. */
export function useCurrentTime(clock: { now(): number }): number {
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(incrementTickCount, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.now();
}
