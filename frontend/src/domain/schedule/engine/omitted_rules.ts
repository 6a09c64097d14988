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
import { PROJECTED_DOSE_ID } from './series_progress';

type Step = NonNullable<ConditionalSkip['context']>;
type DiseaseCountCondition = Extract<SkipCondition, { type: 'disease_count' }>;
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
  // Most conditions count one season's doses, and most doses precede that season.
  if (fromDay > Math.max(day, history.at(-1)?.dose.day ?? day)) return 0;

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
    (dose) => dose.day <= day && !dose.diseaseIds.includes(track.diseaseId) && isMatch(dose),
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

/** Counts the days, up to `lastDay`, with a logged dose or one that is projected in this track. */
function countDiseaseDoses(
  { track, history }: SeriesProgress,
  condition: DiseaseCountCondition,
  lastDay: DayNumber,
): number {
  const days = new Set<DayNumber>();
  const addDose = (dose: HistoryDose): void => {
    const isCounted = !dose.isDoseZero && isDoseOfSeries(condition, dose);
    if (isCounted && dose.day <= lastDay) days.add(dose.day);
  };
  track.doses.forEach(addDose);
  for (const { dose } of history) {
    if (dose.id === PROJECTED_DOSE_ID) addDose(dose);
  }
  return days.size + (condition.includesReported ? countReportedDoses(track) : 0);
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
    case 'disease_count':
      return countDiseaseDoses(progress, condition, day) >= condition.min;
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
  if (!rule?.skipFromAge && !rule?.isBooster) return Infinity;
  const nextRule = progress.series.rules[ruleIndex + 1];
  const isReplaceable = rule.isBooster && !rule.isPrimaryBooster && nextRule?.isBooster;
  const nextBoosterAge = isReplaceable ? nextRule.recommendedAge : undefined;
  const skipFromAge = rule.skipFromAge ?? nextBoosterAge;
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
