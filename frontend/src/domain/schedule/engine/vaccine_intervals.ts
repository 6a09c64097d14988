import type { TrackProjection } from './engine_types';
import { reprojectFromProgress } from './reproject';
import { createShotDose, findAffectedDose } from './shot_effects';
import type { Shot } from './shots';

/** A track with planned doses whose intervals count from the latest dose of certain vaccines. */
export interface IntervalTrack {
  projection: TrackProjection;
  intervalCvxCodes: readonly string[];
}

export function listIntervalTracks(projections: readonly TrackProjection[]): IntervalTrack[] {
  return projections
    .filter(({ plannedDoses }) => plannedDoses.some(({ forecast }) => forecast.rule.intervals))
    .map((projection) => ({
      projection,
      intervalCvxCodes: projection.plannedDoses
        .flatMap(({ forecast }) => forecast.rule.intervals ?? [])
        .flatMap(({ fromCvxCodes }) => fromCvxCodes ?? []),
    }))
    .filter(({ intervalCvxCodes }) => intervalCvxCodes.length > 0);
}

/** Counts the track's intervals from a shot against another disease: Tdap after a late Td dose. */
export function applyVaccineInterval(
  { projection, intervalCvxCodes }: IntervalTrack,
  shot: Shot,
): TrackProjection {
  const cvxCodes = projection.track.subject.findVaccine(shot.vaccineId)?.equivalentCvxCodes ?? [];
  const startsInterval = cvxCodes.some((code) => intervalCvxCodes.includes(code));
  const nextDose = startsInterval ? findAffectedDose(projection, shot) : undefined;
  if (!nextDose) return projection;

  const dose = createShotDose(shot);
  const { track } = nextDose.progress;
  const subject = { ...track.subject, doses: [...track.subject.doses, dose] };
  const progress = { ...nextDose.progress, track: { ...track, subject } };
  return reprojectFromProgress(projection, nextDose, progress, dose.day);
}
