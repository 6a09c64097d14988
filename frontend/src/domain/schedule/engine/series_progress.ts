import type { DayNumber } from '@/domain/dates/calendar_date';
import type { Skip } from '@/domain/records/record_types';

import type { ScheduleRule } from '../rule_model';
import type { DoseForecast, EvaluatedDose, HistoryDose, SeriesProgress } from './engine_types';
import { addOptionalDuration, getVaccineId, isBirthDoseRule, isRecurringRule } from './rule_limits';
import { getSeasonStartDay } from './seasons';

/** A dose beyond the end of the series is listed under its last rule. */
export function getRule({ series }: SeriesProgress, ruleIndex: number): ScheduleRule {
  const rule = series.rules[ruleIndex] ?? series.rules.at(-1);
  if (!rule) throw new Error(`series for ${series.diseaseIds.join()} has no rules`);
  return rule;
}

/** Records `evaluated`. A valid dose moves on to the next rule, unless its own rule repeats. */
export function appendDose(progress: SeriesProgress, evaluated: EvaluatedDose): SeriesProgress {
  const { track, series, history } = progress;
  const rule = getRule(progress, evaluated.ruleIndex);
  const isRuleSatisfied =
    evaluated.outcome === 'valid' &&
    !isRecurringRule(rule) &&
    evaluated.dose.day >= addOptionalDuration(track.originDay, rule.repeatUntilAge, -Infinity);
  const ruleIndex = isRuleSatisfied ? evaluated.ruleIndex + 1 : evaluated.ruleIndex;
  return { track, series, ruleIndex, history: [...history, evaluated] };
}

export function createAssumedDose(
  progress: SeriesProgress,
  rule: ScheduleRule,
  day: DayNumber,
): HistoryDose {
  const vaccineId = getVaccineId(progress, rule, day);
  return {
    id: null,
    vaccineId,
    diseaseIds: [progress.track.diseaseId],
    enteredDoseNumber: 0,
    day,
    validUntilDay: null,
    cvxCodes: progress.track.subject.getCvxCodes(vaccineId),
    valences: [],
    isOral: false,
    liveGroup: null,
  };
}

/** Continues the series as if the forecast dose were given on `day`. */
export function assumeDose(
  progress: SeriesProgress,
  { rule, ruleIndex }: DoseForecast,
  day: DayNumber,
  skip: Skip | null,
): SeriesProgress {
  const dose = createAssumedDose(progress, rule, day);
  return appendDose(progress, {
    dose,
    ruleIndex,
    outcome: 'valid',
    problem: null,
    startsInterval: true,
    skip,
  });
}

export function listValidDoses({ history }: SeriesProgress): EvaluatedDose[] {
  return history.filter(({ outcome }) => outcome === 'valid');
}

/** The number of the dose that follows `progress`. A seasonal dose counts from its season's start. */
export function getNextDoseNumber(progress: SeriesProgress, rule: ScheduleRule): number {
  if (rule.isDoseZero) return 0;
  const { season } = progress.series;
  const { seasonYear } = progress.track;
  const fromDay = season && seasonYear ? getSeasonStartDay(season, seasonYear) : -Infinity;
  const countedDoses = progress.history.filter(
    ({ outcome, dose, ruleIndex }) =>
      dose.day >= fromDay && outcome === 'valid' && !progress.series.rules[ruleIndex]?.isDoseZero,
  );
  return countedDoses.length + 1;
}

/** The `doseNumber` of a skip record for the dose that follows `progress`. */
export function getSkipDoseNumber(progress: SeriesProgress, rule: ScheduleRule): number {
  if (isBirthDoseRule(rule)) return 0;
  const firstRule = getRule(progress, 0);
  const hasCountedBirthDose =
    isBirthDoseRule(firstRule) &&
    !firstRule.isDoseZero &&
    listValidDoses(progress)[0]?.ruleIndex === 0;
  return getNextDoseNumber(progress, rule) - (hasCountedBirthDose ? 1 : 0);
}
