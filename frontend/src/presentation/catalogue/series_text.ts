import type { TFunction } from 'i18next';

import { estimateDayCount } from '@/domain/dates/duration';
import type { DoseDescription, SeriesDescription } from '@/domain/schedule/series_description';
import type { Formatter } from '@/i18n/formatter';

/** One line of a series' timeline. */
export interface SeriesStep {
  /** Absent for a booster. */
  doseNumber?: number;
  title: string;
  detail?: string;
}

/** A pregnancy dose and the infant RSV antibody are timed by the season but given once. */
function repeatsEachSeason({ isSeasonal, isPregnancy, vaccineId }: SeriesDescription): boolean {
  return isSeasonal && !isPregnancy && vaccineId !== 'generic_rsv_antibody';
}

/** "3 doses, then boosters" */
export function describeDoseCount(t: TFunction, series: SeriesDescription): string {
  const primaryDoses = series.doses.filter(({ isBooster }) => !isBooster);
  const count = primaryDoses.length;
  if (repeatsEachSeason(series)) return t('schedule.dose.seasonal');
  if (count === 0) return t('catalogue.schedule.boosters');
  const doses = primaryDoses.some(({ repeatUntilAge }) => repeatUntilAge)
    ? t('catalogue.schedule.doseCountOrMore', { count })
    : t('catalogue.schedule.doseCount', { count });
  const boosterCount = series.boosterInterval ? Infinity : series.doses.length - count;
  if (boosterCount === 0) return doses;
  return t(
    boosterCount === 1 ? 'catalogue.schedule.withBooster' : 'catalogue.schedule.withBoosters',
    { doses },
  );
}

function describeTiming(
  formatter: Formatter,
  series: SeriesDescription,
  dose: DoseDescription,
): string {
  const { t } = formatter;
  if (dose.age === null) {
    const interval = dose.interval ?? dose.minInterval;
    return interval
      ? t('catalogue.schedule.afterInterval', { interval: formatter.formatDuration(interval) })
      : t('catalogue.schedule.anyTime');
  }
  const age = formatter.formatDuration(dose.age);
  if (series.isPregnancy) return t('catalogue.schedule.atPregnancyWeek', { duration: age });
  if (estimateDayCount(dose.age) === 0) return t('time.atBirth');
  const isOpenEnded = series.isCatchUp || series.isSeasonal;
  return t(isOpenEnded ? 'catalogue.schedule.fromAge' : 'catalogue.schedule.atAge', { age });
}

function describeLimit(formatter: Formatter, dose: DoseDescription): string | undefined {
  const { t } = formatter;
  if (dose.repeatUntilAge) {
    return t('catalogue.schedule.repeatUntil', {
      age: formatter.formatDuration(dose.repeatUntilAge),
    });
  }
  if (dose.isBooster) return t('schedule.dose.booster');
  const isStatedInTitle =
    dose.age === null && (dose.interval ?? dose.minInterval) === dose.minInterval;
  return dose.minInterval && !isStatedInTitle
    ? t('catalogue.schedule.minInterval', { interval: formatter.formatDuration(dose.minInterval) })
    : undefined;
}

export function listSeriesSteps(formatter: Formatter, series: SeriesDescription): SeriesStep[] {
  const { t } = formatter;
  const steps = series.doses.map((dose): SeriesStep => ({
    doseNumber: dose.isBooster ? undefined : dose.doseNumber,
    title: describeTiming(formatter, series, dose),
    detail: describeLimit(formatter, dose),
  }));
  if (series.boosterInterval) {
    const interval = formatter.formatDuration(series.boosterInterval);
    steps.push({
      title: t('catalogue.schedule.every', { interval }),
      detail: t('catalogue.schedule.boosters'),
    });
  }
  if (repeatsEachSeason(series)) steps.push({ title: t('catalogue.schedule.everySeason') });
  return steps;
}
