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
import { listVisits, type VaccineContext } from './shots';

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
  return [
    ...national,
    ...keepEarliestTrip(trips.map((trip) => removeCoveredTravelDoses(trip, national))),
  ];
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
  const planned = planVisits(context, [...byDisease.values()].flatMap(removeDuplicateDoses));
  const continued = planned.map((projection) => projectSuccessorTrack(projection, planned));
  const hasSuccessor = continued.some((projection, index) => projection !== planned[index]);
  return hasSuccessor ? planVisits(context, continued) : planned;
}
