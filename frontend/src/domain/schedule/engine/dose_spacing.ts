import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, estimateDayCount } from '@/domain/dates/duration';

import { LIVE_VACCINE_SPACING_DAYS } from '../live_vaccines';
import { DEFAULT_MIN_INTERVAL_DAYS } from './dose_problems';
import type { PlannedDose, TrackProjection } from './engine_types';
import { postponeDoses, type Postponement } from './reproject';

/** From this age a booster waits for up to the whole `minInterval` of the booster that it joins. */
const FULL_WAIT_AGE = 'P7Y';

function listOpenDoses(
  projections: readonly TrackProjection[],
  isMatch: (dose: PlannedDose) => boolean,
): PlannedDose[] {
  const doses: PlannedDose[] = [];
  for (const { plannedDoses } of projections) {
    for (const dose of plannedDoses) {
      if (!dose.skip && isMatch(dose)) doses.push(dose);
    }
  }
  return doses;
}

function isRoutineBooster({ progress, forecast }: PlannedDose): boolean {
  return !!forecast.rule.isBooster && progress.track.kind === 'routine';
}

function getBoosterWaitDays({ progress, forecast, plannedDay }: PlannedDose): number {
  const { minInterval } = forecast.rule;
  return minInterval && plannedDay >= addDurationToDay(progress.track.originDay, FULL_WAIT_AGE)
    ? Math.max(estimateDayCount(minInterval), DEFAULT_MIN_INTERVAL_DAYS)
    : DEFAULT_MIN_INTERVAL_DAYS;
}

/** True if `earlier` is due shortly before `later`, whose vaccine covers its disease too. */
function canJoinBooster(earlier: PlannedDose, later: PlannedDose): boolean {
  if (earlier.plannedDay >= later.plannedDay || earlier.forecast.endDay <= later.plannedDay) {
    return false;
  }
  const { track } = earlier.progress;
  return (
    !earlier.isCovered &&
    track.diseaseId !== later.progress.track.diseaseId &&
    !!track.subject.findVaccine(later.vaccineId)?.diseaseIds.includes(track.diseaseId) &&
    earlier.forecast.dueDay > later.plannedDay - getBoosterWaitDays(later)
  );
}

/** Finds each booster that can wait for the shot of a slightly later one. */
export function findBoosterPostponements(
  projections: readonly TrackProjection[],
): Map<PlannedDose, Postponement> {
  const boosters = listOpenDoses(projections, isRoutineBooster);
  const postponements = new Map<PlannedDose, Postponement>();
  const joinPair = (earlier: PlannedDose, later: PlannedDose): void => {
    if (!canJoinBooster(earlier, later)) return;
    postponements.set(earlier, { day: later.plannedDay, reason: later.forecast.dueReason });
  };
  for (const booster of boosters) {
    // Two boosters that are due at their usual ages are spaced by the schedule itself.
    if (booster.forecast.dueReason.code === 'age') continue;
    for (const other of boosters) {
      joinPair(other, booster);
      joinPair(booster, other);
    }
  }
  return postponements;
}

function isLiveDose({ progress, vaccineId }: PlannedDose): boolean {
  return progress.track.subject.needsLiveSpacing(vaccineId);
}

/** A trip's dose keeps its date, because the trip sets its deadline. */
function hasLiveConflict({ plannedDay, progress }: PlannedDose, visitDay: DayNumber): boolean {
  return (
    plannedDay > visitDay &&
    plannedDay < visitDay + LIVE_VACCINE_SPACING_DAYS &&
    progress.track.kind !== 'travel'
  );
}

/** Postpones each live dose that would follow another one too closely, the earliest first. */
export function spaceLiveDoses(projections: TrackProjection[]): TrackProjection[] {
  const liveDoses = listOpenDoses(projections, isLiveDose);
  const days = [...new Set(liveDoses.map(({ plannedDay }) => plannedDay))].sort(
    (first, second) => first - second,
  );
  const visitDay = days.find(
    (day, index) =>
      (days[index + 1] ?? Infinity) < day + LIVE_VACCINE_SPACING_DAYS &&
      liveDoses.some((dose) => hasLiveConflict(dose, day)),
  );
  if (visitDay === undefined) return projections;

  const postponement: Postponement = {
    day: visitDay + LIVE_VACCINE_SPACING_DAYS,
    reason: { code: 'live_vaccine' },
  };
  const conflictingDoses = liveDoses.filter((dose) => hasLiveConflict(dose, visitDay));
  const postponements = new Map(conflictingDoses.map((dose) => [dose, postponement]));
  return spaceLiveDoses(postponeDoses(projections, postponements));
}
