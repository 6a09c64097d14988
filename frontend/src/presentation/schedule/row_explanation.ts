import type { TFunction } from 'i18next';

import { estimateDayCount } from '@/domain/dates/duration';
import type { Source } from '@/domain/schedule/rule_model';
import type { DoseProblem, DoseWarning, DueReason } from '@/domain/schedule/schedule_types';
import type { Formatter } from '@/i18n/formatter';
import { joinDetails } from '@/i18n/text_lists';

export function describeDueReason(formatter: Formatter, reason: DueReason): string {
  const { t } = formatter;
  if (!('duration' in reason)) return t(`schedule.dueReason.${reason.code}`);
  const isImmediate = estimateDayCount(reason.duration) <= 0;
  if (isImmediate && reason.code === 'age') return t('schedule.dueReason.birth');
  if (isImmediate && reason.code === 'pregnancy') return t('schedule.dueReason.earlyPregnancy');
  const duration = formatter.formatDuration(reason.duration);
  return t(`schedule.dueReason.${reason.code}`, { duration });
}

export function describeDoseProblem(t: TFunction, problem: DoseProblem): string {
  if (!('dayCount' in problem)) return t(`schedule.problem.${problem.code}`);
  return t(`schedule.problem.${problem.code}`, {
    actual: t('time.span.days', { count: problem.dayCount }),
    minimum: t('time.span.days', { count: problem.minimumDayCount }),
  });
}

/** The problem of a given dose, followed by its effect on the schedule. */
export function describeDoseWarning(t: TFunction, warning: DoseWarning): string {
  const uncountedOutcome = warning.needsRepeat ? 'needsRepeat' : 'notCounted';
  const outcome = warning.isCounted ? 'counted' : uncountedOutcome;
  return `${describeDoseProblem(t, warning)} ${t(`schedule.outcome.${outcome}`)}`;
}

export function formatSourceDate(formatter: Formatter, { date }: Source): string {
  const [year, month] = date.split('-');
  return month ? formatter.formatDate(`${year}-${month}-01`, 'month') : date;
}

/** The sources whose names are descriptions. Other names are titles, which are not translated. */
const DESCRIBED_SOURCE_IDS = ['who', 'who_rules', 'model'] as const;

export function getSourceName(t: TFunction, source: Source): string {
  const id = DESCRIBED_SOURCE_IDS.find((describedId) => describedId === source.id);
  return id ? t(`schedule.source.names.${id}`) : source.name;
}

/** "WSAVA vaccination guidelines · 2024" */
export function formatSource(formatter: Formatter, source: Source): string {
  return joinDetails([getSourceName(formatter.t, source), formatSourceDate(formatter, source)]);
}
