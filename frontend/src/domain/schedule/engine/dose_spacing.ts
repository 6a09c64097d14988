import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, estimateDayCount } from '@/domain/dates/duration';

import { getOverdueDay } from '../item_status';
import { LIVE_VACCINE_SPACING_DAYS } from '../live_vaccines';
import type { DueReason } from '../schedule_types';
import { DEFAULT_MIN_INTERVAL_DAYS } from './dose_problems';
import type { PlannedDose, TrackProjection } from './engine_types';
import { getWindowEndDay } from './forecast';
import { postponeDoses, type Postponement, replaceDose } from './reproject';

/** From this age a booster waits for up to the whole `minInterval` of the booster that it joins. */
const FULL_WAIT_AGE = 'P7Y';
const LIVE_REASON: DueReason = { code: 'live_vaccine' };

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

/** True for a trip's dose that can still meet its deadline, and therefore cannot wait 28 days. */
function hasOpenDeadline({ progress, forecast, plannedDay }: PlannedDose): boolean {
  return progress.track.kind === 'travel' && plannedDay < (forecast.pastDueDay ?? Infinity);
}

function canMeetDeadlineOn({ progress, forecast }: PlannedDose, day: DayNumber): boolean {
  return progress.track.kind === 'travel' && day < (forecast.pastDueDay ?? -Infinity);
}

/** True if a trip needs `dose`, which can be a national one, and moving it to `day` makes it late. */
function missesTripDeadline(
  projections: readonly TrackProjection[],
  { progress, plannedDay, isProjected }: PlannedDose,
  day: DayNumber,
): boolean {
  return projections.some((other) => {
    const deadline = other.progress?.series.deadlines?.at(isProjected ? -1 : 0);
    if (!deadline || other.track.diseaseId !== progress.track.diseaseId) return false;
    return plannedDay <= deadline.lastDay && deadline.lastDay < day;
  });
}

function hasUnspacedWindow(reason: DueReason): boolean {
  return reason.code === 'live_vaccine' && reason.unspacedWindow !== undefined;
}

/** True for a dose whose planned day moves daily: it is past its due date, or waits for one that is. */
function isPlannedFromToday({ forecast, plannedDay }: PlannedDose): boolean {
  return forecast.dueDay < plannedDay || hasUnspacedWindow(forecast.dueReason);
}

/** The reason for a wait that ends on the dose's own due date if no dose is logged by then. */
function createProvisionalReason({ progress, forecast, isProjected }: PlannedDose): DueReason {
  const { dueDay, dueReason } = forecast;
  if (isProjected) return LIVE_REASON;
  if (hasUnspacedWindow(dueReason)) return dueReason;
  const windowEndDay = getWindowEndDay(progress, forecast);
  const unspacedWindow = { dueDay, overdueDay: getOverdueDay(dueDay, windowEndDay) };
  return { code: 'live_vaccine', unspacedWindow };
}

/**
 * Separates `laterDoses` from the live `visitDoses` of `visitDay`, by 28 days. A dose for a trip shares
 * a day with them instead: theirs if it is allowed by then, and otherwise its own, unless one of them
 * would miss its deadline.
 */
function resolveLiveConflict(
  projections: TrackProjection[],
  visitDay: DayNumber,
  visitDoses: readonly PlannedDose[],
  laterDoses: readonly PlannedDose[],
): TrackProjection[] {
  const moveLiveDoses = (doses: readonly PlannedDose[], day: DayNumber): TrackProjection[] => {
    const isProvisional = doses === laterDoses && visitDoses.some(isPlannedFromToday);
    const createPostponement = (dose: PlannedDose): Postponement => ({
      day,
      reason: isProvisional ? createProvisionalReason(dose) : LIVE_REASON,
    });
    return postponeDoses(
      projections,
      new Map(doses.map((dose) => [dose, createPostponement(dose)])),
    );
  };
  const spacedDay = visitDay + LIVE_VACCINE_SPACING_DAYS;
  const tripDose = laterDoses.find(
    (dose) =>
      (hasOpenDeadline(dose) || missesTripDeadline(projections, dose, spacedDay)) &&
      !visitDoses.some(({ progress }) => progress.track === dose.progress.track),
  );
  if (!tripDose) {
    const laterDay = Math.min(...laterDoses.map(({ plannedDay }) => plannedDay));
    return visitDoses.every((dose) => canMeetDeadlineOn(dose, laterDay))
      ? moveLiveDoses(visitDoses, laterDay)
      : moveLiveDoses(laterDoses, spacedDay);
  }
  if (tripDose.progress.track.kind !== 'travel' || tripDose.forecast.earliestDay > visitDay) {
    return visitDoses.some((dose) => missesTripDeadline(projections, dose, tripDose.plannedDay))
      ? moveLiveDoses(laterDoses, spacedDay)
      : moveLiveDoses(visitDoses, tripDose.plannedDay);
  }

  const forecast = { ...tripDose.forecast, dueDay: visitDay, dueReason: LIVE_REASON };
  return projections.map((projection) =>
    projection.plannedDoses.includes(tripDose)
      ? replaceDose(projection, tripDose, { ...tripDose, forecast, plannedDay: visitDay })
      : projection,
  );
}

/** Moves each live dose that would follow another one too closely, the earliest first. */
export function spaceLiveDoses(projections: TrackProjection[]): TrackProjection[] {
  const liveDoses = listOpenDoses(projections, isLiveDose);
  const days = [...new Set(liveDoses.map(({ plannedDay }) => plannedDay))].sort(
    (first, second) => first - second,
  );
  const visitDay = days.find(
    (day, index) => (days[index + 1] ?? Infinity) < day + LIVE_VACCINE_SPACING_DAYS,
  );
  if (visitDay === undefined) return projections;

  const visitDoses = liveDoses.filter(({ plannedDay }) => plannedDay === visitDay);
  const laterDoses = liveDoses.filter(
    ({ plannedDay }) => plannedDay > visitDay && plannedDay < visitDay + LIVE_VACCINE_SPACING_DAYS,
  );
  return spaceLiveDoses(resolveLiveConflict(projections, visitDay, visitDoses, laterDoses));
}
