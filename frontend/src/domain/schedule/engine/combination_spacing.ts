import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, estimateDayCount } from '@/domain/dates/duration';

import { DEFAULT_MIN_INTERVAL_DAYS } from './dose_problems';
import { type PlannedDose, postponeDose, replaceDoses, type TrackProjection } from './project';
import { findPreviousDose, getVaccineId } from './rule_limits';

/** A longer wait, or any wait in early infancy, costs more protection than one repeated dose. */
const MAX_WAIT_DAYS = 56;
const MIN_WAIT_AGE = 'P6M';
/** From this age a booster waits for up to the whole `minInterval` of the booster that it joins. */
const FULL_WAIT_AGE = 'P7Y';

type Replacement = [original: PlannedDose, postponed: PlannedDose];

function getPlannedVaccineId({ progress, forecast, plannedDay }: PlannedDose): string | null {
  return getVaccineId(progress, forecast.rule, plannedDay);
}

/** `fromDay` and `untilDay` are exclusive. */
function listDosesBetween(
  doses: readonly PlannedDose[],
  vaccineId: string | null,
  fromDay: DayNumber,
  untilDay: DayNumber,
): PlannedDose[] {
  return doses.filter(
    (dose) =>
      dose.plannedDay > fromDay &&
      dose.plannedDay < untilDay &&
      getPlannedVaccineId(dose) === vaccineId,
  );
}

/** A combination waits until it counts for `delayedDose` too: MenACWY after a late MenC dose. */
function postponeCombinations(
  delayedDose: PlannedDose,
  doses: readonly PlannedDose[],
): Replacement[] {
  const { progress, forecast } = delayedDose;
  const previous = findPreviousDose(progress)?.dose;
  const vaccineId = getPlannedVaccineId(delayedDose);
  if (!previous || previous.vaccineId === vaccineId) return [];
  const fromDay = Math.max(
    previous.day,
    forecast.earliestDay - MAX_WAIT_DAYS,
    addDurationToDay(progress.track.originDay, MIN_WAIT_AGE),
  );
  return listDosesBetween(doses, vaccineId, fromDay, forecast.earliestDay).map((dose) => [
    dose,
    postponeDose(dose, forecast.earliestDay, forecast.dueReason),
  ]);
}

function getBoosterWaitDays({ progress, forecast, plannedDay }: PlannedDose): number {
  const { minInterval } = forecast.rule;
  return minInterval && plannedDay >= addDurationToDay(progress.track.originDay, FULL_WAIT_AGE)
    ? Math.max(estimateDayCount(minInterval), DEFAULT_MIN_INTERVAL_DAYS)
    : DEFAULT_MIN_INTERVAL_DAYS;
}

/** A booster of the same combination that is due shortly before `delayedDose` joins it. */
function postponeBoosters(delayedDose: PlannedDose, doses: readonly PlannedDose[]): Replacement[] {
  const { forecast, plannedDay } = delayedDose;
  if (!forecast.rule.isBooster) return [];
  const fromDay = plannedDay - getBoosterWaitDays(delayedDose);
  return listDosesBetween(doses, getPlannedVaccineId(delayedDose), fromDay, plannedDay)
    .filter(
      ({ forecast: { rule, dueDay, endDay } }) =>
        rule.isBooster && dueDay > fromDay && endDay > plannedDay,
    )
    .map((dose) => [dose, postponeDose(dose, plannedDay, forecast.dueReason)]);
}

/** Keeps a combination from following another dose against one of its diseases too closely. */
export function spaceCombinations(projections: readonly TrackProjection[]): TrackProjection[] {
  const doses = projections
    .filter(({ track }) => track.kind === 'routine')
    .flatMap(({ plannedDoses }) => plannedDoses)
    .filter(({ skip }) => !skip);
  // The doses that are due at their usual age are spaced by the schedule itself.
  const delayedDoses = doses.filter(({ forecast }) => forecast.dueReason.code !== 'age');
  const replacements = delayedDoses.flatMap((dose) => [
    ...postponeBoosters(dose, doses),
    ...postponeCombinations(dose, doses),
  ]);
  return replaceDoses(projections, new Map(replacements));
}
