import { type DayNumber, toDayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, type Duration } from '@/domain/dates/duration';

import type { AgeLimits, EffectivePeriod, Interval, ScheduleRule } from '../rule_model';
import type { EvaluatedDose, HistoryDose, SeriesProgress, TrackSeries } from './engine_types';

export const GRACE_PERIOD_DAYS = 4;
/** The doses of a primary series against diphtheria, tetanus or polio. */
export const PRIMARY_DOSE_COUNT = 3;

/** Returns `fallbackDay` if `duration` is absent. */
export function addOptionalDuration(
  day: DayNumber,
  duration: Duration | undefined,
  fallbackDay: DayNumber,
): DayNumber {
  return duration === undefined ? fallbackDay : addDurationToDay(day, duration);
}

/** `fromAge` is inclusive and `untilAge` exclusive. */
export function isWithinAges(
  day: DayNumber,
  originDay: DayNumber,
  fromAge: Duration | undefined,
  untilAge: Duration | undefined,
): boolean {
  return (
    day >= addOptionalDuration(originDay, fromAge, -Infinity) &&
    day < addOptionalDuration(originDay, untilAge, Infinity)
  );
}

export function isEffective(period: EffectivePeriod, day: DayNumber): boolean {
  return (
    (period.effectiveFrom === undefined || day >= toDayNumber(period.effectiveFrom)) &&
    (period.effectiveUntil === undefined || day <= toDayNumber(period.effectiveUntil))
  );
}

export function getAgeLimits(rule: ScheduleRule, day: DayNumber): AgeLimits {
  return rule.formerAges?.find((ages) => isEffective(ages, day)) ?? rule;
}

/** The rule's own interval from the previous dose, and the others in force on `day`. */
export function listIntervals(rule: ScheduleRule, day: DayNumber): Interval[] {
  return rule.intervals
    ? [rule, ...rule.intervals.filter((interval) => isEffective(interval, day))]
    : [rule];
}

export function getEndDay({ track, series }: SeriesProgress, ages: AgeLimits): DayNumber {
  return addOptionalDuration(track.originDay, ages.maxAge ?? series.maxAge, Infinity);
}

export function hasCvxCode(dose: HistoryDose, cvxCodes: readonly string[]): boolean {
  return dose.cvxCodes.some((code) => cvxCodes.includes(code));
}

export function isDoseOfSeries(
  { excludedValences }: Pick<TrackSeries, 'excludedValences'>,
  { valences }: Pick<HistoryDose, 'valences'>,
): boolean {
  return !excludedValences?.some((valence) => valences.includes(valence));
}

export function findPreviousDose(progress: SeriesProgress): EvaluatedDose | undefined {
  return progress.history.findLast((evaluated) => evaluated.startsInterval);
}

/** Finds the dose, given up to `lastDay`, from which `interval` counts. */
export function findIntervalStart(
  progress: SeriesProgress,
  interval: Interval,
  lastDay: DayNumber,
): HistoryDose | undefined {
  const { fromRule, fromCvxCodes } = interval;
  if (fromCvxCodes) {
    return progress.track.subject.doses.findLast(
      (dose) => dose.day <= lastDay && hasCvxCode(dose, fromCvxCodes),
    );
  }
  if (fromRule !== undefined) {
    return progress.history.find(
      ({ outcome, ruleIndex }) => outcome === 'valid' && ruleIndex === fromRule - 1,
    )?.dose;
  }
  return findPreviousDose(progress)?.dose;
}

/** True if the rule has no last occurrence that is known in advance. */
export function isRecurringRule(rule: ScheduleRule): boolean {
  return Boolean(rule.boosterInterval ?? rule.repeatsEachSeason ?? rule.isRecurring);
}

export function isBoosterRule(rule: ScheduleRule): boolean {
  return Boolean(rule.isBooster ?? rule.boosterInterval);
}

/** True for a dose at birth that the series continues without. */
export function isBirthDoseRule(rule: ScheduleRule): boolean {
  return rule.isDoseZero ?? (rule.recommendedAge === 'P0D' && rule.skipFromAge !== undefined);
}

/** The day from which the series has lapsed and starts again; Infinity if it never does. */
export function getRestartDay({ series, history }: SeriesProgress): DayNumber {
  if (!series.restartInterval) return Infinity;
  const lastValid = history.findLast(({ outcome }) => outcome === 'valid');
  return lastValid ? addDurationToDay(lastValid.dose.day, series.restartInterval) : Infinity;
}

/** The first rule that a dose on `day` can satisfy. */
export function getOpenRuleIndex(progress: SeriesProgress, day: DayNumber): number {
  return day >= getRestartDay(progress) ? 0 : progress.ruleIndex;
}

export function getSourceId({ track, series }: SeriesProgress, day: DayNumber): string | null {
  const { lateSource } = series;
  return lateSource && day >= addDurationToDay(track.originDay, lateSource.fromAge)
    ? lateSource.sourceId
    : series.sourceId;
}

export function getVaccineId(
  { track, series }: SeriesProgress,
  rule: ScheduleRule,
  day: DayNumber,
): string | null {
  const { lateVaccine } = series;
  const ruleVaccineId = rule.vaccineId ?? series.vaccineId;
  if (!lateVaccine) return ruleVaccineId;
  const lateDay = addDurationToDay(track.originDay, lateVaccine.fromAge);
  const isEarlyRule = rule.recommendedAge
    ? addDurationToDay(track.originDay, rule.recommendedAge) < lateDay
    : !rule.vaccineId;
  return isEarlyRule && day >= lateDay ? lateVaccine.vaccineId : ruleVaccineId;
}
