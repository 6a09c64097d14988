import fc from 'fast-check';

import { getAge } from '@/domain/dates/age';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  isCalendarDate,
  toCalendarDate,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import { DAY_MS } from '@/domain/dates/time_units';

const dayNumbers = fc.integer({ min: -40_000, max: 70_000 });

describe('day numbers', () => {
  it('convert to the same date as Date does', () => {
    fc.assert(
      fc.property(dayNumbers, (dayNumber) => {
        const expected = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

        expect(toCalendarDate(dayNumber)).toBe(expected);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('survive a round trip on every day from 1896 to 2104', () => {
    const firstDay = toDayNumber('1896-01-01');
    const days = Array.from(
      { length: toDayNumber('2105-01-01') - firstDay },
      (_, index) => firstDay + index,
    );

    expect(days.filter((day) => toDayNumber(toCalendarDate(day)) !== day)).toEqual([]);
  });
});

it.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['2026-13-01', false],
  ['2026-04-31', false],
  ['2026-4-1', false],
  ['', false],
])('isCalendarDate("%s") is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-10', '2026-12-31')).toBe(-10);
});

it('finds the weekday of a date before 1970', () => {
  expect(getWeekday('1969-07-20')).toBe(0);
});

describe('getAge', () => {
  it('gives completed units', () => {
    expect(getAge('2025-03-15', '2026-03-14')).toEqual({
      years: 0,
      months: 11,
      weeks: 52,
      days: 364,
    });
  });

  it('completes a year on 1 March for a birth on 29 February', () => {
    const ages = ['2025-02-28', '2025-03-01'].map((date) => getAge('2024-02-29', date).years);

    expect(ages).toEqual([0, 1]);
  });
});
