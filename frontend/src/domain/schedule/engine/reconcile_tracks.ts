import type { DayNumber } from '@/domain/dates/calendar_date';
import { groupBy } from '@/domain/utils/group_by';

import { LIVE_VACCINE_SPACING_DAYS } from '../live_vaccines';
import { spaceCombinations } from './combination_spacing';
import { type PlannedDose, postponeDose, reprojectFromDose, type TrackProjection } from './project';
import { getVaccineId } from './rule_limits';

export function findOpenDose({ plannedDoses }: TrackProjection): PlannedDose | undefined {
  return plannedDoses.find(({ skip }) => !skip);
}

export function withoutOpenDoses(projection: TrackProjection): TrackProjection {
  return { ...projection, plannedDoses: projection.plannedDoses.filter(({ skip }) => skip) };
}

function getOpenDay(projection: TrackProjection): DayNumber {
  return findOpenDose(projection)?.plannedDay ?? Infinity;
}

/** A trip adds no dose that another track, or an earlier trip, asks for as early. */
function removeCoveredTravelDoses(
  projection: TrackProjection,
  sameDiseaseProjections: readonly TrackProjection[],
): TrackProjection {
  const earliestDay = Math.min(...sameDiseaseProjections.map(getOpenDay));
  const earliest = sameDiseaseProjections.find((other) => getOpenDay(other) === earliestDay);
  return earliest === projection ? projection : withoutOpenDoses(projection);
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

function removeDuplicateDoses(projections: readonly TrackProjection[]): TrackProjection[] {
  const byDisease = groupBy(projections, ({ track }) => track.diseaseId);
  return [...byDisease.values()].flatMap((group) => {
    const remaining = group.map((projection) =>
      projection.track.kind === 'routine'
        ? removeDosesDuringPregnancy(projection, group)
        : projection,
    );
    return remaining.map((projection) =>
      projection.track.kind === 'travel'
        ? removeCoveredTravelDoses(projection, remaining)
        : projection,
    );
  });
}

function isOpenLiveDose({ progress, forecast, skip, plannedDay }: PlannedDose): boolean {
  const vaccineId = getVaccineId(progress, forecast.rule, plannedDay);
  return !skip && progress.track.subject.needsLiveSpacing(vaccineId);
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
function spaceLiveDoses(projections: TrackProjection[]): TrackProjection[] {
  const liveDoses = projections.flatMap(({ plannedDoses }) => plannedDoses.filter(isOpenLiveDose));
  const visitDay = [...new Set(liveDoses.map(({ plannedDay }) => plannedDay))]
    .sort((first, second) => first - second)
    .find((day) => liveDoses.some((dose) => hasLiveConflict(dose, day)));
  if (visitDay === undefined) return projections;

  const allowedDay = visitDay + LIVE_VACCINE_SPACING_DAYS;
  const spacedProjections = projections.map((projection) => {
    const dose = projection.plannedDoses.find(
      (candidate) => hasLiveConflict(candidate, visitDay) && isOpenLiveDose(candidate),
    );
    if (!dose) return projection;
    const postponed = postponeDose(dose, allowedDay, { code: 'live_vaccine' });
    return reprojectFromDose(projection, dose, postponed);
  });
  return spaceLiveDoses(spacedProjections);
}

/** Applies the rules that span several tracks. */
export function reconcileTracks(projections: readonly TrackProjection[]): TrackProjection[] {
  return spaceLiveDoses(spaceCombinations(removeDuplicateDoses(projections)));
}
