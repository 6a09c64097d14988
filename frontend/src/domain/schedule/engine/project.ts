import type { DayNumber } from '@/domain/dates/calendar_date';
import type { Skip } from '@/domain/records/record_types';

import type { DueReason } from '../schedule_types';
import type { DoseForecast, Forecast, SeriesProgress, Track } from './engine_types';
import { evaluateDose, evaluateDoses } from './evaluate_doses';
import { forecastNextDose } from './forecast';
import { isBirthDoseRule, isRecurringRule } from './rule_limits';
import { findOpenSeasonYear, getSeasonEndDay } from './seasons';
import { selectSeries } from './select_series';
import { assumeDose, createAssumedDose, listValidDoses } from './series_progress';
import { findSkippedDose } from './skipped_doses';

/** A dose that is open or skipped. */
export interface PlannedDose {
  /** The series before this dose. */
  progress: SeriesProgress;
  forecast: DoseForecast;
  skip: Skip | null;
  /** The day on which the dose is expected: its due date, or today if that has passed. */
  plannedDay: DayNumber;
  isProjected: boolean;
}

export interface TrackProjection {
  track: Track;
  /** The selected series after the given doses; undefined if no series applies. */
  progress: SeriesProgress | undefined;
  plannedDoses: PlannedDose[];
  /** True if the open doses follow a late-start series, or a series shortened by a late start. */
  isCatchUp: boolean;
  /** True if the series ends, by age, before its last dose. */
  isAgedOut: boolean;
}

export function postponeDose(dose: PlannedDose, day: DayNumber, reason: DueReason): PlannedDose {
  return {
    ...dose,
    plannedDay: day,
    forecast: { ...dose.forecast, dueDay: day, dueReason: reason },
  };
}

export function replaceDoses(
  projections: readonly TrackProjection[],
  replacements: ReadonlyMap<PlannedDose, PlannedDose>,
): TrackProjection[] {
  if (replacements.size === 0) return [...projections];
  return projections.map((projection) => ({
    ...projection,
    plannedDoses: projection.plannedDoses.map((dose) => replacements.get(dose) ?? dose),
  }));
}

function getSeasonLastDay({ track, series }: SeriesProgress): DayNumber {
  return series.season && track.seasonYear !== null
    ? getSeasonEndDay(series.season, track.seasonYear)
    : Infinity;
}

/** A first dose decides which series the later ones follow: a late start needs fewer. */
function assumeOpenDose(
  alternatives: readonly SeriesProgress[],
  dose: PlannedDose,
): SeriesProgress {
  const { progress, forecast, plannedDay } = dose;
  const assumed = assumeDose(progress, forecast, plannedDay, null);
  const isLateStart = plannedDay > forecast.dueDay && listValidDoses(progress).length === 0;
  if (!isLateStart || !progress.series.isDefault) return assumed;

  const firstDose = createAssumedDose(progress, forecast.rule, plannedDay);
  const started = alternatives.map((other) =>
    other.series === progress.series ? assumed : evaluateDose(other, firstDose),
  );
  return selectSeries(started, plannedDay) ?? assumed;
}

/** The usual interval gives way to the minimum where it would pass the age limit. */
function fitWithinAgeLimit(forecast: Forecast): Forecast {
  return forecast.status === 'open' && forecast.dueDay >= forecast.endDay
    ? { ...forecast, dueDay: forecast.earliestDay }
    : forecast;
}

/** True if the forecast passes over a primary dose because of the subject's age. */
function omitsPrimaryDose({ series, ruleIndex }: SeriesProgress, forecast: Forecast): boolean {
  if (forecast.status === 'aged_out') return false;
  return series.rules
    .slice(ruleIndex, forecast.status === 'open' ? forecast.ruleIndex : undefined)
    .some((rule) => rule.skipFromAge && !rule.isBooster && !isBirthDoseRule(rule));
}

