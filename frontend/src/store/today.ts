import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceAdapters } from '@/adapters/adapters';
import type { Unsubscribe } from '@/adapters/subscription';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { toLocalDate } from '@/domain/dates/local_time';
import { MINUTE_MS } from '@/domain/dates/time_units';

export interface TodayState {
  today: CalendarDate;
  timeZone: string;
}

/** The device's local date. */
export class Today {
  readonly store: StoreApi<TodayState>;

  constructor(private readonly adapters: Pick<ServiceAdapters, 'appLifecycle' | 'clock'>) {
    this.store = createStore(() => this.readClock());
  }

  refresh(): void {
    const state = this.readClock();
    if (!shallow(state, this.store.getState())) {
      this.store.setState(state);
    }
  }

  /**
   * Refreshes on foreground and on every full minute. A single timer for midnight would miss a
   * change of the clock or the time zone.
   */
  startWatching(): Unsubscribe {
    const { appLifecycle, clock } = this.adapters;
    let timer: ReturnType<typeof setTimeout>;
    const refreshEveryMinute = (): void => {
      this.refresh();
      timer = setTimeout(refreshEveryMinute, MINUTE_MS - (clock.now() % MINUTE_MS));
    };
    refreshEveryMinute();
    const unsubscribe = appLifecycle.subscribe(() => this.refresh());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  private readClock(): TodayState {
    const { clock } = this.adapters;
    const timeZone = clock.getTimeZone();
    return { today: toLocalDate(clock.now(), timeZone), timeZone };
  }
}
