import { Today } from '@/store/today';
import { createFakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function watchToday(now: string, timeZone: string) {
  const adapters = createFakeServiceAdapters({ now });
  adapters.clock.setTimeZone(timeZone);
  const today = new Today(adapters);
  today.startWatching();
  return { ...adapters, store: today.store };
}

it('rolls over at local midnight', () => {
  const { clock, store } = watchToday('2027-06-27T21:59:30Z', 'Europe/Berlin');
  expect(store.getState().today).toBe('2027-06-27');

  clock.advanceBy(30_000);
  jest.advanceTimersByTime(30_000);

  expect(store.getState().today).toBe('2027-06-28');
});

it('follows a new time zone on foreground', () => {
  const { appLifecycle, clock, store } = watchToday('2027-06-14T20:00:00Z', 'America/Los_Angeles');

  clock.setTimeZone('Pacific/Auckland');
  appLifecycle.setForeground(true);

  expect(store.getState()).toEqual({ today: '2027-06-15', timeZone: 'Pacific/Auckland' });
});

it('notifies nobody within a day', () => {
  const { clock, store } = watchToday('2027-06-14T08:00:00Z', 'UTC');
  const listener = jest.fn();
  store.subscribe(listener);

  clock.advanceBy(3_600_000);
  jest.advanceTimersByTime(3_600_000);

  expect(listener).not.toHaveBeenCalled();
});
