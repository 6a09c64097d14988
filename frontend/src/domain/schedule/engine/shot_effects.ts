import { addDurationToDay } from '@/domain/dates/duration';

import { isNoRecordDay } from '../item_status';
import { isEarlyBooster } from './dose_problems';
import type {
  DoseForecast,
  EvaluatedDose,
  HistoryDose,
  PlannedDose,
  SeriesProgress,
  TrackProjection,
} from './engine_types';
import { evaluateDose } from './evaluate_doses';
import { computeDoseDates } from './forecast';
import { postponeDoses, type Postponement, replaceDose, reprojectFromProgress } from './reproject';
import { findPreviousDose, isBoosterRule, isDoseOfSeries } from './rule_limits';
import { createProjectedDose, getRule } from './series_progress';
import {
  getNarrowVaccineId,
  listSurplusDiseaseIds,
  replaceVaccines,
  type Shot,
  type VaccineContext,
} from './shots';

/** A longer wait, or any wait in early infancy, costs more protection than one repeated dose. */
const MAX_WAIT_DAYS = 56;
const MIN_WAIT_AGE = 'P6M';
const MAX_BOOSTER_WAIT_DAYS = 184;

/** A shot's evaluation in a track that plans no dose for its visit. */
interface SurplusEvaluation {
  projection: TrackProjection;
  /** The track's first planned dose after the visit. */
  nextDose: PlannedDose;
  /** The series after the shot. */
  progress: SeriesProgress;
  evaluated: EvaluatedDose;
}

/** A shot with no record may have been given years ago, so no series' next dose relies on it. */
function hasNoRecord({ doses }: Shot): boolean {
  return doses.some(({ forecast, progress, isProjected }) => {
    return !isProjected && isNoRecordDay(forecast.dueDay, progress.track.subject.today);
  });
}

/** Finds the track's first dose after `shot`, unless the track has one at the same visit. */
function findAffectedDose(projection: TrackProjection, shot: Shot): PlannedDose | undefined {
  const day = shot.doses[0].plannedDay;
  const dose = projection.plannedDoses.find(({ skip, plannedDay }) => !skip && plannedDay >= day);
  if (!dose || dose.plannedDay === day || projection.track.kind !== 'routine') return undefined;
  const lastDoseDay = dose.progress.history.at(-1)?.dose.day ?? -Infinity;
  return lastDoseDay < day && (dose.isProjected || !hasNoRecord(shot)) ? dose : undefined;
}

function createShotDose({ vaccineId, doses: [{ progress, plannedDay }] }: Shot): HistoryDose {
  return createProjectedDose(progress.track, vaccineId, plannedDay);
}

function evaluateSurplus(projection: TrackProjection, shot: Shot): SurplusEvaluation[] {
  const nextDose = findAffectedDose(projection, shot);
  const dose = createShotDose(shot);
  if (!nextDose || !isDoseOfSeries(nextDose.progress.series, dose)) return [];
  const progress = evaluateDose(nextDose.progress, dose);
  const evaluated = progress.history.at(-1);
  return evaluated ? [{ projection, nextDose, progress, evaluated }] : [];
}

/** The forecast of the rule against which the shot was evaluated. */
function getTargetForecast({ nextDose, evaluated }: SurplusEvaluation): DoseForecast {
  const { ruleIndex, dose } = evaluated;
  if (ruleIndex === nextDose.forecast.ruleIndex) return nextDose.forecast;
  const rule = getRule(nextDose.progress, ruleIndex);
  const dates = computeDoseDates(nextDose.progress, rule, dose.day);
  return { ...dates, status: 'open', rule, ruleIndex };
}

function isBoosterShot({ doses }: Shot): boolean {
  return doses.every(({ forecast }) => isBoosterRule(forecast.rule));
}

