import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/dates/time_units';
import type { Formatter } from '@/i18n/formatter';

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
