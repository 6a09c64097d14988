import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';

import { isNoRecordDay } from '../item_status';
import type { DueReason } from '../schedule_types';
import { isUnrelatedDose } from './attribute_doses';
import { isToleratedEarlyComponent } from './dose_problems';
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
import { hasCvxCode, isBoosterRule, isDoseOfSeries } from './rule_limits';
import { createProjectedDose, getRule } from './series_progress';
import {
  getNarrowVaccineId,
  listSurplusDiseaseIds,
  replaceVaccines,
  type Shot,
  type VaccineContext,
} from './shots';

/** A longer wait, or an avoidable one in early infancy, costs more protection than one repeated dose. */
export const MAX_WAIT_DAYS = 56;
export const MIN_WAIT_AGE = 'P6M';
const MAX_BOOSTER_WAIT_DAYS = 184;
const NEXT_DAY_REASON: DueReason = { code: 'minimum_interval', duration: 'P1D' };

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
export function findAffectedDose(projection: TrackProjection, shot: Shot): PlannedDose | undefined {
  const day = shot.doses[0].plannedDay;
  const dose = projection.plannedDoses.find(({ skip, plannedDay }) => !skip && plannedDay >= day);
  if (!dose || dose.plannedDay === day || projection.track.kind !== 'routine') return undefined;
  const lastDoseDay = dose.progress.history.at(-1)?.dose.day ?? -Infinity;
  return lastDoseDay < day && (dose.isProjected || !hasNoRecord(shot)) ? dose : undefined;
}

export function createShotDose({
  vaccineId,
  doses: [{ progress, plannedDay }],
}: Shot): HistoryDose {
  return createProjectedDose(progress.track, vaccineId, plannedDay);
}

