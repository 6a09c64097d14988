import { type Duration, estimateDayCount } from '@/domain/dates/duration';
import type { ScheduleRule } from '@/domain/schedule/rule_model';

import type { AgeTiming } from './age_notation';
import type { DiseaseLimits } from './disease_limits';
import {
  BIRTH,
  countMonths,
  formatMonthCount,
  getLongest,
  getShortest,
  isShorter,
  sumDurations,
} from './durations';
import { countDaysApart, countMonthsApart, type PlannedDose } from './planned_doses';
import { coversDisease } from './programme';

const MIN_BOOSTER_AGE = 'P9M';
/** A booster due after one of these ages does not count before it. */
const BOOSTER_AGE_THRESHOLDS = ['P12M', 'P3Y', 'P4Y'];
const MAX_BOOSTER_ADVANCE_MONTHS = 60;
const TWO_DOSE_PRIMING_INTERVAL = 'P8W';

/**
 * The end of the dose's window. From 3 years on, a single age such as "6 years" means that year of
 * life, and a lower bound leaves five years. A range from birth is an eligibility limit instead.
 */
function getPastDueAge({ from, until, isLowerBound }: AgeTiming): Duration | undefined {
  if (until) return from === BIRTH ? undefined : until;
  if (isShorter(from, 'P3Y')) return undefined;
  return sumDurations(from, isLowerBound && !isShorter(from, 'P18Y') ? 'P5Y' : 'P1Y');
}

export function buildTimingFields({ timing, vaccine }: PlannedDose): ScheduleRule {
  const vaccineId = vaccine.id;
  return timing.kind === 'age'
    ? { recommendedAge: timing.from, pastDueAge: getPastDueAge(timing), vaccineId }
    : { recommendedInterval: timing.from, pastDueInterval: timing.until, vaccineId };
}

function buildFirstRule(dose: PlannedDose, { minAge }: DiseaseLimits): ScheduleRule {
  return { ...buildTimingFields(dose), minAge: minAge && getShortest(minAge, dose.age) };
}

/** The part of a long scheduled gap that a late dose keeps. */
function getCatchUpInterval(monthCount: number, limits: DiseaseLimits): Duration | undefined {
  if (!limits.longInterval || monthCount < 4) return undefined;
  const keptMonthCount = monthCount >= 6 ? monthCount : monthCount - 1;
  return getShortest(limits.longInterval, formatMonthCount(keptMonthCount));
}

function buildPrimaryRule(
  dose: PlannedDose,
  previous: PlannedDose,
  limits: DiseaseLimits,
  isTwoDosePriming: boolean,
): ScheduleRule {
  const fields = buildTimingFields(dose);
  if (dose.timing.kind === 'interval') {
    return { ...fields, minInterval: getShortest(limits.minInterval, dose.timing.from) };
  }
  const hasPrimingGap =
    isTwoDosePriming &&
    countDaysApart(previous, dose) >= estimateDayCount(TWO_DOSE_PRIMING_INTERVAL);
  const interval = hasPrimingGap
    ? TWO_DOSE_PRIMING_INTERVAL
    : getCatchUpInterval(countMonthsApart(previous, dose), limits);
  const recommendedInterval = interval === limits.minInterval ? undefined : interval;
  return { ...fields, minInterval: limits.minInterval, recommendedInterval };
}

/** An earlier dose is an extra one: it is nearer to the previous dose's age, or years early. */
function getBoosterMinAge(dose: PlannedDose, previous: PlannedDose): Duration {
  const monthCount = countMonths(dose.age);
  const halfway = (countMonths(previous.age) + monthCount) / 2;
  const infantLimit = monthCount <= 12 ? monthCount - 1 : 0;
  return getLongest(
    formatMonthCount(Math.max(halfway, infantLimit, monthCount - MAX_BOOSTER_ADVANCE_MONTHS)),
    ...BOOSTER_AGE_THRESHOLDS.filter((threshold) => isShorter(threshold, dose.age)),
  );
}

/** After a late dose, a booster keeps 6 months or half of the scheduled gap, up to 5 years. */
function buildBoosterIntervals(monthCount: number, limits: DiseaseLimits): ScheduleRule {
  if (limits.boosterInterval) return { minInterval: limits.boosterInterval };
  if (monthCount < 6) {
    const recommendedInterval = getCatchUpInterval(monthCount, limits);
    return { minInterval: limits.minInterval, recommendedInterval };
  }
  const years = Math.min(Math.floor(monthCount / 24), 5);
  return { minInterval: 'P4M', recommendedInterval: years > 0 ? `P${years}Y` : 'P6M' };
}

function buildBoosterRule(
  dose: PlannedDose,
  previous: PlannedDose,
  limits: DiseaseLimits,
): ScheduleRule {
  const intervals = buildBoosterIntervals(countMonthsApart(previous, dose), limits);
  // A tetanus combination keeps its own date, however late the oral polio dose before it was.
  const isTimedByTetanus = previous.vaccine.id === 'generic_opv' && coversDisease(dose, 'tetanus');
  return {
    ...buildTimingFields(dose),
    ...intervals,
    minInterval: isTimedByTetanus ? limits.minInterval : intervals.minInterval,
    minAge: getBoosterMinAge(dose, previous),
    isBooster: true,
  };
}

function isBooster(dose: PlannedDose, index: number, limits: DiseaseLimits): boolean {
  return (
    index >= (limits.primaryDoseCount ?? Infinity) &&
    dose.timing.kind === 'age' &&
    !isShorter(dose.age, MIN_BOOSTER_AGE)
  );
}

/** One rule for each of `doses`, with the national ages and WHO's minimums. */
export function buildRules(doses: readonly PlannedDose[], limits: DiseaseLimits): ScheduleRule[] {
  const infantDoses = doses.filter((dose) => isShorter(dose.age, MIN_BOOSTER_AGE));
  const isTwoDosePriming = infantDoses.length === 2 && doses.length > 2;
  return doses.map((dose, index) => {
    const previous = doses[index - 1];
    if (!previous) return buildFirstRule(dose, limits);
    const rule = isBooster(dose, index, limits)
      ? buildBoosterRule(dose, previous, limits)
      : buildPrimaryRule(dose, previous, limits, isTwoDosePriming && index === 1);
    const isLast = index === doses.length - 1;
    const isOmittable = !isLast && infantDoses.includes(dose);
    return isOmittable ? { ...rule, skipFromAge: limits.middleDoseSkipAges?.[index - 1] } : rule;
  });
}
