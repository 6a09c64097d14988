import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';
import { groupBy } from '@/domain/utils/group_by';

import type { TripDeadline } from '../schedule_types';
import type { HistoryDose, PlannedDose, Track, TrackProjection } from './engine_types';
import { evaluateDoses } from './evaluate_doses';
import { planVisits } from './plan_visits';
import { projectSeries } from './project';
import { removeDosesFromNationalDay } from './reproject';
import { createProjectedDose } from './series_progress';
import { getNarrowVaccineId, listVisits, type VaccineContext } from './shots';
import { postponeForTrips } from './travel_shots';

export function findOpenDose({ plannedDoses }: TrackProjection): PlannedDose | undefined {
  return plannedDoses.find(({ skip }) => !skip);
}

export function withoutOpenDoses(projection: TrackProjection): TrackProjection {
  return { ...projection, plannedDoses: projection.plannedDoses.filter(({ skip }) => skip) };
}

function getOpenDay(projection: TrackProjection): DayNumber {
  return findOpenDose(projection)?.plannedDay ?? Infinity;
}

function meetsDeadline({ plannedDoses }: TrackProjection, deadline: TripDeadline): boolean {
  const timelyDoses = plannedDoses.filter(
    ({ skip, plannedDay }) => !skip && plannedDay <= deadline.lastDay,
  );
  return timelyDoses.length >= deadline.doseCount;
}

/**
 * A trip adds no dose that the national schedule gives in time. Its doses from the next national one
 * on are planned once that one is logged.
 */
function removeCoveredTravelDoses(
  projection: TrackProjection,
  national: readonly TrackProjection[],
): TrackProjection {
  const isCovered = projection.progress?.series.deadlines?.some((deadline) =>
    national.some((other) => meetsDeadline(other, deadline)),
  );
  return isCovered
    ? withoutOpenDoses(projection)
    : removeDosesFromNationalDay(projection, national);
}

function getPastDueDay(projection: TrackProjection): DayNumber {
  return findOpenDose(projection)?.forecast.pastDueDay ?? Infinity;
}

/** Of one disease's trips, only the one with the earliest dose, then deadline, keeps its open doses. */
function keepEarliestTrip(trips: readonly TrackProjection[]): TrackProjection[] {
  const [earliest] = [...trips].sort(
    (first, second) =>
      getOpenDay(first) - getOpenDay(second) || getPastDueDay(first) - getPastDueDay(second),
  );
  return trips.map((trip) => (trip === earliest ? trip : withoutOpenDoses(trip)));
}

/** While a pregnancy series has an open dose, it stands for the routine doses of those months. */
function removeDosesDuringPregnancy(
  projection: TrackProjection,
  sameDiseaseProjections: readonly TrackProjection[],
): TrackProjection {
  const pregnancy = sameDiseaseProjections.find(
    (other) => other.track.kind === 'pregnancy' && findOpenDose(other),
  );
  return pregnancy && getOpenDay(projection) < pregnancy.track.endDay
    ? withoutOpenDoses(projection)
    : projection;
}

/** Removes the open doses for which a parallel track of the same disease stands. */
function removeDuplicateDoses(projections: TrackProjection[]): TrackProjection[] {
  if (projections.length === 1) return projections;
  const national = projections
    .filter(({ track }) => track.kind !== 'travel')
    .map((projection) =>
      projection.track.kind === 'routine'
        ? removeDosesDuringPregnancy(projection, projections)
        : projection,
    );
  const trips = projections.filter(({ track }) => track.kind === 'travel');
  if (trips.length === 0) return national;
  const postponed = postponeForTrips(national, trips);
  return [
    ...postponed,
    ...keepEarliestTrip(trips.map((trip) => removeCoveredTravelDoses(trip, postponed))),
  ];
}

function getLastOpenDay({ plannedDoses }: TrackProjection): DayNumber {
  return plannedDoses.findLast(({ skip }) => !skip)?.plannedDay ?? -Infinity;
}

function keepDoses(
  projection: TrackProjection,
  isKept: (day: DayNumber) => boolean,
): TrackProjection {
  const plannedDoses = projection.plannedDoses.filter(
    ({ skip, plannedDay }) => skip || isKept(plannedDay),
  );
  return { ...projection, plannedDoses };
}

