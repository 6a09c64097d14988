import type { DayNumber } from '@/domain/dates/calendar_date';
import type { Skip } from '@/domain/records/record_types';

import type { ScheduleRule } from '../rule_model';
import type {
  DoseForecast,
  EvaluatedDose,
  HistoryDose,
  SeriesProgress,
  Track,
} from './engine_types';
import { addOptionalDuration, getVaccineId, isBirthDoseRule, isRecurringRule } from './rule_limits';
import { getSeasonStartDay } from './seasons';

export const PROJECTED_DOSE_ID = 'projected';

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

function createAssumedDose(
  id: string | null,
  track: Track,
  vaccineId: string | null,
  day: DayNumber,
): HistoryDose {
  const vaccine = track.subject.findVaccine(vaccineId);
  return {
    id,
    vaccineId,
    diseaseIds: [track.diseaseId],
    enteredDoseNumber: 0,
    day,
    validUntilDay: null,
    cvxCodes: vaccine?.equivalentCvxCodes ?? [],
    valences: vaccine?.valences ?? [],
    isOral: vaccine?.route === 'oral',
    isDoseZero: false,
    liveGroup: null,
  };
}

export function createProjectedDose(
  track: Track,
  vaccineId: string | null,
  day: DayNumber,
): HistoryDose {
  return createAssumedDose(PROJECTED_DOSE_ID, track, vaccineId, day);
}

export function appendValidDose(
  progress: SeriesProgress,
  dose: HistoryDose,
  ruleIndex: number,
  skip: Skip | null,
): SeriesProgress {
  return appendDose(progress, {
    dose,
    ruleIndex,
    outcome: 'valid',
    problem: null,
    startsInterval: true,
    skip,
  });
}

/** Continues the series as if the forecast dose, which `skip` refers to, were given on `day`. */
export function assumeDose(
  progress: SeriesProgress,
  { rule, ruleIndex }: DoseForecast,
  day: DayNumber,
  skip: Skip,
): SeriesProgress {
  const dose = createAssumedDose(null, progress.track, getVaccineId(progress, rule, day), day);
  return appendValidDose(progress, dose, ruleIndex, skip);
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
  let doseNumber = 1;
  for (const { outcome, dose, ruleIndex } of progress.history) {
    const isCounted = outcome === 'valid' && !progress.series.rules[ruleIndex]?.isDoseZero;
    if (isCounted && dose.day >= fromDay) doseNumber += 1;
  }
  return doseNumber;
}

/** The `doseNumber` of a skip record for the dose that follows `progress`. */
export function getSkipDoseNumber(
  progress: SeriesProgress,
  rule: ScheduleRule,
  doseNumber = getNextDoseNumber(progress, rule),
): number {
  if (isBirthDoseRule(rule)) return 0;
  const firstRule = getRule(progress, 0);
  const hasCountedBirthDose =
    isBirthDoseRule(firstRule) &&
    !firstRule.isDoseZero &&
    progress.history.find(({ outcome }) => outcome === 'valid')?.ruleIndex === 0;
  return doseNumber - (hasCountedBirthDose ? 1 : 0);
}
