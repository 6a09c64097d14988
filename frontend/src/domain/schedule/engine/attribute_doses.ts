import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';

import type { DoseProblem } from '../schedule_types';
import { isToleratedEarlyComponent } from './dose_problems';
import type { EvaluatedDose, HistoryDose, SeriesProgress, Track } from './engine_types';
import { findRoutineSeries } from './evaluate_doses';
import { addOptionalDuration, isBoosterRule, PRIMARY_DOSE_COUNT } from './rule_limits';
import { findDoseSeasonYear } from './seasons';
import { getRule, listValidDoses } from './series_progress';

const PERTUSSIS_COMPONENT_IDS = ['diphtheria', 'tetanus'];

/** A dose's evaluation in the one track that speaks for a disease. */
export interface AttributedDose {
  evaluated: EvaluatedDose;
  /** The series as it stood before the dose, in the dose's own season. */
  progress: SeriesProgress;
  /** The evaluation's problem, unless the dose's other diseases make it no cause for a warning. */
  problem: DoseProblem | null;
}

/** By dose, then by disease id. */
export type DoseAttributions = Map<HistoryDose, Map<string, AttributedDose>>;

/** False before the age from which a track's first dose can count, such as an adult track's. */
export function hasTrackBegun(track: Track, day: DayNumber): boolean {
  const series = findRoutineSeries(track);
  const firstRule = series?.rules[0];
  const minAge = series?.minStartAge ?? firstRule?.absoluteMinAge ?? firstRule?.minAge;
  return day >= addOptionalDuration(track.originDay, minAge, track.originDay);
}

/** True for a dose over a year before the track begins: it belongs to another schedule. */
export function isUnrelatedDose(track: Track, { dose, outcome }: EvaluatedDose): boolean {
  return outcome !== 'valid' && !hasTrackBegun(track, addDurationToDay(dose.day, 'P1Y'));
}

/** Tracks come in the order main, other routine, pregnancy, travel. */
function replacesAttribution(track: Track, next: EvaluatedDose, current: EvaluatedDose): boolean {
  if (!hasTrackBegun(track, next.dose.day)) return false;
  if (current.outcome === 'valid') return next.outcome === 'valid' && track.kind === 'pregnancy';
  return next.outcome === 'valid' || (next.outcome === 'invalid' && track.kind === 'routine');
}

function getProgressBefore(progress: SeriesProgress, historyIndex: number): SeriesProgress {
  const { track, series, ruleIndex, history } = progress;
  const day = history[historyIndex]?.dose.day ?? track.subject.today;
  return {
    series,
    ruleIndex,
    track: series.season ? { ...track, seasonYear: findDoseSeasonYear(series.season, day) } : track,
    history: history.slice(0, historyIndex),
  };
}

function isPrimaryDose({ evaluated, progress }: AttributedDose): boolean {
  return evaluated.outcome === 'valid' && !isBoosterRule(getRule(progress, evaluated.ruleIndex));
}

/**
 * Pertussis comes only with diphtheria and tetanus, which DT or Td can put ahead of it. Once their
 * primary doses are given, a dose that is on time for pertussis is not too early for them.
 */
function isNeededForPertussis(
  byDisease: Map<string, AttributedDose>,
  { evaluated, progress }: AttributedDose,
): boolean {
  const pertussis = byDisease.get('pertussis')?.evaluated;
  return (
    pertussis?.outcome === 'valid' &&
    !pertussis.problem &&
    evaluated.problem?.code !== 'vaccine_not_allowed' &&
    PERTUSSIS_COMPONENT_IDS.includes(progress.track.diseaseId) &&
    listValidDoses(progress).length >= PRIMARY_DOSE_COUNT &&
    progress.history.some(({ dose }) => dose.id !== null && !dose.diseaseIds.includes('pertussis'))
  );
}

/**
 * A combination that is needed for one disease is not too soon for another that needs no dose. As a
 * primary dose it is not too soon for a tolerated early component either.
 */
