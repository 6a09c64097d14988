import type { DayNumber } from '@/domain/dates/calendar_date';
import { type Duration, estimateDayCount } from '@/domain/dates/duration';

import { LIVE_VACCINE_SPACING_DAYS } from '../live_vaccines';
import type { Interval, ScheduleRule } from '../rule_model';
import type { DoseProblem } from '../schedule_types';
import type { EvaluatedDose, HistoryDose, SeriesProgress } from './engine_types';
import {
  addOptionalDuration,
  findIntervalStart,
  findPreviousDose,
  getAgeLimits,
  GRACE_PERIOD_DAYS,
  hasCvxCode,
  isWithinAges,
  listIntervals,
} from './rule_limits';

/** The minimum between two doses where no rule gives a shorter one. */
export const DEFAULT_MIN_INTERVAL_DAYS = 28;

interface Finding {
  problem: DoseProblem;
  /** True within the grace period. */
  isCounted: boolean;
}

interface Minimum {
  code: 'too_young' | 'too_soon';
  startDay: DayNumber;
  min: Duration | undefined;
  absoluteMin: Duration | undefined;
}

function checkMinimum(day: DayNumber, minimum: Minimum): Finding | null {
  const { code, startDay, min, absoluteMin } = minimum;
  const statedMinDay = addOptionalDuration(startDay, min ?? absoluteMin, -Infinity);
  if (day >= statedMinDay && absoluteMin === undefined) return null;

  const absoluteMinDay = addOptionalDuration(
    startDay,
    absoluteMin,
    statedMinDay - GRACE_PERIOD_DAYS,
  );
  // A rule that accepts a dose long before its stated minimum gives no cause for a warning there.
  const acceptedDay = Math.max(
    absoluteMinDay + GRACE_PERIOD_DAYS,
    startDay + DEFAULT_MIN_INTERVAL_DAYS,
  );
  const minDay = Math.max(Math.min(statedMinDay, acceptedDay), absoluteMinDay);
  if (day >= minDay) return null;
  return {
    problem: { code, dayCount: day - startDay, minimumDayCount: minDay - startDay },
    isCounted: day >= absoluteMinDay,
  };
}

export function checkAge(
  progress: SeriesProgress,
  rule: ScheduleRule,
  dose: HistoryDose,
): Finding | null {
  const ages = getAgeLimits(rule, dose.day);
  return checkMinimum(dose.day, {
    code: 'too_young',
    startDay: progress.track.originDay,
    min: ages.minAge,
    absoluteMin: ages.absoluteMinAge,
  });
}

function checkInterval(
  progress: SeriesProgress,
  interval: Interval,
  day: DayNumber,
): Finding | null {
  const start = findIntervalStart(progress, interval, day - 1);
  // The date of a reported dose is an estimate, so it cannot make a later dose too early.
  if (!start || start.id === null) return null;
  return checkMinimum(day, {
    code: 'too_soon',
    startDay: start.day,
    min: interval.minInterval,
    absoluteMin: interval.absoluteMinInterval,
  });
}

export function selectWorstFinding(findings: readonly (Finding | null)[]): Finding | null {
  return (
    findings.find((finding) => finding && !finding.isCounted) ?? findings.find(Boolean) ?? null
  );
}

export function checkIntervals(
  progress: SeriesProgress,
  rule: ScheduleRule,
  { day }: HistoryDose,
): Finding | null {
  const finding = selectWorstFinding(
    listIntervals(rule, day).map((interval) => checkInterval(progress, interval, day)),
  );
  if (!finding || !rule.allowableInterval) return finding;
  const isAllowable = checkInterval(progress, rule.allowableInterval, day)?.isCounted ?? true;
  return isAllowable ? { ...finding, isCounted: true } : finding;
}

/** Checks a dose that satisfies no rule against the shortest interval of the series. */
export function checkExtraDoseInterval(
  progress: SeriesProgress,
  dose: HistoryDose,
): DoseProblem | null {
  const previous = findPreviousDose(progress)?.dose;
  if (!previous || previous.id === null) return null;
  const minimumDayCount = Math.min(
    DEFAULT_MIN_INTERVAL_DAYS,
    ...progress.series.rules.map(({ minInterval }) =>
      minInterval ? estimateDayCount(minInterval) : Infinity,
    ),
  );
  const dayCount = dose.day - previous.day;
  return dayCount < minimumDayCount - GRACE_PERIOD_DAYS
    ? { code: 'too_soon', dayCount, minimumDayCount }
    : null;
}

/**
 * True if a combination's primary dose can disregard that this component is too soon: a booster that
 * meets the minimum between primary doses, or any dose after a single-disease vaccine, such as a late
 * hepatitis B birth dose. `progress` is the series before the dose.
 */
export function isToleratedEarlyComponent(
  progress: SeriesProgress,
  { ruleIndex, problem }: EvaluatedDose,
): boolean {
  if (problem?.code !== 'too_soon') return false;
  const { series, track } = progress;
  if (series.rules[ruleIndex]?.isBooster && problem.dayCount >= DEFAULT_MIN_INTERVAL_DAYS)
    return true;
  const previousVaccineId = findPreviousDose(progress)?.dose.vaccineId ?? null;
  return track.subject.findVaccine(previousVaccineId)?.diseaseIds.length === 1;
}

export function checkLiveSpacing(progress: SeriesProgress, dose: HistoryDose): Finding | null {
  const { liveGroup, day } = dose;
  if (!liveGroup) return null;
  const conflicts = progress.track.subject.liveDoses.filter(
    (earlier) => earlier.day < day && day - earlier.day < LIVE_VACCINE_SPACING_DAYS,
  );
  const findings = conflicts.map((earlier): Finding => {
    const dayCount = day - earlier.day;
    const hasGrace =
      liveGroup.hasGrace &&
      earlier.liveGroup?.id === liveGroup.id &&
      !progress.history.some((past) => past.dose === earlier && past.outcome === 'invalid');
    return {
      problem: { code: 'live_vaccine', dayCount, minimumDayCount: LIVE_VACCINE_SPACING_DAYS },
      isCounted: hasGrace && dayCount >= LIVE_VACCINE_SPACING_DAYS - GRACE_PERIOD_DAYS,
    };
  });
  return selectWorstFinding(findings);
}

export function checkVaccine(
  { track, series }: SeriesProgress,
  { allowedVaccines }: ScheduleRule,
  dose: HistoryDose,
): Finding | null {
  if (!allowedVaccines) return null;
  const isAllowed =
    dose.cvxCodes.length === 0
      ? !series.isProductSpecific
      : allowedVaccines.some(
          ({ cvxCodes, vaccineIds, fromAge, untilAge }) =>
            hasCvxCode(dose, cvxCodes) &&
            (vaccineIds?.some((id) => id === dose.vaccineId) ?? true) &&
            isWithinAges(dose.day, track.originDay, fromAge, untilAge),
        );
  return isAllowed ? null : { problem: { code: 'vaccine_not_allowed' }, isCounted: false };
}
