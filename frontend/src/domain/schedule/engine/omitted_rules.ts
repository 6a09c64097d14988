import { type CalendarDate, type DayNumber, toDayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, addMonthsToDay } from '@/domain/dates/duration';

import type { ConditionalSkip, ScheduleRule, SkipCondition } from '../rule_model';
import type { HistoryDose, SeriesProgress, Track } from './engine_types';
import {
  addOptionalDuration,
  findPreviousDose,
  hasCvxCode,
  isDoseOfSeries,
  isEffective,
  isWithinAges,
} from './rule_limits';
import { getSeasonCountingDay } from './seasons';

type Step = NonNullable<ConditionalSkip['context']>;
type CountCondition = Extract<SkipCondition, { type: 'count' }>;

/** Moves a date that was written for the series' first season to the season under assessment. */
function toSeasonDay({ track, series }: SeriesProgress, date: CalendarDate): DayNumber {
  const firstYear = series.season?.firstYear;
  const yearCount = firstYear && track.seasonYear ? track.seasonYear - firstYear : 0;
  return addMonthsToDay(toDayNumber(date), yearCount * 12);
}

function countDoses(progress: SeriesProgress, condition: CountCondition, day: DayNumber): number {
  const { track, history } = progress;
  const { cvxCodes, includesInvalid, fromDate, untilDate } = condition;
  const fromDay = Math.max(
    addOptionalDuration(track.originDay, condition.fromAge, -Infinity),
    fromDate ? toSeasonDay(progress, fromDate) : -Infinity,
  );
  const untilDay = Math.min(
    addOptionalDuration(track.originDay, condition.untilAge, Infinity),
    untilDate ? toSeasonDay(progress, untilDate) : Infinity,
  );
  const isMatch = (dose: HistoryDose): boolean =>
    dose.day >= fromDay && dose.day < untilDay && (!cvxCodes || hasCvxCode(dose, cvxCodes));

  const ownDoses = history.filter(
    ({ dose, outcome }) => (includesInvalid || outcome === 'valid') && isMatch(dose),
  );
  if (!includesInvalid || !cvxCodes) return ownDoses.length;
  // A list can name vaccines against other diseases, such as Td in the pertussis series.
  const otherDoses = track.subject.doses.filter(
    (dose) => dose.day <= day && isMatch(dose) && !dose.diseaseIds.includes(track.diseaseId),
  );
  return ownDoses.length + otherDoses.length;
}

/** Counts the other tracks' reported doses. The same dose number in two of them is one visit. */
function countReportedDoses(track: Track): number {
  const reported = track.skips.filter(
    ({ reason, doseNumber, occurrence }) =>
      reason === 'given_date_unknown' && doseNumber > 0 && occurrence !== track.occurrence,
  );
  return new Set(reported.map(({ doseNumber }) => doseNumber)).size;
}

function isConditionMet(
  progress: SeriesProgress,
  condition: SkipCondition,
  day: DayNumber,
): boolean {
  switch (condition.type) {
    case 'age':
      return isWithinAges(day, progress.track.originDay, condition.fromAge, condition.untilAge);
    case 'interval': {
      const previous = findPreviousDose(progress);
      return !!previous && day >= addDurationToDay(previous.dose.day, condition.minInterval);
    }
    case 'disease_count': {
      const doses = progress.track.doses.filter(
        (dose) => dose.day <= day && isDoseOfSeries(condition, dose),
      );
      const reportedCount = condition.includesReported ? countReportedDoses(progress.track) : 0;
      return new Set(doses.map((dose) => dose.day)).size + reportedCount >= condition.min;
    }
    case 'count': {
      const doseCount = countDoses(progress, condition, day);
      return doseCount >= (condition.min ?? 0) && doseCount <= (condition.max ?? Infinity);
    }
  }
}

function hasDoseThisSeason({ track, series, history }: SeriesProgress): boolean {
  if (!series.season || track.seasonYear === null) return false;
  const countingDay = getSeasonCountingDay(series.season, track.seasonYear);
  return history.some(({ dose, outcome }) => outcome === 'valid' && dose.day >= countingDay);
}

/** The day of the rule's `skipFromAge`, or on which a later booster replaces this one. */
export function getOutgrownDay(progress: SeriesProgress, ruleIndex: number): DayNumber {
  const rule = progress.series.rules[ruleIndex];
  const nextRule = progress.series.rules[ruleIndex + 1];
  const nextBoosterAge =
    rule?.isBooster && nextRule?.isBooster ? nextRule.recommendedAge : undefined;
  const skipFromAge = rule?.skipFromAge ?? nextBoosterAge;
  return addOptionalDuration(progress.track.originDay, skipFromAge, Infinity);
}

export function isRuleOutgrown(
  progress: SeriesProgress,
  ruleIndex: number,
  day: DayNumber,
): boolean {
  return day >= getOutgrownDay(progress, ruleIndex);
}

export function hasConditionalSkip(
  progress: SeriesProgress,
  rule: ScheduleRule,
  step: Step,
  day: DayNumber,
): boolean {
  if (rule.repeatsEachSeason && step === 'forecast' && hasDoseThisSeason(progress)) return true;
  return !!rule.conditionalSkips?.some(
    (skip) =>
      (skip.context ?? step) === step &&
      isEffective(skip, day) &&
      skip.conditions.every((condition) => isConditionMet(progress, condition, day)),
  );
}