/** The tracks of the same trip and vaccine, which share a `sourceId`. Includes `projection`. */
function listSiblings(
  projection: TrackProjection,
  projections: readonly TrackProjection[],
): TrackProjection[] {
  const sourceId = projection.progress?.series.sourceId;
  return projections.filter(
    ({ track, progress }) =>
      track.occurrence === projection.track.occurrence && progress?.series.sourceId === sourceId,
  );
}

/** True if the vaccine for the doses that `siblings` have on `day` omits one of their diseases. */
function isNarrowedOn(
  context: VaccineContext,
  siblings: readonly TrackProjection[],
  day: DayNumber,
): boolean {
  const doses = siblings.flatMap(({ plannedDoses }) =>
    plannedDoses.filter(({ plannedDay }) => plannedDay === day),
  );
  const diseaseIds = doses.map(({ progress }) => progress.track.diseaseId);
  const vaccineId = getNarrowVaccineId(context, doses[0]?.vaccineId ?? null, diseaseIds);
  return siblings.some(
    ({ track }) =>
      track.subject.findVaccine(vaccineId)?.diseaseIds.includes(track.diseaseId) === false,
  );
}

/**
 * Keeps a trip's vaccine from narrowing, such as MenACWY to MenC. A dose that remains in part of its
 * tracks is restored from `originals` in the others, and dropped if they have none on its day.
 */
function alignTravelTracks(
  context: VaccineContext,
  projections: TrackProjection[],
  originals: readonly TrackProjection[],
): TrackProjection[] {
  if (!projections.some(({ track }) => track.kind === 'travel')) return projections;
  const restored = projections.map((projection) => {
    if (projection.track.kind !== 'travel') return projection;
    const siblings = listSiblings(projection, projections);
    const lastDay = Math.max(...siblings.map(getLastOpenDay));
    const original = originals.find(({ track }) => track === projection.track);
    return original && isNarrowedOn(context, siblings, lastDay)
      ? keepDoses(original, (day) => day <= lastDay)
      : projection;
  });
  return restored.map((projection) => {
    if (projection.track.kind !== 'travel') return projection;
    const siblings = listSiblings(projection, restored);
    return keepDoses(projection, (day) => !isNarrowedOn(context, siblings, day));
  });
}

/** The planned shots against the track's disease, oldest first. */
function listProjectedDoses(track: Track, projections: readonly TrackProjection[]): HistoryDose[] {
  return listVisits(projections).flatMap(({ day, shots }) =>
    shots
      .filter(({ vaccineId }) =>
        track.subject.findVaccine(vaccineId)?.diseaseIds.includes(track.diseaseId),
      )
      .map(({ vaccineId }) => createProjectedDose(track, vaccineId, day)),
  );
}

/** Projects, from its start age, a track that continues a series that ends by age: late polio. */
function projectSuccessorTrack(
  projection: TrackProjection,
  projections: readonly TrackProjection[],
): TrackProjection {
  const { track, progress, plannedDoses } = projection;
  const startAge = progress?.series.minStartAge;
  if (!startAge || plannedDoses.length > 0 || track.occurrence === null) return projection;
  const startDay = addDurationToDay(track.originDay, startAge);
  const hasPredecessor = projections.some(
    (other) => other.isAgedOut && other.track.diseaseId === track.diseaseId,
  );
  if (startDay <= track.subject.today || !hasPredecessor) return projection;

  const projectedDoses = listProjectedDoses(track, projections);
  const projectedTrack = { ...track, doses: [...track.doses, ...projectedDoses] };
  const started = evaluateDoses(projectedTrack, progress.series);
  const successor = projectSeries([], started, startDay, projectedDoses.length > 0);
  return successor.plannedDoses.length > 0 ? { ...successor, track, progress } : projection;
}

/** Applies the rules that span several tracks. */
export function reconcileTracks(
  context: VaccineContext,
  projections: readonly TrackProjection[],
): TrackProjection[] {
  const byDisease = groupBy(projections, ({ track }) => track.diseaseId);
  const remaining = [...byDisease.values()].flatMap(removeDuplicateDoses);
  const planned = planVisits(context, alignTravelTracks(context, remaining, projections));
  const continued = planned.map((projection) => projectSuccessorTrack(projection, planned));
  const hasSuccessor = continued.some((projection, index) => projection !== planned[index]);
  return hasSuccessor ? planVisits(context, continued) : planned;
}
