import { type DayNumber, dayNumberToParts, toDayNumber } from '@/domain/dates/calendar_date';

import type { Season } from '../rule_model';

/** A dose this long before a season starts counts for that season. */
const EARLY_DOSE_DAYS = 90;

export function getSeasonStartDay(season: Season, year: number): DayNumber {
  return toDayNumber(`${year}-${season.start}`);
}

/** The last day of the season that starts in `year`. */
export function getSeasonEndDay(season: Season, year: number): DayNumber {
  return toDayNumber(`${season.end < season.start ? year + 1 : year}-${season.end}`);
}

/** The first day on which a dose counts for the season that starts in `year`. */
export function getSeasonCountingDay(season: Season, year: number): DayNumber {
  return Math.max(
    getSeasonEndDay(season, year - 1) + 1,
    getSeasonStartDay(season, year) - EARLY_DOSE_DAYS,
  );
}

/** The start year of the season that is running on `day`, or else of the next one. */
export function findOpenSeasonYear(season: Season, day: DayNumber): number {
  let year = dayNumberToParts(day).year - 1;
  while (getSeasonEndDay(season, year) < day) year += 1;
  return Math.max(year, season.firstYear ?? year);
}

/** The start year of the season for which a dose on `day` counts. */
export function findDoseSeasonYear(season: Season, day: DayNumber): number {
  let year = dayNumberToParts(day).year + 1;
  while (getSeasonCountingDay(season, year) > day) year -= 1;
  return year;
}
