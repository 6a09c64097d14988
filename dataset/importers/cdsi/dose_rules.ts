import { type Duration, estimateDayCount } from '@/domain/dates/duration';
import { GRACE_PERIOD_DAYS } from '@/domain/schedule/engine/rule_limits';
import type {
  AgeLimits,
  AllowedVaccines,
  Interval,
  ScheduleRule,
} from '@/domain/schedule/rule_model';
import { groupBy } from '@/domain/utils/group_by';

import { ADDITIONAL_CVX_CODES, BRAND_VACCINE_IDS } from './antigens';
import { convertCvxList, convertDuration, convertPeriod, getKnownValue } from './cdsi_notation';
import { convertConditionalSkip } from './conditional_skips';
import type { CdsiAge, CdsiDose, CdsiInterval, CdsiVaccine } from './supporting_data';

/** CDSi's past-due date is the day before the latest recommended age or interval. */
const PAST_DUE_OFFSET_DAYS = -1;

/** Omits the absolute minimum where it equals the rule model's default. */
function convertAbsoluteMinimum(absoluteMin?: string, min?: string): Duration | undefined {
  if (min === undefined) return convertDuration(absoluteMin);
  const duration = convertDuration(absoluteMin) ?? 'P0D';
  return duration === convertDuration(min, -GRACE_PERIOD_DAYS) ? undefined : duration;
}

function convertAges(age: CdsiAge): AgeLimits {
  return {
    recommendedAge: convertDuration(age.earliestRecAge),
    minAge: convertDuration(age.minAge),
    absoluteMinAge: convertAbsoluteMinimum(age.absMinAge, age.minAge),
    pastDueAge: convertDuration(age.latestRecAge, PAST_DUE_OFFSET_DAYS),
    maxAge: convertDuration(age.maxAge),
  };
}

/** CDSi uses a recommended interval only for a dose that has no recommended age. */
function convertInterval(interval: CdsiInterval, hasRecommendedAge: boolean): Interval {
  return {
    ...convertPeriod(interval),
    fromRule: interval.fromTargetDose ? Number(interval.fromTargetDose) : undefined,
    fromCvxCodes: convertCvxList(interval.fromMostRecent),
    recommendedInterval: hasRecommendedAge ? undefined : convertDuration(interval.earliestRecInt),
    minInterval: convertDuration(interval.minInt),
    absoluteMinInterval: convertAbsoluteMinimum(interval.absMinInt, interval.minInt),
    pastDueInterval: convertDuration(interval.latestRecInt, PAST_DUE_OFFSET_DAYS),
  };
}

/** A preferable vaccine names a manufacturer; that matters only if no other brand is allowable. */
function findRequiredBrandId(dose: CdsiDose, { cvx, mvx }: CdsiVaccine): string | undefined {
  const isAnyBrandAllowed = !mvx || dose.allowableVaccine?.some((other) => other.cvx === cvx);
  return isAnyBrandAllowed ? undefined : getKnownValue(BRAND_VACCINE_IDS, `${cvx}/${mvx}`);
}

function includesVaccine(allowable: CdsiVaccine, preferable: CdsiVaccine): boolean {
  const toDayCount = (age: string | undefined, defaultDayCount: number): number =>
    age === undefined ? defaultDayCount : estimateDayCount(convertDuration(age));
  return (
    allowable.cvx === preferable.cvx &&
    toDayCount(allowable.beginAge, 0) <= toDayCount(preferable.beginAge, 0) &&
    toDayCount(allowable.endAge, Infinity) >= toDayCount(preferable.endAge, Infinity)
  );
}

/** Omits a preferable vaccine that is also allowable at all of its ages. */
function convertAllowedVaccines(dose: CdsiDose): AllowedVaccines[] {
  const { allowableVaccine = [], preferableVaccine = [] } = dose;
  const additionalVaccines = preferableVaccine.filter(
    (preferable) => !allowableVaccine.some((allowable) => includesVaccine(allowable, preferable)),
  );
  const groups = groupBy(
    [...allowableVaccine, ...additionalVaccines],
    (vaccine) => `${vaccine.beginAge}/${vaccine.endAge}/${findRequiredBrandId(dose, vaccine)}`,
  );
  return [...groups.values()].map((group) => {
    const brandId = findRequiredBrandId(dose, group[0]);
    const cvxCodes = group.flatMap(({ cvx }) => [cvx, ...(ADDITIONAL_CVX_CODES[cvx] ?? [])]);
    return {
      cvxCodes: [...new Set(cvxCodes)],
      vaccineIds: brandId ? [brandId] : undefined,
      fromAge: convertDuration(group[0].beginAge),
      untilAge: convertDuration(group[0].endAge),
    };
  });
}

function toOptionalList<Element>(elements: Element[]): Element[] | undefined {
  return elements.length > 0 ? elements : undefined;
}

function isPlainInterval(interval: CdsiInterval): boolean {
  return interval.fromPrevious === 'Y' && !interval.effectiveDate && !interval.cessationDate;
}

export function convertDose(dose: CdsiDose): ScheduleRule {
  const { age: ages = [], interval: intervals = [] } = dose;
  const currentAge = ages.find(({ cessationDate }) => !cessationDate) ?? {};
  const toInterval = (interval: CdsiInterval): Interval =>
    convertInterval(interval, currentAge.earliestRecAge !== undefined);
  const plainInterval = intervals.find(isPlainInterval);
  const formerAges = ages
    .filter((age) => age !== currentAge)
    .map((age) => ({ ...convertAges(age), ...convertPeriod(age) }));

  const rule: ScheduleRule = {
    ...convertAges(currentAge),
    ...(plainInterval && toInterval(plainInterval)),
    formerAges: toOptionalList(formerAges),
    intervals: toOptionalList(intervals.filter((other) => other !== plainInterval).map(toInterval)),
    allowableInterval: dose.allowableInterval && toInterval(dose.allowableInterval),
    allowedVaccines: convertAllowedVaccines(dose),
    inadvertentCvxCodes: dose.inadvertentVaccine?.map(({ cvx }) => cvx),
    conditionalSkips: dose.conditionalSkip?.flatMap(convertConditionalSkip),
    hasIntervalPriority: intervals.some(({ intervalPriority }) => intervalPriority) || undefined,
  };
  if (dose.recurringDose !== 'Yes') return rule;

  const isBoosterForLife = !dose.seasonalRecommendation && !dose.conditionalSkip;
  return isBoosterForLife && rule.recommendedInterval
    ? { ...rule, recommendedInterval: undefined, boosterInterval: rule.recommendedInterval }
    : { ...rule, isRecurring: true };
}