function causesWarning(shot: Shot, { progress, evaluated }: SurplusEvaluation): boolean {
  if (!evaluated.problem || evaluated.outcome === 'extra') return false;
  return (
    evaluated.outcome === 'valid' || isBoosterShot(shot) || !isEarlyBooster(progress, evaluated)
  );
}

/** Finds the day from which the shot counts, if it should wait: MenACWY after a late MenC dose. */
function findPostponement(shot: Shot, evaluation: SurplusEvaluation): Postponement | undefined {
  const { nextDose, evaluated } = evaluation;
  const { day } = evaluated.dose;
  const previous = findPreviousDose(nextDose.progress)?.dose;
  const followsOtherVaccine = !!previous && previous.vaccineId !== shot.vaccineId;
  const isWarned = causesWarning(shot, evaluation);
  if (!isWarned && (evaluated.outcome === 'valid' || !followsOtherVaccine)) return undefined;

  const { earliestDay, dueReason } = getTargetForecast(evaluation);
  const maxWaitDays = isWarned && isBoosterShot(shot) ? MAX_BOOSTER_WAIT_DAYS : MAX_WAIT_DAYS;
  const canWait =
    earliestDay > day &&
    earliestDay - day <= maxWaitDays &&
    day >= addDurationToDay(nextDose.progress.track.originDay, MIN_WAIT_AGE) &&
    shot.doses.every(({ forecast }) => earliestDay < forecast.endDay);
  return canWait ? { day: earliestDay, reason: dueReason } : undefined;
}

/** Gives each of the shot's doses the narrowest vaccine for its own disease. */
function splitShot(
  context: VaccineContext,
  projections: TrackProjection[],
  { vaccineId, doses }: Shot,
): TrackProjection[] {
  const getPartId = ({ progress }: PlannedDose): string | null =>
    getNarrowVaccineId(context, vaccineId, [progress.track.diseaseId]);
  return replaceVaccines(projections, new Map(doses.map((dose) => [dose, getPartId(dose)])));
}

/** A shot that counts covers the track's next dose. Any other only restarts its interval. */
function applyEvaluation(shot: Shot, evaluation: SurplusEvaluation): TrackProjection {
  const { projection, nextDose, progress, evaluated } = evaluation;
  const { day } = evaluated.dose;
  if (evaluated.outcome !== 'valid') {
    return reprojectFromProgress(projection, nextDose, progress, day);
  }
  const forecast = getTargetForecast(evaluation);
  return replaceDose(projection, nextDose, {
    ...nextDose,
    // A dose counts before its earliest day if that day derives from a reported dose.
    forecast: { ...forecast, earliestDay: Math.min(forecast.earliestDay, day) },
    plannedDay: day,
    vaccineId: shot.vaccineId,
    isCovered: true,
  });
}

/**
 * Applies a combination to the tracks of its surplus diseases, as logging it would. One that would
 * carry a warning is postponed or split instead. Returns `projections` if no track is affected.
 */
export function applySurplusDiseases(
  context: VaccineContext,
  projections: TrackProjection[],
  shot: Shot,
): TrackProjection[] {
  const surplusIds = listSurplusDiseaseIds(context.catalogue, shot);
  if (surplusIds.length === 0) return projections;
  const evaluations = projections
    .filter(({ track }) => surplusIds.includes(track.diseaseId))
    .flatMap((projection) => evaluateSurplus(projection, shot));
  if (evaluations.length === 0) return projections;

  const [postponement] = evaluations
    .flatMap((evaluation) => findPostponement(shot, evaluation) ?? [])
    .sort((first, second) => second.day - first.day);
  if (postponement) {
    return postponeDoses(projections, new Map(shot.doses.map((dose) => [dose, postponement])));
  }
  if (evaluations.some((evaluation) => causesWarning(shot, evaluation))) {
    return splitShot(context, projections, shot);
  }
  return projections.map((projection) => {
    const evaluation = evaluations.find((candidate) => candidate.projection === projection);
    return evaluation ? applyEvaluation(shot, evaluation) : projection;
  });
}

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
