import { addDurationToDay } from '@/domain/dates/duration';

import type { PlannedDose, SeriesProgress, TrackProjection } from './engine_types';
import { evaluateDose, evaluateDoses } from './evaluate_doses';
import {
  postponeDoses,
  type Postponement,
  removeDosesFromNationalDay,
  reprojectFromProgress,
} from './reproject';
import { isDoseOfSeries } from './rule_limits';
import { selectSeries } from './select_series';
import { listValidDoses } from './series_progress';
import {
  createShotDose,
  evaluateSurplus,
  findAffectedDose,
  MAX_WAIT_DAYS,
  MIN_WAIT_AGE,
} from './shot_effects';
import type { Shot } from './shots';

/** Finds the day from which the routine `dose` would complete the series of `trip`, if it can wait. */
function findTripPostponement(dose: PlannedDose, trip: TrackProjection): Postponement | undefined {
  const { plannedDay, vaccineId, forecast, progress } = dose;
  const series = trip.progress?.series;
  const day = series?.deadlines?.[0]?.firstDay ?? -Infinity;
  const canWait =
    vaccineId === series?.vaccineId &&
    plannedDay < day &&
    day - plannedDay <= MAX_WAIT_DAYS &&
    day < forecast.endDay &&
    plannedDay >= addDurationToDay(progress.track.originDay, MIN_WAIT_AGE);
  return canWait ? { day, reason: { code: 'travel' } } : undefined;
}

/**
 * Postpones a routine dose that is slightly too young to count for one of `trips`, which would then
 * need another. All the projections are of one disease.
 */
export function postponeForTrips(
  national: readonly TrackProjection[],
  trips: readonly TrackProjection[],
): TrackProjection[] {
  const postponements = new Map<PlannedDose, Postponement>();
  for (const { track, plannedDoses } of national) {
    const dose = plannedDoses.find(({ skip }) => !skip);
    if (!dose || track.kind !== 'routine') continue;
    const [postponement] = trips.flatMap((trip) => findTripPostponement(dose, trip) ?? []);
    const isNeededEarlier = trips.some(({ progress }) =>
      progress?.series.deadlines?.some(({ lastDay }) => lastDay < (postponement?.day ?? Infinity)),
    );
    if (postponement && !isNeededEarlier) postponements.set(dose, postponement);
  }
  return postponeDoses(national, postponements);
}

/** The alternative series that `shot` starts if the unstarted series of `progress` ignores its vaccine. */
function findStartedAlternative(progress: SeriesProgress, shot: Shot): SeriesProgress | undefined {
  const { track, series } = progress;
  const dose = createShotDose(shot);
  if (isDoseOfSeries(series, dose) || listValidDoses(progress).length > 0) return undefined;
  const started = track.series
    .filter((other) => isDoseOfSeries(other, dose))
    .map((other) => evaluateDose(evaluateDoses(track, other), dose))
    .filter((other) => listValidDoses(other).length > 0);
  return selectSeries(started, dose.day);
}

function reprojectRoutineDoses(projection: TrackProjection, shot: Shot): TrackProjection {
  const nextDose = findAffectedDose(projection, shot);
  if (!nextDose) return projection;
  const progress =
    findStartedAlternative(nextDose.progress, shot) ??
    evaluateSurplus(projection, shot)[0]?.progress;
  return progress
    ? reprojectFromProgress(projection, nextDose, progress, shot.doses[0].plannedDay)
    : projection;
}

/**
 * Projects the routine doses after a trip's shot again, as logging it would. The trip's doses from the
 * next of them on are planned once that one is logged.
 */
export function applyTravelShot(projections: TrackProjection[], shot: Shot): TrackProjection[] {
  const [{ progress, plannedDay }] = shot.doses;
  const diseaseIds = progress.track.subject.findVaccine(shot.vaccineId)?.diseaseIds ?? [];
  const reprojected = projections.map((projection) =>
    diseaseIds.includes(projection.track.diseaseId)
      ? reprojectRoutineDoses(projection, shot)
      : projection,
  );
  if (reprojected.every((projection, index) => projection === projections[index]))
    return projections;
  const national = reprojected.filter(
    ({ track }) => track.kind !== 'travel' && diseaseIds.includes(track.diseaseId),
  );
  return reprojected.map((projection) =>
    projection.track.kind === 'travel' && diseaseIds.includes(projection.track.diseaseId)
      ? removeDosesFromNationalDay(projection, national, plannedDay)
      : projection,
  );
}
