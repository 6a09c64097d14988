import type { AppLifecycle } from '@/adapters/app_lifecycle';
import type { BackgroundRefresh } from '@/adapters/background_refresh';
import type { Clock } from '@/adapters/clock';
import type { Direction, LayoutDirection } from '@/adapters/layout_direction';
import type { Localization } from '@/adapters/localization';
import type { Network } from '@/adapters/network';

import { createEmitter } from './emitter';

interface FakeClock extends Clock {
  /** `time` is an ISO 8601 instant or epoch milliseconds. */
  setTime(time: string | number): void;
  advanceBy(milliseconds: number): void;
  setTimeZone(timeZone: string): void;
}

export interface FakeNetwork extends Network {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

interface FakeLocalization extends Localization {
  languageTags: string[];
  regionCode: string | null;
}

interface FakeBackgroundRefresh extends BackgroundRefresh {
  isRegistered: boolean;
  /** Runs the defined task, as the system would, if it is registered. */
  runTask(): Promise<void>;
}

/** The clock stands still until a test moves it. */
export function createFakeClock(initialTime: string): FakeClock {
  let currentTime = Date.parse(initialTime);
  let currentTimeZone = 'UTC';
  return {
    now: () => currentTime,
    getTimeZone: () => currentTimeZone,
    setTime(time) {
      currentTime = new Date(time).getTime();
    },
    advanceBy(milliseconds) {
      currentTime += milliseconds;
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    subscribe: changes.subscribe,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isCurrentlyForeground = true;
  return {
    isForeground: () => isCurrentlyForeground,
    subscribe: changes.subscribe,
    setForeground(isForeground) {
      isCurrentlyForeground = isForeground;
      changes.emit(isForeground);
    },
  };
}

export function createFakeLocalization(): FakeLocalization {
  const localization: FakeLocalization = {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    getLanguageTags: () => localization.languageTags,
    getRegionCode: () => localization.regionCode,
    getFirstWeekday: () => 1,
  };
  return localization;
}

export function createFakeLayoutDirection(): LayoutDirection {
  let currentDirection: Direction = 'ltr';
  return {
    getDirection: () => currentDirection,
    async applyDirection(direction) {
      currentDirection = direction;
    },
  };
}

export function createFakeBackgroundRefresh(): FakeBackgroundRefresh {
  let definedTask: (() => Promise<void>) | undefined;
  const backgroundRefresh: FakeBackgroundRefresh = {
    isRegistered: false,
    defineTask(task) {
      definedTask = task;
    },
    async register() {
      backgroundRefresh.isRegistered = true;
    },
    async unregister() {
      backgroundRefresh.isRegistered = false;
    },
    async runTask() {
      if (backgroundRefresh.isRegistered) {
        await definedTask?.();
      }
    },
  };
  return backgroundRefresh;
}
