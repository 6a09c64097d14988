import type { DayNumber } from '@/domain/dates/calendar_date';

import { spaceDoses } from './dose_spacing';
import type { PlannedDose, TrackProjection } from './engine_types';
import {
  applySurplusDiseases,
  applyVaccineInterval,
  type IntervalTrack,
  listIntervalTracks,
} from './shot_effects';
import {
  listVisits,
  replaceVaccines,
  selectVaccines,
  type Shot,
  type VaccineContext,
} from './shots';

/** Applies `shot` to the tracks that have no dose in it. Returns `projections` if none changes. */
function applyShot(
  context: VaccineContext,
  projections: TrackProjection[],
  intervalTracks: readonly IntervalTrack[],
  shot: Shot,
): TrackProjection[] {
  if (shot.doses[0].progress.track.kind !== 'routine') return projections;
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
 * Spaces the open doses and selects the vaccines of each visit. A visit after `appliedUntilDay` that
 * affects the later doses of other tracks is applied to them, and planning starts again.
 */
export function planVisits(
  context: VaccineContext,
  unspacedProjections: TrackProjection[],
  appliedUntilDay: DayNumber = -Infinity,
): TrackProjection[] {
  const projections = spaceDoses(unspacedProjections);
  const intervalTracks = listIntervalTracks(projections);
  const vaccineIds = new Map<PlannedDose, string | null>();
  for (const visit of listVisits(projections)) {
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
