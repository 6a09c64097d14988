import type { DayNumber } from '@/domain/dates/calendar_date';

import { findBoosterPostponements, spaceLiveDoses } from './dose_spacing';
import type { PlannedDose, TrackProjection } from './engine_types';
import { postponeDoses } from './reproject';
import { applySurplusDiseases } from './shot_effects';
import {
  listVisits,
  replaceVaccines,
  selectVaccines,
  type Shot,
  type VaccineContext,
} from './shots';
import { applyTravelShot } from './travel_shots';
import { applyVaccineInterval, type IntervalTrack, listIntervalTracks } from './vaccine_intervals';

/** Applies `shot` to the tracks that have no dose in it. Returns `projections` if none changes. */
function applyShot(
  context: VaccineContext,
  projections: TrackProjection[],
  intervalTracks: readonly IntervalTrack[],
  shot: Shot,
): TrackProjection[] {
  const { kind } = shot.doses[0].progress.track;
  if (kind === 'travel') return applyTravelShot(projections, shot);
  if (kind === 'pregnancy') return projections;
  let result = applySurplusDiseases(context, projections, shot);
  for (const intervalTrack of intervalTracks) {
    const { projection } = intervalTrack;
    const updated = applyVaccineInterval(intervalTrack, shot);
    if (updated === projection) continue;
    result = result.map((other) => (other === projection ? updated : other));
  }
  return result;
}

/**
 * Goes through the visits in date order and selects their vaccines. Planning starts again after
 * each visit that changes later doses: one whose boosters are postponed, or one after
 * `appliedUntilDay` whose shots affect other tracks.
 */
export function planVisits(
  context: VaccineContext,
  unspacedProjections: TrackProjection[],
  appliedUntilDay: DayNumber = -Infinity,
): TrackProjection[] {
  const projections = spaceLiveDoses(unspacedProjections);
  const boosterPostponements = [...findBoosterPostponements(projections)];
  const intervalTracks = listIntervalTracks(projections);
  const vaccineIds = new Map<PlannedDose, string | null>();
  for (const visit of listVisits(projections)) {
    const postponements = boosterPostponements.filter(([dose]) => dose.plannedDay === visit.day);
    if (postponements.length > 0) {
      const postponed = postponeDoses(projections, new Map(postponements));
      return planVisits(context, postponed, appliedUntilDay);
    }

    let updated = projections;
    for (const shot of selectVaccines(context, visit.shots)) {
      for (const dose of shot.doses) {
        if (dose.vaccineId !== shot.vaccineId) vaccineIds.set(dose, shot.vaccineId);
      }
      if (visit.day > appliedUntilDay) {
        updated = applyShot(context, updated, intervalTracks, shot);
      }
    }
    if (updated !== projections) return planVisits(context, updated, visit.day);
  }
  return replaceVaccines(projections, vaccineIds);
}
