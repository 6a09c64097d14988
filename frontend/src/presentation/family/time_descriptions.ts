import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/formatter';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** "48 hours left", and in the last hour "12 minutes left". `now` is in epoch milliseconds. */
export function describeTimeLeft(t: TFunction, expiresAt: string, now: number): string {
  const remainingMs = Date.parse(expiresAt) - now;
  return remainingMs < HOUR_MS
    ? t('family.invite.minutesLeft', { count: Math.ceil(remainingMs / MINUTE_MS) })
    : t('family.invite.hoursLeft', { count: Math.round(remainingMs / HOUR_MS) });
}

/** "30 days left". The last day counts as one. */
export function describeDaysLeft(t: TFunction, erasesAt: string, now: number): string {
  const dayCount = Math.round((Date.parse(erasesAt) - now) / DAY_MS);
  return t('family.deleted.daysLeft', { count: Math.max(dayCount, 1) });
}

/** "Synced just now", "Synced 5 minutes ago", and after an hour the date and time. */
export function describeLastSync(formatter: Formatter, syncedAt: number, now: number): string {
  const { t } = formatter;
  const elapsedMs = now - syncedAt;
  if (elapsedMs < MINUTE_MS) return t('family.sync.justNow');
  return elapsedMs < HOUR_MS
    ? t('family.sync.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) })
    : t('family.sync.lastSynced', { time: formatter.formatInstant(syncedAt) });
}