export function evaluateSurplus(projection: TrackProjection, shot: Shot): SurplusEvaluation[] {
  const nextDose = findAffectedDose(projection, shot);
  const dose = createShotDose(shot);
  if (!nextDose || !isDoseOfSeries(nextDose.progress.series, dose)) return [];
  const progress = evaluateDose(nextDose.progress, dose);
  const evaluated = progress.history.at(-1);
  if (!evaluated || isUnrelatedDose(projection.track, evaluated)) return [];
  return [{ projection, nextDose, progress, evaluated }];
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

function causesWarning(shot: Shot, { nextDose, evaluated }: SurplusEvaluation): boolean {
  if (!evaluated.problem || evaluated.outcome === 'extra') return false;
  return isBoosterShot(shot) || !isToleratedEarlyComponent(nextDose.progress, evaluated);
}

/** True if the track of one of the shot's doses plans that dose's vaccine again. */
function hasLaterShot(projections: readonly TrackProjection[], { doses }: Shot): boolean {
  return doses.some((dose) =>
    projections
      .find(({ plannedDoses }) => plannedDoses.includes(dose))
      ?.plannedDoses.some(
        ({ vaccineId, plannedDay }) => vaccineId === dose.vaccineId && plannedDay > dose.plannedDay,
      ),
  );
}

/** True if waiting saves a separate injection: MenACWY after a late MenC dose, unless it repeats. */
function savesInjection(
  projections: readonly TrackProjection[],
  shot: Shot,
  { evaluated }: SurplusEvaluation,
): boolean {
  const isEarly = evaluated.outcome !== 'valid' || !!evaluated.problem;
  return isEarly && !hasLaterShot(projections, shot);
}

/** The narrowest vaccine for the disease of each of the shot's doses. */
function getSplitVaccineIds(
  context: VaccineContext,
  { vaccineId, doses }: Shot,
): Map<PlannedDose, string | null> {
  const getPartId = ({ progress }: PlannedDose): string | null =>
    getNarrowVaccineId(context, vaccineId, [progress.track.diseaseId]);
  return new Map(doses.map((dose) => [dose, getPartId(dose)]));
}

/** False if a part of the shot still covers `diseaseId`: pertussis never comes without tetanus. */
function canOmitDisease(context: VaccineContext, shot: Shot, diseaseId: string): boolean {
  return [...getSplitVaccineIds(context, shot).values()].every(
    (partId) => !findVaccine(context.catalogue, partId)?.diseaseIds.includes(diseaseId),
  );
}

function isAllowedOn({ doses }: Shot, day: DayNumber): boolean {
  return doses.every(({ forecast }) => day < forecast.endDay);
}

/** Finds the day from which the shot counts, if it can wait until then. */
function findPostponement(
  context: VaccineContext,
  shot: Shot,
  evaluation: SurplusEvaluation,
): Postponement | undefined {
  const { originDay, diseaseId } = evaluation.projection.track;
  const { day } = evaluation.evaluated.dose;
  const { earliestDay, dueReason } = getTargetForecast(evaluation);
  const isWarned = causesWarning(shot, evaluation);
  const maxWaitDays = isWarned && isBoosterShot(shot) ? MAX_BOOSTER_WAIT_DAYS : MAX_WAIT_DAYS;
  const canWait =
    earliestDay > day &&
    earliestDay - day <= maxWaitDays &&
    isAllowedOn(shot, earliestDay) &&
    (day >= addDurationToDay(originDay, MIN_WAIT_AGE) ||
      (isWarned && !canOmitDisease(context, shot, diseaseId)));
  return canWait ? { day: earliestDay, reason: dueReason } : undefined;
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

/** True if a rule of the shot sets its own interval from `dose`: none for Tdap after Td. */
function hasIntervalFromDose({ doses }: Shot, dose: HistoryDose): boolean {
  return doses.some(({ forecast }) =>
    forecast.rule.intervals?.some(({ fromCvxCodes = [] }) => hasCvxCode(dose, fromCvxCodes)),
  );
}

/** True if the shot would repeat an injection against one of `surplusIds` on the day it was given. */
function repeatsLoggedDose(shot: Shot, surplusIds: readonly string[]): boolean {
  const [{ progress, plannedDay }] = shot.doses;
  const { doses } = progress.track.subject;
  if (doses.at(-1)?.day !== plannedDay || hasNoRecord(shot)) return false;
  return doses.some(
    (dose) =>
      dose.day === plannedDay &&
      !dose.isOral &&
      dose.diseaseIds.some((diseaseId) => surplusIds.includes(diseaseId)) &&
      !hasIntervalFromDose(shot, dose),
  );
}

function postponeShot(
  projections: readonly TrackProjection[],
  { doses }: Shot,
  postponement: Postponement,
): TrackProjection[] {
  return postponeDoses(projections, new Map(doses.map((dose) => [dose, postponement])));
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
  const nextDay = shot.doses[0].plannedDay + 1;
  if (repeatsLoggedDose(shot, surplusIds) && isAllowedOn(shot, nextDay)) {
    // The visit on `nextDay` is planned in turn, and can postpone the shot further.
    return postponeShot(projections, shot, { day: nextDay, reason: NEXT_DAY_REASON });
  }
  const evaluations = projections
    .filter(({ track }) => surplusIds.includes(track.diseaseId))
    .flatMap((projection) => evaluateSurplus(projection, shot));
  if (evaluations.length === 0) return projections;

  const [postponement] = evaluations
    .filter(
      (evaluation) =>
        causesWarning(shot, evaluation) || savesInjection(projections, shot, evaluation),
    )
    .flatMap((evaluation) => findPostponement(context, shot, evaluation) ?? [])
    .sort((first, second) => second.day - first.day);
  if (postponement) return postponeShot(projections, shot, postponement);
  if (evaluations.some((evaluation) => causesWarning(shot, evaluation))) {
    return replaceVaccines(projections, getSplitVaccineIds(context, shot));
  }
  return projections.map((projection) => {
    const evaluation = evaluations.find((candidate) => candidate.projection === projection);
    return evaluation ? applyEvaluation(shot, evaluation) : projection;
  });
}
