import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, type Duration } from '@/domain/dates/duration';
import { addOptionalDuration } from '@/domain/schedule/engine/rule_limits';
import type { Series } from '@/domain/schedule/rule_model';
import { findSource, isInAudience, selectRules } from '@/domain/schedule/rule_selection';

import { getDiseaseIds, type TravelContext } from './travel_context';
import type { Regimen } from './travel_model';

const VARIANT_AGE_LIMIT = 'P18Y';

/**
 * True if a dose for the trip would start `series`. Someone without a dose follows `firstSeries`, which
 * can use another vaccine, unless that is due too late for the trip.
 */
function isStartedByTrip(
  series: Series,
  firstSeries: Series | undefined,
  { leadDays }: Regimen,
  { subject, departureDay }: TravelContext,
): boolean {
  const firstAge = firstSeries?.rules[0]?.recommendedAge;
  const dueDay = addOptionalDuration(subject.birthDay, firstAge, -Infinity);
  return series === firstSeries || dueDay > departureDay - leadDays;
}

/** The doses of `regimen` at the minimum ages and intervals of `series`. */
function createIntervalVariant(regimen: Regimen, series: Series, isOffered: boolean): Regimen {
  const primaryRules = series.rules
    .slice(0, regimen.dosesBeforeTravel)
    .map(({ minAge, minInterval, recommendedInterval }) => ({
      minAge,
      minInterval,
      recommendedInterval,
    }));
  return {
    ...regimen,
    isOffered,
    minAge: primaryRules[0]?.minAge ?? regimen.minAge,
    ageLimit: VARIANT_AGE_LIMIT,
    rules: [...primaryRules, ...regimen.rules.slice(primaryRules.length)],
  };
}

/**
 * The doses that `series` gives under the age limit of `regimen`, each from its usual age and the last
 * from the age of the regimen's last. Undefined if the series has no dose from that age, or if the
 * traveller is too young to complete it: the regimen then gives more doses before departure.
 */
function createCourseVariant(
  regimen: Regimen,
  series: Series,
  { subject, departureDay }: TravelContext,
): Regimen | undefined {
  const { dosesBeforeTravel, leadDays } = regimen;
  const getAgeDay = (age: Duration | undefined, fallbackDay: DayNumber): DayNumber =>
    addOptionalDuration(subject.birthDay, age, fallbackDay);
  const finalAge = regimen.rules[dosesBeforeTravel - 1]?.minAge ?? regimen.minAge;
  const finalDay = addDurationToDay(subject.birthDay, finalAge);
  const rules = series.rules.filter(
    ({ recommendedAge }) =>
      getAgeDay(recommendedAge, -Infinity) < getAgeDay(regimen.ageLimit, Infinity),
  );
  const hasFinalDose = getAgeDay(rules.at(-1)?.recommendedAge, -Infinity) >= finalDay;
  if (!hasFinalDose || finalDay + leadDays > departureDay) return undefined;

  const primaryRules = rules.map(({ recommendedAge, minInterval }, index) => ({
    minAge: index === rules.length - 1 ? finalAge : recommendedAge,
    minInterval,
  }));
  return {
    ...regimen,
    minAge: primaryRules[0]?.minAge ?? regimen.minAge,
    rules: [...primaryRules, ...regimen.rules.slice(dosesBeforeTravel)],
    dosesBeforeTravel: primaryRules.length,
  };
}

/**
 * Derives a regimen from each national series of the vaccine of `regimen`, so that the doses that
 * count for that series count for a trip too. Empty unless `regimen` accepts such a variant.
 */
export function listNationalVariants(regimen: Regimen, context: TravelContext): Regimen[] {
  if (!regimen.acceptsNationalIntervals && !regimen.acceptsNationalCourse) return [];
  const { records, dataset } = context;
  const { series, sources } = selectRules(dataset, records.profile).rules;
  const [diseaseId = ''] = getDiseaseIds(dataset, regimen.diseaseKey);
  const diseaseSeries = series.filter(
    (each) => each.diseaseIds.includes(diseaseId) && isInAudience(each, records.profile),
  );
  return diseaseSeries
    .filter(({ vaccineId }) => vaccineId === regimen.vaccineId)
    .flatMap((each) => {
      const variant = regimen.acceptsNationalCourse
        ? createCourseVariant(regimen, each, context)
        : createIntervalVariant(
            regimen,
            each,
            isStartedByTrip(each, diseaseSeries[0], regimen, context),
          );
      return variant
        ? { ...variant, source: findSource(sources, each.sourceId) ?? regimen.source }
        : [];
    });
}
