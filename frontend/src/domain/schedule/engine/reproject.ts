import type { DayNumber } from '@/domain/dates/calendar_date';

import type { DueReason } from '../schedule_types';
import type { PlannedDose, SeriesProgress, TrackProjection } from './engine_types';
import { projectSeries } from './project';
import { getVaccineId, isRecurringRule } from './rule_limits';
import { assumeProjectedDose } from './evaluate_doses';

export interface Postponement {
  day: DayNumber;
  reason: DueReason;
}

function listEarlierDoses({ plannedDoses }: TrackProjection, dose: PlannedDose): PlannedDose[] {
  return plannedDoses.slice(0, plannedDoses.indexOf(dose));
}

/** Projects `dose` and the later ones again from `progress`, as assessed on `day`. */
export function reprojectFromProgress(
  projection: TrackProjection,
  dose: PlannedDose,
  progress: SeriesProgress,
  day: DayNumber,
): TrackProjection {
  const { plannedDoses, isAgedOut } = projectSeries([], progress, day, dose.isProjected);
  return {
    ...projection,
    plannedDoses: [...listEarlierDoses(projection, dose), ...plannedDoses],
    isAgedOut,
  };
}

/** Replaces `original` with `replacement` and projects the later doses again from its day. */
export function replaceDose(
  projection: TrackProjection,
  original: PlannedDose,
  replacement: PlannedDose,
): TrackProjection {
  const plannedDoses = [...listEarlierDoses(projection, original), replacement];
  if (isRecurringRule(replacement.forecast.rule)) return { ...projection, plannedDoses };

  const later = projectSeries([], assumeProjectedDose(replacement), replacement.plannedDay, true);
  plannedDoses.push(...later.plannedDoses);
  return { ...projection, plannedDoses, isAgedOut: later.isAgedOut };
}

function postponeDose(
  projection: TrackProjection,
  dose: PlannedDose,
  { day, reason }: Postponement,
): TrackProjection {
  const { progress, forecast, isProjected } = dose;
  if (isProjected && day >= forecast.endDay) {
    return { ...projection, plannedDoses: listEarlierDoses(projection, dose), isAgedOut: true };
  }
  return replaceDose(projection, dose, {
    ...dose,
    plannedDay: day,
    vaccineId: getVaccineId(progress, forecast.rule, day),
    forecast: day > forecast.dueDay ? { ...forecast, dueDay: day, dueReason: reason } : forecast,
  });
}

/** Applies the first postponement of each track; its later doses are projected again. */
export function postponeDoses(
  projections: readonly TrackProjection[],
  postponements: ReadonlyMap<PlannedDose, Postponement>,
): TrackProjection[] {
  return projections.map((projection) => {
    for (const dose of projection.plannedDoses) {
      const postponement = postponements.get(dose);
      if (postponement) return postponeDose(projection, dose, postponement);
    }
    return projection;
  });
}

/** Removes a trip's open doses from the day of the first dose of `national` after `afterDay`. */
export function removeDosesFromNationalDay(
  projection: TrackProjection,
  national: readonly TrackProjection[],
  afterDay: DayNumber = -Infinity,
): TrackProjection {
  const nationalDays = national
    .flatMap(({ plannedDoses }) => plannedDoses)
    .filter(({ skip, plannedDay }) => !skip && plannedDay > afterDay)
    .map(({ plannedDay }) => plannedDay);
  const nationalDay = Math.min(...nationalDays);
  const plannedDoses = projection.plannedDoses.filter(
    ({ skip, plannedDay }) => skip || plannedDay < nationalDay,
  );
  return { ...projection, plannedDoses };
}