function removeIncidentalWarnings(byDisease: Map<string, AttributedDose>): void {
  if (byDisease.size === 1) return;
  for (const [diseaseId, attributed] of byDisease) {
    const { evaluated, progress } = attributed;
    if (!evaluated.problem) continue;
    if (isNeededForPertussis(byDisease, attributed)) {
      const keepsEvaluation =
        evaluated.outcome === 'valid' || evaluated.problem.code === 'same_day';
      if (keepsEvaluation) attributed.problem = null;
      else byDisease.delete(diseaseId);
      continue;
    }
    if (evaluated.problem.code !== 'too_soon') continue;
    const others = [...byDisease.values()].filter((other) => other !== attributed);
    const isIncidental =
      evaluated.outcome === 'extra'
        ? others.some((other) => other.evaluated.outcome === 'valid')
        : isToleratedEarlyComponent(progress, evaluated) && others.some(isPrimaryDose);
    if (!isIncidental) continue;
    if (evaluated.outcome === 'valid') attributed.problem = null;
    else byDisease.delete(diseaseId);
  }
}

/**
 * A dose that counts for a trip is not too young for the routine series, where it may be extra, nor too
 * soon if it counts there by the grace period.
 */
function removeTravelWarnings(attributions: DoseAttributions, { history }: SeriesProgress): void {
  for (const { dose, outcome, problem } of history) {
    const byDisease = attributions.get(dose);
    if (outcome !== 'valid' || !byDisease) continue;
    for (const [diseaseId, attributed] of byDisease) {
      const code = attributed.problem?.code;
      const isWithinGrace = code === 'too_soon' && attributed.evaluated.outcome === 'valid';
      if (code !== 'too_young' && !isWithinGrace) continue;
      if (attributed.evaluated.outcome === 'invalid') byDisease.delete(diseaseId);
      else if (!problem) attributed.problem = null;
    }
  }
}

function isValidBeyond(
  attributions: DoseAttributions,
  dose: HistoryDose,
  other: HistoryDose,
): boolean {
  return [...(attributions.get(dose) ?? [])].some(
    ([diseaseId, { evaluated }]) =>
      evaluated.outcome === 'valid' && !other.diseaseIds.includes(diseaseId),
  );
}

/**
 * A trip's dose and another on its day are no duplicates if each counts for a disease that the other
 * lacks, like MenACWY and MenBC. The disease that they share counts once.
 */
function removeOverlapWarnings(
  attributions: DoseAttributions,
  { track, history }: SeriesProgress,
): void {
  for (const { dose, outcome } of history) {
    if (outcome !== 'valid') continue;
    const otherDoses = track.subject.doses.filter(
      (other) =>
        other.day === dose.day &&
        isValidBeyond(attributions, dose, other) &&
        isValidBeyond(attributions, other, dose),
    );
    for (const other of otherDoses) {
      for (const diseaseId of dose.diseaseIds.filter((id) => other.diseaseIds.includes(id))) {
        const pair = [dose, other].map((each) => attributions.get(each)?.get(diseaseId));
        const duplicate = pair.findLast((each) => each?.evaluated.problem?.code === 'same_day');
        if (duplicate) duplicate.problem = null;
      }
    }
  }
}

/** Chooses, for each dose and disease, one of the evaluations that parallel tracks made. */
export function attributeDoses(selectedSeries: readonly SeriesProgress[]): DoseAttributions {
  const attributions: DoseAttributions = new Map();
  for (const progress of selectedSeries) {
    const { track, history } = progress;
    history.forEach((evaluated, historyIndex) => {
      if (isUnrelatedDose(track, evaluated)) return;
      const byDisease = attributions.get(evaluated.dose) ?? new Map<string, AttributedDose>();
      attributions.set(evaluated.dose, byDisease);
      const current = byDisease.get(track.diseaseId)?.evaluated;
      if (current && !replacesAttribution(track, evaluated, current)) return;
      byDisease.set(track.diseaseId, {
        evaluated,
        progress: getProgressBefore(progress, historyIndex),
        problem: evaluated.problem,
      });
    });
  }
  attributions.forEach(removeIncidentalWarnings);
  for (const progress of selectedSeries) {
    if (progress.track.kind !== 'travel') continue;
    removeTravelWarnings(attributions, progress);
    removeOverlapWarnings(attributions, progress);
  }
  return attributions;
}
