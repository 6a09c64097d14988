import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '@/adapters/adapters_context';
import { toLocalTime } from '@/domain/dates/local_time';
import { MINUTE_MS } from '@/domain/dates/time_units';

/** The device's wall-clock time as `HH:mm`, read every minute and on foreground. */
export function useLocalTime(): string {
  const { appLifecycle, clock } = useAdapters();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, MINUTE_MS);
      const unsubscribe = appLifecycle.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => toLocalTime(clock.now(), clock.getTimeZone()));
}
