import type { PlannedDose, SeriesProgress, Track, TrackProjection } from './engine_types';
import { projectTrack } from './project';

function hasSameElements<Element>(first: readonly Element[], second: readonly Element[]): boolean {
  return (
    first.length === second.length && first.every((element, index) => element === second[index])
  );
}

/** True for two diseases with the same series, doses and no skips, such as measles and rubella. */
function hasSameInputs(first: Track, second: Track): boolean {
  return (
    first.occurrence === second.occurrence &&
    first.endDay === second.endDay &&
    first.seasonYear === null &&
    first.skips.length + second.skips.length === 0 &&
    hasSameElements(first.series, second.series) &&
    hasSameElements(first.doses, second.doses)
  );
}

function copyProjection(projection: TrackProjection, track: Track): TrackProjection {
  const copyProgress = ({ series, ruleIndex, history }: SeriesProgress): SeriesProgress => ({
    track,
    series,
    ruleIndex,
    history,
  });
  // The fields are listed because an object spread is slow without a JIT compiler.
  const copyDose = (dose: PlannedDose): PlannedDose => {
    const { progress, forecast, skip, plannedDay, vaccineId, isProjected, isCovered } = dose;
    return {
      progress: copyProgress(progress),
      forecast,
      skip,
      plannedDay,
      vaccineId,
      isProjected,
      isCovered,
    };
  };
  const { progress, plannedDoses, isCatchUp, isAgedOut } = projection;
  return {
    track,
    progress: progress && copyProgress(progress),
    plannedDoses: plannedDoses.map(copyDose),
    isCatchUp,
    isAgedOut,
  };
}

/** Projects each track, or copies the projection of the preceding one if its inputs are the same. */
export function projectTracks(tracks: readonly Track[]): TrackProjection[] {
  const projections: TrackProjection[] = [];
  for (const track of tracks) {
    const previous = projections.at(-1);
    projections.push(
      previous && hasSameInputs(previous.track, track)
        ? copyProjection(previous, track)
        : projectTrack(track),
    );
  }
  return projections;
}
