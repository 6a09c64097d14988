import type { TFunction } from 'i18next';

import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { DoseWarning, ScheduleRow } from '@/domain/schedule/schedule_types';
import type { Formatter } from '@/i18n/formatter';

import type { BadgeProps } from '../components/badge';
import type { Tone } from '../theme/palette';

type DosePosition = Pick<ScheduleRow, 'doseNumber' | 'doseCount' | 'isBooster'> &
  Partial<Pick<ScheduleRow, 'isSeasonal' | 'isPregnancy'>>;

/** "Birth dose", "Dose 2" */
export function describeDoseNumber(t: TFunction, doseNumber: number): string {
  return doseNumber === 0 ? t('schedule.dose.birth') : t('schedule.dose.numbered', { doseNumber });
}

/** "Dose 2 of 3", "Booster" */
export function describeDosePosition(t: TFunction, position: DosePosition): string {
  const { doseNumber, doseCount } = position;
  if (position.isPregnancy) return t('schedule.dose.pregnancy');
  if (doseNumber === 0) return t('schedule.dose.birth');
  if (position.isSeasonal && doseNumber === 1) return t('schedule.dose.seasonal');
  if (position.isBooster) return t('schedule.dose.booster');
  if (doseCount === null) return t('schedule.dose.numbered', { doseNumber });
  if (doseCount === 1) return t('schedule.dose.single');
  return t('schedule.dose.ofCount', { doseNumber, doseCount });
}

export interface RowStatusDescription {
  tone: Tone;
  status: string;
  statusDetail?: string;
}

export function describeRowStatus(
  row: ScheduleRow,
  formatter: Formatter,
  today: CalendarDate,
): RowStatusDescription {
  const { t } = formatter;
  if (row.status === 'skipped') {
    const reason = row.items[0]?.skip?.reason;
    const statusDetail = reason && t(`schedule.skipReasons.${reason}`);
    return { tone: 'neutral', status: t('schedule.status.skipped'), statusDetail };
  }
  if (row.status !== 'completed') {
    return describeOpenStatus(row, formatter, today);
  }
  return {
    tone: 'completed',
    status: t(row.dateGiven ? 'schedule.status.given' : 'schedule.status.reported'),
    statusDetail: row.dateGiven
      ? formatter.formatNearDate(row.dateGiven, today)
      : t('schedule.status.dateUnknown'),
  };
}

function describeOpenStatus(
  row: ScheduleRow,
  formatter: Formatter,
  today: CalendarDate,
): RowStatusDescription {
  const { t } = formatter;
  const dueDate = formatter.formatNearDate(row.dueDate, today);
  if (row.askDoctorReason) {
    const statusDetail = row.status === 'upcoming' ? dueDate : undefined;
    return { tone: 'catchUp', status: t('schedule.status.askDoctor'), statusDetail };
  }
  if (row.isNoRecord) return { tone: 'neutral', status: t('schedule.status.noRecord') };
  if (row.status === 'upcoming') {
    const status = formatter.formatRelativeDate(row.dueDate, today);
    return { tone: 'upcoming', status, statusDetail: dueDate };
  }
  const start = row.dueDate === today ? dueDate : t('schedule.status.since', { date: dueDate });
  const statusDetail = describeDeadline(row, formatter, today) ?? start;
  return row.status === 'due'
    ? { tone: 'due', status: t('schedule.status.dueNow'), statusDetail }
    : { tone: 'overdue', status: formatter.formatLateness(row.dueDate, today), statusDetail };
}

const NEAR_DEADLINE_DAY_COUNT = 90;

/** "until 28 Feb", if the last day on which the dose may be given is near. */
function describeDeadline(
  row: ScheduleRow,
  formatter: Formatter,
  today: CalendarDate,
): string | null {
  if (!row.lastAllowedDate || row.lastAllowedDate > addDays(today, NEAR_DEADLINE_DAY_COUNT)) {
    return null;
  }
  const date = formatter.formatNearDate(row.lastAllowedDate, today);
  return formatter.t('schedule.status.until', { date });
}

export function describeCategory(t: TFunction, category: ScheduleRow['category']): BadgeProps {
  const label = t(`schedule.category.${category}`);
  switch (category) {
    case 'required':
      return { label, icon: 'scale-balance' };
    case 'travel':
      return { label, icon: 'airplane' };
    case 'catch_up':
      return { label, tone: 'catchUp' };
    case 'recommended':
      return { label };
  }
}

export function describeWarningBadge(t: TFunction, warning: DoseWarning): BadgeProps {
  const isEarly = 'minimumDayCount' in warning;
  const label = t(isEarly ? 'schedule.badge.givenEarly' : 'schedule.badge.notCounted');
  return { label, tone: 'due', icon: 'alert-outline' };
}

/** The badges that a row carries wherever it appears. */
export function listWarningBadges(t: TFunction, row: ScheduleRow): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (row.warning) {
    badges.push(describeWarningBadge(t, row.warning));
  }
  if (isOpenStatus(row.status) && row.repeatReason) {
    badges.push({ label: t('schedule.badge.repeat'), tone: 'due', icon: 'repeat' });
  }
  if (isOpenStatus(row.status) && row.severeReactionDoseId) {
    badges.push({ label: t('schedule.badge.severeReaction'), tone: 'overdue', icon: 'alert' });
  }
  return badges;
}

/** The mother's vaccination in pregnancy usually replaces a baby's RSV antibody. */
export function dependsOnMaternalVaccine(row: ScheduleRow): boolean {
  return row.vaccineId === 'generic_rsv_antibody' && isOpenStatus(row.status);
}

/** The badges of a row in its profile's schedule. A given dose's warning replaces its category. */
export function listRowBadges(t: TFunction, row: ScheduleRow): BadgeProps[] {
  const warningBadges = listWarningBadges(t, row);
  if (row.warning) return warningBadges;
  const categoryBadge = dependsOnMaternalVaccine(row)
    ? { label: t('schedule.badge.maternalVaccine') }
    : describeCategory(t, row.category);
  return [categoryBadge, ...warningBadges];
}
