import { Formatter } from '@/i18n/formatter';

const TODAY = '2027-01-11';
const formatter = new Formatter('en', 'GB');

it.each([
  ['GB', '2 Dec 2026'],
  ['US', 'Dec 2, 2026'],
])('writes a date in the order of region %s', (regionCode, expectedText) => {
  expect(new Formatter('en', regionCode).formatDate('2026-12-02')).toBe(expectedText);
});

it('writes Gregorian dates in a region with another default calendar', () => {
  expect(new Formatter('ar', 'SA').formatDate('2026-12-02')).toContain('2026');
});

it.each([
  ['2027-01-14', '14 Jan'],
  ['2027-12-14', '14 Dec 2027'],
])('writes the year of %s only if it is far from today', (date, expectedText) => {
  expect(formatter.formatNearDate(date, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-11', 'Newborn'],
  ['2027-01-10', '1 day'],
  ['2026-11-16', '8 weeks'],
  ['2026-09-11', '4 months'],
  ['1992-06-14', '34 years'],
])('writes the age of someone born on %s', (birthDate, expectedText) => {
  expect(formatter.formatAge(birthDate, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-14', 'In 3 days'],
  ['2027-09-14', 'In 8 months'],
  ['2026-12-07', '5 weeks ago'],
])('writes %s relative to today', (date, expectedText) => {
  expect(formatter.formatRelativeDate(date, TODAY)).toBe(expectedText);
});

it('writes each component of a duration', () => {
  expect(formatter.formatDuration('P1Y6M')).toBe('1 year 6 months');
});