/** `previousDay` is the day of the planned dose that `selected` already assumes, if any. */
function projectSeries(
  alternatives: readonly SeriesProgress[],
  selected: SeriesProgress,
  previousDay?: DayNumber,
): TrackProjection {
  const { track } = selected;
  const plannedDoses: PlannedDose[] = [];
  let progress = selected;
  let day = previousDay ?? track.subject.today;
  let isProjected = previousDay !== undefined;
  let isAgedOut = false;
  let isShortened = false;

  for (;;) {
    const skipped = findSkippedDose(progress, track.skips);
    if (skipped) {
      const { forecast, skip, assumedDay } = skipped;
      plannedDoses.push({ progress, forecast, skip, plannedDay: assumedDay, isProjected });
      progress = assumeDose(progress, forecast, assumedDay, skip);
      continue;
    }
    const forecast = fitWithinAgeLimit(forecastNextDose(progress, day));
    isAgedOut = forecast.status === 'aged_out';
    isShortened ||= omitsPrimaryDose(progress, forecast);
    if (forecast.status !== 'open' || forecast.dueDay > getSeasonLastDay(progress)) break;

    day = Math.max(forecast.dueDay, isProjected ? day + 1 : day);
    const openDose = { progress, forecast, skip: null, plannedDay: day, isProjected };
    plannedDoses.push(openDose);
    if (isRecurringRule(forecast.rule)) break;
    progress = assumeOpenDose(alternatives, openDose);
    isProjected = true;
  }

  const isCatchUp = track.seasonYear === null && (!!progress.series.isCatchUp || isShortened);
  return { track, progress: selected, plannedDoses, isCatchUp, isAgedOut };
}

/** Replaces `original` with `postponed` and projects the later doses again from its day. */
export function reprojectFromDose(
  projection: TrackProjection,
  original: PlannedDose,
  postponed: PlannedDose,
): TrackProjection {
  const { progress, forecast, plannedDay } = postponed;
  const earlierDoses = projection.plannedDoses.slice(0, projection.plannedDoses.indexOf(original));
  const plannedDoses = [...earlierDoses, postponed];
  if (isRecurringRule(forecast.rule)) return { ...projection, plannedDoses };

  const later = projectSeries([], assumeDose(progress, forecast, plannedDay, null), plannedDay);
  plannedDoses.push(...later.plannedDoses);
  return { ...projection, plannedDoses, isAgedOut: later.isAgedOut };
}

export function evaluateAlternatives(track: Track): SeriesProgress[] {
  return track.series.map((series) => evaluateDoses(track, series));
}

function projectSeason(track: Track): TrackProjection {
  const alternatives = evaluateAlternatives(track);
  const selected = selectSeries(alternatives, track.subject.today);
  return selected
    ? projectSeries(alternatives, selected)
    : { track, progress: undefined, plannedDoses: [], isCatchUp: false, isAgedOut: true };
}

/** The year of the next season in which the series can have a dose. */
function findNextSeasonYear(progress: SeriesProgress): number | null {
  const { season } = progress.series;
  if (!season) return null;
  const forecast = forecastNextDose(progress, progress.track.subject.today);
  const dueDay = forecast.status === 'open' ? forecast.dueDay : -Infinity;
  return findOpenSeasonYear(season, Math.max(dueDay, getSeasonLastDay(progress) + 1));
}

/**
 * Steps 3 and 4: forecasts the next dose of a track and projects the later ones from it. If the
 * current season has no open dose, the next season's follow.
 */
export function projectTrack(track: Track): TrackProjection {
  const projection = projectSeason(track);
  const hasOpenDose = projection.plannedDoses.some(({ skip }) => !skip);
  const seasonYear =
    projection.progress && !hasOpenDose ? findNextSeasonYear(projection.progress) : null;
  if (seasonYear === null) return projection;

  const { plannedDoses } = projectSeason({ ...track, seasonYear });
  return { ...projection, plannedDoses: [...projection.plannedDoses, ...plannedDoses] };
}
