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
  getOpenRuleIndex,
  getRestartDay,
  getVaccineId,
  isBoosterRule,
  listIntervals,
} from './rule_limits';
import { getSeasonEndDay, getSeasonStartDay } from './seasons';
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

/** On a tie `current` stays. */
function selectLater(current: Bound | undefined, candidate: Bound): Bound {
  return current && current.day >= candidate.day ? current : candidate;
}

/** Delays `earliest` for the last dose, the season's start and the spacing of live vaccines. */
function applyExternalBounds(
  progress: SeriesProgress,
  rule: ScheduleRule,
  day: DayNumber,
  earliest: Bound,
): Bound {
  const { track, series, history } = progress;
  const lastDoseDay = history.at(-1)?.dose.day ?? -Infinity;
  let bound =
    lastDoseDay > earliest.day ? createBound('minimum_interval', lastDoseDay, 'P0D') : earliest;
  if (series.season && track.seasonYear !== null) {
    const seasonStartDay = getSeasonStartDay(series.season, track.seasonYear);
    bound = selectLater(bound, { day: seasonStartDay, reason: { code: 'season' } });
  }
  const { liveDoses, needsLiveSpacing } = track.subject;
  if (liveDoses.length === 0 || !needsLiveSpacing(getVaccineId(progress, rule, day))) return bound;
  const lastLiveDose = liveDoses.findLast((dose) => dose.day <= day);
  const conflictEndDay = (lastLiveDose?.day ?? -Infinity) + LIVE_VACCINE_SPACING_DAYS;
  return selectLater(bound, { day: conflictEndDay, reason: { code: 'live_vaccine' } });
}

function computeRuleDates(progress: SeriesProgress, rule: ScheduleRule, day: DayNumber): DoseDates {
  const ages = getAgeLimits(rule, day);
  let earliest = createAgeBound(progress, ages.minAge ?? 'P0D');
  let recommended = ages.recommendedAge ? createAgeBound(progress, ages.recommendedAge) : undefined;
  let pastDueDay = ages.pastDueAge
    ? addDurationToDay(progress.track.originDay, ages.pastDueAge)
    : null;

  for (const interval of listIntervals(rule, day)) {
    const startDay = findIntervalStart(progress, interval, day)?.day;
    if (startDay === undefined) continue;
    const { minInterval, recommendedInterval, pastDueInterval } = interval;
    if (minInterval) {
      earliest = selectLater(earliest, createBound('minimum_interval', startDay, minInterval));
    }
    if (recommendedInterval) {
      recommended = selectLater(
        recommended,
        createBound('interval', startDay, recommendedInterval),
      );
    }
    if (interval === rule && rule.boosterInterval) {
      recommended = selectLater(
        recommended,
        createBound('booster', startDay, rule.boosterInterval),
      );
    }
    if (pastDueInterval && !ages.pastDueAge) {
      pastDueDay = Math.max(pastDueDay ?? -Infinity, addDurationToDay(startDay, pastDueInterval));
    }
  }

  const { restartInterval, rules } = progress.series;
  if (restartInterval && rule === rules[0] && Number.isFinite(getRestartDay(progress))) {
    const reason: DueReason = { code: 'interval', duration: restartInterval };
    recommended = selectLater(recommended, { day: getRestartDay(progress), reason });
  }

  earliest = applyExternalBounds(progress, rule, day, earliest);
  const due = selectLater(recommended, earliest);
  return {
    earliestDay: earliest.day,
    dueDay: due.day,
    pastDueDay: pastDueDay === null ? null : Math.max(earliest.day, pastDueDay),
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

/** A seasonal dose without a past-due date stays due until its season ends. */
export function getWindowEndDay(progress: SeriesProgress, dates: DoseDates): DayNumber | null {
  const { series, track } = progress;
  if (dates.pastDueDay !== null)
    return dates.pastDueDay > dates.dueDay ? dates.pastDueDay - 1 : null;
  return series.season && track.seasonYear !== null
    ? Math.max(dates.dueDay, getSeasonEndDay(series.season, track.seasonYear))
    : null;
}

/** Finds the next dose of a series as assessed on `day`. */
export function forecastNextDose(progress: SeriesProgress, day: DayNumber): Forecast {
  const ruleCount = progress.series.rules.length;
  for (let ruleIndex = getOpenRuleIndex(progress, day); ruleIndex < ruleCount; ruleIndex += 1) {
    const rule = getRule(progress, ruleIndex);
    if (hasConditionalSkip(progress, rule, 'forecast', day)) continue;

    const dates = computeDoseDates(progress, rule, day);
    const firstDay = Math.max(day, dates.earliestDay);
    if (firstDay > day && hasConditionalSkip(progress, rule, 'forecast', firstDay)) continue;
    if (isRuleOutgrown(progress, ruleIndex, Math.max(day, dates.dueDay))) continue;

    if (firstDay >= dates.endDay) return { status: 'aged_out' };
    const { earliestDay, dueDay, pastDueDay, endDay, dueReason } = dates;
    return { status: 'open', rule, ruleIndex, earliestDay, dueDay, pastDueDay, endDay, dueReason };
  }
  return { status: 'complete' };
}
