import type { TFunction } from 'i18next';

import type { Schedule } from '@/domain/schedule/schedule_types';

import type { BadgeProps } from '../components/badge';
import { getGroupKey } from '../schedule/row_groups';

/** The badges of everything that still needs action. */
function listOpenBadges(t: TFunction, { counts, rows }: Schedule): BadgeProps[] {
  const groupKeys = rows.map(getGroupKey);
  const noRecordCount = groupKeys.filter((key) => key === 'noRecord').length;
  const openCounts = [
    { key: 'overdue', number: counts.overdue - noRecordCount, tone: 'overdue' },
    { key: 'due', number: counts.dueSoon, tone: 'due' },
    { key: 'noRecord', number: noRecordCount, tone: 'neutral' },
  ] as const;
  const badges: BadgeProps[] = openCounts
    .filter(({ number }) => number > 0)
    .map(({ key, number, tone }) => ({ label: t(`home.counts.${key}`, { number }), tone }));
  if (groupKeys.includes('askDoctor')) {
    badges.push({ label: t('schedule.status.askDoctor'), tone: 'catchUp' });
  }
  return badges;
}

/** "1 overdue", "2 due", "5 complete": the summary of `schedule` on its profile's card. */
export function listStatusBadges(t: TFunction, schedule: Schedule): BadgeProps[] {
  const { counts, rows } = schedule;
  const badges = listOpenBadges(t, schedule);
  if (badges.length === 0 && rows.length > 0) {
    badges.push({ label: t('home.counts.upToDate'), tone: 'completed', icon: 'check' });
  }
  if (counts.completed > 0) {
    const label = t('home.counts.complete', { number: counts.completed });
    badges.push({ label, tone: 'completed' });
  }
  return badges;
}
