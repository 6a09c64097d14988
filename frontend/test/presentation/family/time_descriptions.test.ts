import { Formatter } from '@/i18n/formatter';
import {
  describeDaysLeft,
  describeLastSync,
  describeTimeLeft,
} from '@/presentation/family/time_descriptions';

const formatter = new Formatter('en', 'GB');
const NOW = Date.parse('2027-01-11T12:00:00Z');

it.each([
  ['2027-01-13T11:59:58Z', '48 hours left'],
  ['2027-01-11T13:00:00Z', '1 hour left'],
  ['2027-01-11T12:12:00Z', '12 minutes left'],
  ['2027-01-11T12:00:05Z', '1 minute left'],
])('describes an invite that expires at %s as "%s"', (expiresAt, expected) => {
  expect(describeTimeLeft(formatter.t, expiresAt, NOW)).toBe(expected);
});

it('counts the last hours of a deleted profile as one day', () => {
  expect(describeDaysLeft(formatter.t, '2027-01-11T14:00:00Z', NOW)).toBe('1 day left');
});

it.each([
  ['2027-01-11T11:59:30Z', /^Synced just now$/],
  ['2027-01-11T11:55:00Z', /^Synced 5 minutes ago$/],
  ['2027-01-08T12:00:00Z', /^Last synced \d Jan 2027/],
])('describes a sync at %s', (syncedAt, expected) => {
  expect(describeLastSync(formatter, Date.parse(syncedAt), NOW)).toMatch(expected);
});
