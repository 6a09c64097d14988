import { addDuration, formatDuration, parseDuration } from '@/domain/dates/duration';

it.each([
  ['2026-03-31', 'P9M', '2026-12-31'],
  ['2000-08-31', 'P6M', '2001-03-01'],
  ['2024-02-29', 'P1Y', '2025-03-01'],
  ['2024-02-29', 'P4Y', '2028-02-29'],
  ['2026-01-01', 'P6W-4D', '2026-02-08'],
  ['2026-08-31', 'P1M4W', '2026-10-29'],
  ['2026-01-15', 'P-2M', '2025-11-15'],
])('%s + %s is %s', (date, duration, expected) => {
  expect(addDuration(date, duration)).toBe(expected);
});

it.each(['P', '2M', 'P1.5M', 'PT24H', 'P2D1M'])('rejects the duration "%s"', (duration) => {
  expect(() => parseDuration(duration)).toThrow(duration);
});

it('formats a duration as it was parsed', () => {
  expect(formatDuration(parseDuration('P1Y6M-4D'))).toBe('P1Y6M-4D');
});

it('formats an empty duration as zero days', () => {
  expect(formatDuration({})).toBe('P0D');
});
