import type { DayNumber } from '@/domain/dates/calendar_date';
import type { Skip } from '@/domain/records/record_types';

import type {
  DoseForecast,
  Forecast,
  PlannedDose,
  SeriesProgress,
  Track,
  TrackProjection,
} from './engine_types';
import { assumeProjectedDose, evaluateDose } from './evaluate_doses';
import { forecastNextDose } from './forecast';
import { getVaccineId, isBirthDoseRule, isRecurringRule } from './rule_limits';
import { findOpenSeasonYear, getSeasonEndDay } from './seasons';
import { evaluateAlternatives, selectSeries } from './select_series';
import { assumeDose, createProjectedDose, getRule, listValidDoses } from './series_progress';
import { findSkippedDose } from './skipped_doses';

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
  const assumed = assumeProjectedDose(dose);
  const isLateStart =
    progress.series.isDefault &&
    plannedDay > forecast.dueDay &&
    listValidDoses(progress).length === 0;
  if (!isLateStart) return assumed;

  const firstDose = createProjectedDose(progress.track, dose.vaccineId, plannedDay);
  const started = alternatives.map((other) =>
    other.series === progress.series ? assumed : evaluateDose(other, firstDose),
  );
  return selectSeries(started, plannedDay) ?? assumed;
}

/** The usual interval gives way to the minimum where it would pass the age limit, except between boosters. */
function fitWithinAgeLimit(progress: SeriesProgress, forecast: Forecast): Forecast {
  if (forecast.status !== 'open' || forecast.dueDay < forecast.endDay) return forecast;
  const { rule, earliestDay, dueReason } = forecast;
  const previous = listValidDoses(progress).at(-1);
  if (rule.isBooster && previous && getRule(progress, previous.ruleIndex).isBooster) {
    return { status: 'complete' };
  }
  return {
    ...forecast,
    dueDay: earliestDay,
    dueReason: rule.minInterval
      ? { code: 'minimum_interval', duration: rule.minInterval }
      : dueReason,
  };
}

/** True if the forecast passes over a primary dose because of the subject's age. */
function omitsPrimaryDose({ series, ruleIndex }: SeriesProgress, forecast: Forecast): boolean {
  if (forecast.status === 'aged_out') return false;
  if (forecast.status === 'open' && forecast.ruleIndex === ruleIndex) return false;
  return series.rules
    .slice(ruleIndex, forecast.status === 'open' ? forecast.ruleIndex : undefined)
    .some((rule) => rule.skipFromAge && !rule.isBooster && !isBirthDoseRule(rule));
}

function createPlannedDose(
  progress: SeriesProgress,
  forecast: DoseForecast,
  plannedDay: DayNumber,
  isProjected: boolean,
  skip: Skip | null,
): PlannedDose {
  const vaccineId = getVaccineId(progress, forecast.rule, plannedDay);
  return { progress, forecast, skip, plannedDay, vaccineId, isProjected, isCovered: false };
}

/** Plans the doses after `selected` from `fromDay` on. `startsProjected` is the first one's flag. */
export function projectSeries(
  alternatives: readonly SeriesProgress[],
  selected: SeriesProgress,
  fromDay: DayNumber,
  startsProjected: boolean,
): TrackProjection {
  const { track } = selected;
  const plannedDoses: PlannedDose[] = [];
  let progress = selected;
  let day = fromDay;
  let isProjected = startsProjected;
  let isAgedOut = false;
  let isShortened = false;

  for (;;) {
    const skipped = findSkippedDose(progress, track.skips);
    if (skipped) {
      const { forecast, skip, assumedDay } = skipped;
      plannedDoses.push(createPlannedDose(progress, forecast, assumedDay, isProjected, skip));
      progress = assumeDose(progress, forecast, assumedDay, skip);
      continue;
    }
    const forecast = fitWithinAgeLimit(progress, forecastNextDose(progress, day));
    isAgedOut = forecast.status === 'aged_out';
    isShortened ||= omitsPrimaryDose(progress, forecast);
    if (forecast.status !== 'open' || forecast.dueDay > getSeasonLastDay(progress)) break;

    const previousDose = isProjected ? progress.history.at(-1)?.dose : undefined;
    day = Math.max(forecast.dueDay, day, previousDose ? previousDose.day + 1 : day);
    const openDose = createPlannedDose(progress, forecast, day, isProjected, null);
    plannedDoses.push(openDose);
    if (isRecurringRule(forecast.rule)) break;
    progress = assumeOpenDose(alternatives, openDose);
    isProjected = true;
  }

  const isCatchUp = track.seasonYear === null && (!!progress.series.isCatchUp || isShortened);
  return { track, progress: selected, plannedDoses, isCatchUp, isAgedOut };
}

function projectSeason(track: Track): TrackProjection {
  const alternatives = evaluateAlternatives(track);
  const selected = selectSeries(alternatives, track.subject.today);
  return selected
    ? projectSeries(alternatives, selected, track.subject.today, false)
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
