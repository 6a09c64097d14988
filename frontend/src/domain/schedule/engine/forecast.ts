import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, type Duration } from '@/domain/dates/duration';

import { LIVE_VACCINE_SPACING_DAYS } from '../live_vaccines';
import type { ScheduleRule } from '../rule_model';
import type { DueReason } from '../schedule_types';
import type { DoseDates, Forecast, SeriesProgress } from './engine_types';
import { hasConditionalSkip, isRuleOutgrown } from './omitted_rules';
import {
  findIntervalStart,
  findPreviousDose,
  getAgeLimits,
  getEndDay,
  getVaccineId,
  isBoosterRule,
  listIntervals,
} from './rule_limits';
import { getSeasonStartDay } from './seasons';
import { getRule } from './series_progress';

/** A day before which a dose is not allowed, or not recommended. */
interface Bound {
  day: DayNumber;
  reason: DueReason;
}

type DurationReasonCode = Extract<DueReason, { duration: Duration }>['code'];

function createBound(code: DurationReasonCode, startDay: DayNumber, duration: Duration): Bound {
  return { day: addDurationToDay(startDay, duration), reason: { code, duration } };
}

function createAgeBound({ track }: SeriesProgress, age: Duration): Bound {
  return createBound(track.kind === 'pregnancy' ? 'pregnancy' : 'age', track.originDay, age);
}

/** On a tie the earlier bound in the list wins. */
function selectLatestBound(bounds: readonly Bound[]): Bound {
  return bounds.reduce((latest, bound) => (bound.day > latest.day ? bound : latest));
}

/** The bounds that do not depend on the rule's ages and intervals. */
function listExternalBounds(progress: SeriesProgress, rule: ScheduleRule, day: DayNumber): Bound[] {
  const { track, series, history } = progress;
  const bounds: Bound[] = [];
  const lastDose = history.at(-1)?.dose;
  if (lastDose) bounds.push(createBound('minimum_interval', lastDose.day, 'P0D'));
  if (series.season && track.seasonYear !== null) {
    const seasonStartDay = getSeasonStartDay(series.season, track.seasonYear);
    bounds.push({ day: seasonStartDay, reason: { code: 'season' } });
  }
  const lastLiveDose = track.subject.liveDoses.findLast((dose) => dose.day <= day);
  if (lastLiveDose && track.subject.needsLiveSpacing(getVaccineId(progress, rule, day))) {
    const conflictEndDay = lastLiveDose.day + LIVE_VACCINE_SPACING_DAYS;
    bounds.push({ day: conflictEndDay, reason: { code: 'live_vaccine' } });
  }
  return bounds;
}

function computeRuleDates(progress: SeriesProgress, rule: ScheduleRule, day: DayNumber): DoseDates {
  const ages = getAgeLimits(rule, day);
  const minimums = [createAgeBound(progress, ages.minAge ?? 'P0D')];
  const recommendations = ages.recommendedAge
    ? [createAgeBound(progress, ages.recommendedAge)]
    : [];
  const pastDueDays: DayNumber[] = [];

  for (const interval of listIntervals(rule, day)) {
    const startDay = findIntervalStart(progress, interval, day)?.day;
    if (startDay === undefined) continue;
    const { minInterval, recommendedInterval, pastDueInterval } = interval;
    if (minInterval) minimums.push(createBound('minimum_interval', startDay, minInterval));
    if (recommendedInterval) {
      recommendations.push(createBound('interval', startDay, recommendedInterval));
    }
    if (pastDueInterval) pastDueDays.push(addDurationToDay(startDay, pastDueInterval));
  }
  const previousDay = findPreviousDose(progress)?.dose.day;
  if (rule.boosterInterval && previousDay !== undefined) {
    recommendations.push(createBound('booster', previousDay, rule.boosterInterval));
  }

  const earliest = selectLatestBound([...minimums, ...listExternalBounds(progress, rule, day)]);
  const due = selectLatestBound([...recommendations, earliest]);
  const limitDays = ages.pastDueAge ? [createAgeBound(progress, ages.pastDueAge).day] : pastDueDays;
  return {
    earliestDay: earliest.day,
    dueDay: due.day,
    pastDueDay: limitDays.length > 0 ? Math.max(earliest.day, ...limitDays) : null,
    endDay: Math.min(getEndDay(progress, ages), progress.track.endDay),
    dueReason: due.reason,
  };
}

/** The dates of `rule` as the next dose, by the limits in force and the doses given on `day`. */
export function computeDoseDates(
  progress: SeriesProgress,
  rule: ScheduleRule,
  day: DayNumber,
): DoseDates {
  const dates = computeRuleDates(progress, rule, day);
  const expiryDay = isBoosterRule(rule) ? findPreviousDose(progress)?.dose.validUntilDay : null;
  if (expiryDay === null || expiryDay === undefined) return dates;
  return {
    earliestDay: Math.min(dates.earliestDay, expiryDay),
    dueDay: expiryDay,
    pastDueDay: expiryDay + 1,
    endDay: dates.endDay,
    dueReason: { code: 'certificate' },
  };
}

/** Finds the next dose of a series as assessed on `day`. */
export function forecastNextDose(progress: SeriesProgress, day: DayNumber): Forecast {
  const ruleCount = progress.series.rules.length;
  for (let ruleIndex = progress.ruleIndex; ruleIndex < ruleCount; ruleIndex += 1) {
    const rule = getRule(progress, ruleIndex);
    if (hasConditionalSkip(progress, rule, 'forecast', day)) continue;

    const dates = computeDoseDates(progress, rule, day);
    const firstDay = Math.max(day, dates.earliestDay);
    if (firstDay > day && hasConditionalSkip(progress, rule, 'forecast', firstDay)) continue;
    if (isRuleOutgrown(progress, ruleIndex, Math.max(day, dates.dueDay))) continue;

    return firstDay >= dates.endDay
      ? { status: 'aged_out' }
      : { status: 'open', rule, ruleIndex, ...dates };
  }
  return { status: 'complete' };
}
