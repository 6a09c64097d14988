import { type DayNumber, toDayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';
import type { Skip } from '@/domain/records/record_types';

import type { ScheduleRule } from '../rule_model';
import type { DoseForecast, Forecast, HistoryDose, SeriesProgress, Track } from './engine_types';
import { forecastNextDose } from './forecast';
import { addOptionalDuration, isBirthDoseRule } from './rule_limits';
import { assumeDose, getSkipDoseNumber } from './series_progress';

export const TRAVEL_OCCURRENCE_PREFIX = 'trip:';

interface SkippedDose {
  skip: Skip;
  forecast: DoseForecast;
  /** The day from which the following dose counts. */
  assumedDay: DayNumber;
}

/**
 * The `occurrence` of the skip record for a dose of `track`. A booster for life has its own, so that
 * the many childhood doses reported in one country cannot stand for it in another.
 */
export function getSkipOccurrence(track: Track, rule: ScheduleRule): string | null {
  const suffix = rule.boosterInterval ? 'booster' : track.seasonYear;
  if (suffix === null) return track.occurrence;
  return track.occurrence === null ? String(suffix) : `${track.occurrence}:${suffix}`;
}

export function isReportedSkip(skip: Skip | null): boolean {
  return skip?.reason === 'given_date_unknown';
}

function isSkipOfRule(track: Track, rule: ScheduleRule, skip: Skip): boolean {
  if (skip.occurrence === getSkipOccurrence(track, rule)) return true;
  // A dose that was reported for the routine series or for another trip also counts for this trip.
  return (
    track.kind === 'travel' &&
    !rule.boosterInterval &&
    isReportedSkip(skip) &&
    (skip.occurrence?.startsWith(TRAVEL_OCCURRENCE_PREFIX) ?? true)
  );
}

/** A reported dose counts at its due date; a booster for life at its last one up to `skipDay`. */
function getReportedDay({ dueDay, rule }: DoseForecast, skipDay: DayNumber): DayNumber {
  let day = dueDay;
  while (rule.boosterInterval && addDurationToDay(day, rule.boosterInterval) <= skipDay) {
    day = addDurationToDay(day, rule.boosterInterval);
  }
  return day;
}

/** Forecasts the dose that `skip` may refer to. A birth dose that it does not name is passed over. */
function forecastSkippedDose(progress: SeriesProgress, skip: Skip, day: DayNumber): Forecast {
  const forecast = forecastNextDose(progress, day);
  return forecast.status === 'open' && isBirthDoseRule(forecast.rule) && skip.doseNumber > 0
    ? forecastNextDose({ ...progress, ruleIndex: forecast.ruleIndex + 1 }, day)
    : forecast;
}

function matchSkip(progress: SeriesProgress, skip: Skip): SkippedDose | undefined {
  const { track, history } = progress;
  const { today } = track.subject;
  const lastDoseDay = history.at(-1)?.dose.day ?? track.originDay;
  const skipDay = Math.max(lastDoseDay, Math.min(today, toDayNumber(skip.updatedAt)));
  // A reported dose was given on time. Any other skip refers to the dose that was open then.
  const isOnTime = isReportedSkip(skip) && track.seasonYear === null;
  const startDay = addOptionalDuration(track.originDay, progress.series.minStartAge, -Infinity);
  const onTimeDay = Math.max(lastDoseDay, startDay);
  const forecast = forecastSkippedDose(progress, skip, isOnTime ? onTimeDay : skipDay);
  if (forecast.status !== 'open' || !isSkipOfRule(track, forecast.rule, skip)) return undefined;
  if (getSkipDoseNumber(progress, forecast.rule) !== skip.doseNumber) return undefined;

  const assumedDay = isOnTime
    ? Math.min(getReportedDay(forecast, skipDay), today)
    : Math.max(forecast.dueDay, skipDay);
  return { skip, forecast, assumedDay };
}

/** Finds the skip record among `skips` that refers to the next dose of the series. */
export function findSkippedDose(
  progress: SeriesProgress,
  skips: readonly Skip[],
): SkippedDose | undefined {
  const { history } = progress;
  for (const skip of skips) {
    const isCandidate =
      skip.doseNumber <= history.length + 1 &&
      skip.reason !== 'had_disease' &&
      !history.some((evaluated) => evaluated.skip === skip);
    const skippedDose = isCandidate ? matchSkip(progress, skip) : undefined;
    if (skippedDose) return skippedDose;
  }
  return undefined;
}

/**
 * True if `dose` is the reported dose itself, logged later with its date: its number is no higher,
 * and its date is nearer to that dose's due date than to the following one's.
 */
function isSameDose(progress: SeriesProgress, reported: SkippedDose, dose: HistoryDose): boolean {
  if (dose.enteredDoseNumber > Math.max(reported.skip.doseNumber, 1)) return false;
  const { assumedDay, forecast, skip } = reported;
  const following = forecastNextDose(assumeDose(progress, forecast, assumedDay, skip), assumedDay);
  const followingDay =
    following.status === 'open' ? following.dueDay : addDurationToDay(assumedDay, 'P1Y');
  return dose.day < (assumedDay + followingDay) / 2;
}

/** Advances the series over the doses reported as given, undated, before `nextDose`. */
export function applyReportedDoses(
  progress: SeriesProgress,
  nextDose: HistoryDose | undefined,
): SeriesProgress {
  // The skips of a season apply to that season alone, which the projection handles.
  if (progress.track.skips.length === 0 || progress.track.seasonYear !== null) return progress;
  const reported = findSkippedDose(progress, progress.track.skips.filter(isReportedSkip));
  if (!reported || (nextDose && isSameDose(progress, reported, nextDose))) return progress;

  const day = Math.min(reported.assumedDay, nextDose ? nextDose.day - 1 : Infinity);
  return applyReportedDoses(assumeDose(progress, reported.forecast, day, reported.skip), nextDose);
}
