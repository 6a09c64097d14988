import type { DayNumber } from '@/domain/dates/calendar_date';

import { LIVE_VACCINE_SPACING_DAYS } from '../live_vaccines';
import type { PlannedDose, TrackProjection } from './project';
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

/**
 * A trip adds no dose that another track asks for as early, and a pregnancy dose stands for a
 * routine dose on the same day.
 */
function removeDuplicateDoses(projections: readonly TrackProjection[]): TrackProjection[] {
  if (projections.every(({ track }) => track.kind === 'routine')) return [...projections];
  return projections.map((projection, index) => {
    const { kind, diseaseId } = projection.track;
    const openDay = getOpenDay(projection);
    const isReplacedBy = (other: TrackProjection, otherIndex: number): boolean => {
      if (other.track.diseaseId !== diseaseId) return false;
      const otherDay = getOpenDay(other);
      if (kind === 'travel')
        return otherDay < openDay || (otherDay === openDay && otherIndex < index);
      return kind === 'routine' && other.track.kind === 'pregnancy' && otherDay === openDay;
    };
    if (!projections.some(isReplacedBy)) return projection;
    if (kind === 'travel') return withoutOpenDoses(projection);
    const openDose = findOpenDose(projection);
    const plannedDoses = projection.plannedDoses.filter((dose) => dose !== openDose);
    return { ...projection, plannedDoses };
  });
}

function isOpenLiveDose({ progress, forecast, skip, plannedDay }: PlannedDose): boolean {
  const vaccineId = getVaccineId(progress, forecast.rule, plannedDay);
  return !skip && progress.track.subject.needsLiveSpacing(vaccineId);
}

/** Postpones a future live dose that would follow another one too closely. */
function spaceLiveDoses(projections: readonly TrackProjection[]): TrackProjection[] {
  const liveDoses = projections
    .flatMap(({ plannedDoses }) => plannedDoses.filter(isOpenLiveDose))
    .filter(({ plannedDay, progress }) => plannedDay > progress.track.subject.today)
    .sort((first, second) => first.plannedDay - second.plannedDay);

  const postponedDoses = new Map<PlannedDose, PlannedDose>();
  let visitDay = -Infinity;
  for (const dose of liveDoses) {
    if (dose.plannedDay > visitDay) {
      visitDay = Math.max(dose.plannedDay, visitDay + LIVE_VACCINE_SPACING_DAYS);
    }
    if (visitDay === dose.plannedDay || dose.progress.track.kind === 'travel') continue;
    postponedDoses.set(dose, {
      ...dose,
      plannedDay: visitDay,
      forecast: { ...dose.forecast, dueDay: visitDay, dueReason: { code: 'live_vaccine' } },
    });
  }
  if (postponedDoses.size === 0) return [...projections];
  return projections.map((projection) => ({
    ...projection,
    plannedDoses: projection.plannedDoses.map((dose) => postponedDoses.get(dose) ?? dose),
  }));
}

/** Applies the rules that span several tracks. */
export function reconcileTracks(projections: readonly TrackProjection[]): TrackProjection[] {
  return spaceLiveDoses(removeDuplicateDoses(projections));
}
