import type { DayNumber } from '@/domain/dates/calendar_date';

import type { SeriesProgress, Track } from './engine_types';
import { evaluateDoses } from './evaluate_doses';
import { forecastNextDose } from './forecast';
import { addOptionalDuration, isWithinAges } from './rule_limits';
import { listValidDoses } from './series_progress';
import { isReportedSkip } from './skipped_doses';

interface Candidate {
  progress: SeriesProgress;
  isComplete: boolean;
  validDoseCount: number;
  remainingDoseCount: number;
}

function canStartOn({ track, series }: SeriesProgress, day: DayNumber): boolean {
  return isWithinAges(day, track.originDay, series.minStartAge, series.maxStartAge);
}

function findStartDay({ history }: SeriesProgress): DayNumber | undefined {
  return history.find(({ outcome }) => outcome === 'valid')?.dose.day;
}

function isStarted(progress: SeriesProgress): boolean {
  const startDay = findStartDay(progress);
  return startDay !== undefined && canStartOn(progress, startDay);
}

function toCandidate(progress: SeriesProgress, day: DayNumber): Candidate {
  const forecast = forecastNextDose(progress, day);
  const ruleIndex = forecast.status === 'open' ? forecast.ruleIndex : progress.ruleIndex;
  return {
    progress,
    isComplete: forecast.status === 'complete',
    validDoseCount: listValidDoses(progress).length,
    remainingDoseCount: progress.series.rules.length - ruleIndex,
  };
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.isComplete) - Number(first.isComplete) ||
    second.validDoseCount - first.validDoseCount ||
    first.remainingDoseCount - second.remainingDoseCount
  );
}

/** True if every dose counts and none remains, so that `compareCandidates` prefers no other series. */
function isExactMatch(progress: SeriesProgress): boolean {
  const { track, series, ruleIndex } = progress;
  return (
    ruleIndex === series.rules.length &&
    !series.restartInterval &&
    !track.skips.some(isReportedSkip) &&
    listValidDoses(progress).length === track.doses.length &&
    isStarted(progress)
  );
}

/** Evaluates the doses against each of the track's series, up to the first exact match. */
export function evaluateAlternatives(track: Track): SeriesProgress[] {
  const alternatives: SeriesProgress[] = [];
  for (const series of track.series) {
    const progress = evaluateDoses(track, series);
    alternatives.push(progress);
    if (isExactMatch(progress)) break;
  }
  return alternatives;
}

function selectStartedSeries(
  alternatives: readonly SeriesProgress[],
  day: DayNumber,
): SeriesProgress | undefined {
  const started = alternatives.filter(isStarted);
  if (started.length <= 1 && !started[0]?.series.isEvaluationOnly) return started[0];

  const candidates = started
    .map((progress) => toCandidate(progress, day))
    .filter(({ progress, isComplete }) => isComplete || !progress.series.isEvaluationOnly);
  return candidates.reduce<Candidate | undefined>(
    (best, candidate) => (!best || compareCandidates(candidate, best) < 0 ? candidate : best),
    undefined,
  )?.progress;
}

/**
 * Step 2: selects the series that the doses fit best, or else the one to start on `day`.
 * Returns undefined if none is started and it is too late to start one.
 */
export function selectSeries(
  alternatives: readonly SeriesProgress[],
  day: DayNumber,
): SeriesProgress | undefined {
  const started = selectStartedSeries(alternatives, day);
  if (started) return started;

  const startable = alternatives.filter(({ series }) => !series.isEvaluationOnly);
  const startsLater = ({ track, series }: SeriesProgress): boolean =>
    addOptionalDuration(track.originDay, series.minStartAge, -Infinity) > day;
  return (
    startable.find(({ series }) => series.isDefault) ??
    startable.find((progress) => canStartOn(progress, day)) ??
    startable.find(startsLater) ??
    startable.find((progress) => findStartDay(progress) !== undefined)
  );
}
