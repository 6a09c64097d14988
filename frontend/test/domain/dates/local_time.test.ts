import { toLocalDate, toLocalInstant } from '@/domain/dates/local_time';

it.each([
  ['2027-06-27T21:59:59Z', '2027-06-27'],
  ['2027-06-27T22:00:00Z', '2027-06-28'],
])('at %s the date in Berlin is %s', (instant, expected) => {
  expect(toLocalDate(new Date(instant), 'Europe/Berlin')).toBe(expected);
});

it.each([
  ['Asia/Kolkata', '2027-01-10', '2027-01-10T03:30:00.000Z'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T16:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T21:00:00.000Z'],
])('finds 09:00 in %s on %s', (timeZone, date, expected) => {
  expect(new Date(toLocalInstant(date, 9, 0, timeZone)).toISOString()).toBe(expected);
});
