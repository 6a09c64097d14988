import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import {
  type Duration,
  estimateDayCount,
  formatDuration,
  parseDuration,
} from '@/domain/dates/duration';
import { GRACE_PERIOD_DAYS } from '@/domain/schedule/engine/rule_limits';
import type { ScheduleRule } from '@/domain/schedule/rule_model';
import type { Regimen } from '@/domain/travel/travel_model';

import { isModelLabelled, parseRange } from '../../lib/source_cells';
import { splitList } from '../../lib/split_list';
import type { RegimenOptions, RegimenRow, VaccinePredicate } from './regimen_options';
import { COMPILATION_DATE } from './source_table';

export const DISEASE_GROUPS: Record<string, string[]> = {
  meningococcal: ['meningococcal_a', 'meningococcal_c', 'meningococcal_w', 'meningococcal_y'],
};

export const EMPTY_REGIMEN_ROW: RegimenRow = {
  disease: '',
  product: '',
  authority: 'WHO',
  schedule_type: 'standard',
  min_age: '',
  age_limit: '',
  dose_count: '1',
  intervals: '',
  doses_before_travel: '',
  lead_time: '',
  first_booster_interval: '',
  booster_interval: '',
  protection_duration: '',
  condition: '',
  source: '',
};

/** The intervals of accelerated schedules have no grace period. */
const SHORTEST_INTERVAL_WITH_GRACE_DAYS = 28;

export function subtractDays(duration: Duration, dayCount: number): Duration {
  const parts = parseDuration(duration);
  return formatDuration({ ...parts, days: parts.days - dayCount });
}

function toDoseRule(interval: string, countedInterval?: Duration): ScheduleRule {
  const { min, max } = parseRange(interval);
  const minInterval = countedInterval ?? min;
  const hasGrace = estimateDayCount(minInterval) >= SHORTEST_INTERVAL_WITH_GRACE_DAYS;
  return {
    recommendedInterval: min,
    minInterval,
    absoluteMinInterval: hasGrace ? subtractDays(minInterval, GRACE_PERIOD_DAYS) : minInterval,
    pastDueInterval: max,
  };
}

function toFirstBoosterRules(row: RegimenRow, intervals: string[]): ScheduleRule[] {
  if (!row.first_booster_interval || row.first_booster_interval === row.booster_interval) return [];
  const { min, max } = parseRange(row.first_booster_interval);
  if (!row.condition.includes('booster_measured_from_dose_1')) {
    return [{ isBooster: true, minInterval: max && min, pastDueInterval: max ?? min }];
  }
  // This dose completes an accelerated series, so it is not an optional booster.
  const elapsedDayCount = intervals
    .map((interval) => estimateDayCount(parseRange(interval).min))
    .reduce((total, dayCount) => total + dayCount, 0);
  const interval = subtractDays(min, elapsedDayCount);
  return [{ recommendedInterval: interval, minInterval: 'P4M', pastDueInterval: interval }];
}

function toRules(row: RegimenRow, options: RegimenOptions): ScheduleRule[] {
  const intervals = splitList(row.intervals, ';');
  if (intervals.length !== Number(row.dose_count) - 1) {
    throw new Error(
      `${row.disease} has dose_count ${row.dose_count} and intervals "${row.intervals}"`,
    );
  }
  const finalDoseAge = row.condition === 'final_dose_from_age_12_months' ? 'P12M' : undefined;
  return [
    { minAge: options.countedFromAge ?? (row.min_age || undefined) },
    ...intervals.map((interval, index) => ({
      ...toDoseRule(interval, options.countedIntervals?.[index]),
      minAge: index === intervals.length - 1 ? finalDoseAge : undefined,
    })),
    ...toFirstBoosterRules(row, intervals),
    ...(row.booster_interval ? [{ isBooster: true, boosterInterval: row.booster_interval }] : []),
  ];
}

function selectVaccineIds(
  catalogue: Catalogue,
  diseaseKey: string,
  predicate?: VaccinePredicate,
): string[] | undefined {
  if (!predicate) return undefined;
  const diseaseIds = DISEASE_GROUPS[diseaseKey] ?? [diseaseKey];
  const vaccineIds = catalogue.vaccines
    .filter((vaccine) => diseaseIds.every((diseaseId) => vaccine.diseaseIds.includes(diseaseId)))
    .filter(predicate)
    .map((vaccine) => vaccine.id);
  if (vaccineIds.length === 0) throw new Error(`no ${diseaseKey} vaccine matches the predicate`);
  return vaccineIds;
}

/** Returns one regimen for each disease of `sourceRow`. */
export function buildRegimens(
  sourceRow: RegimenRow,
  options: RegimenOptions,
  catalogue: Catalogue,
): Regimen[] {
  const row = { ...sourceRow, ...options.corrections };
  const restartsAfterLapse = ['booster_repeats_series', 'restart_if_interval_exceeded'].includes(
    row.condition,
  );
  return row.disease.split(';').map((diseaseKey) => ({
    diseaseKey,
    purpose: options.purpose ?? 'destination',
    vaccineId: options.vaccineId,
    countedVaccineIds: selectVaccineIds(catalogue, diseaseKey, options.counts),
    excludedVaccineIds: selectVaccineIds(catalogue, diseaseKey, options.excludes),
    isOffered: options.isOffered ?? true,
    isAccelerated: row.schedule_type === 'accelerated' || undefined,
    minAge: row.min_age || 'P0D',
    ageLimit: row.age_limit || undefined,
    endsAtAgeLimit: row.schedule_type === 'infant_travel_dose' || undefined,
    rules: toRules(row, options),
    dosesBeforeTravel: Number(row.doses_before_travel || row.dose_count),
    leadDays: estimateDayCount(row.lead_time || 'P0D'),
    restartsAfterLapse: restartsAfterLapse || undefined,
    isSinglePack: options.isSinglePack,
    needsDoseDate:
      options.purpose === 'certificate' || row.schedule_type === 'adult_booster' || undefined,
    isLifelong: row.protection_duration === 'lifetime' || undefined,
    immuneIfBornBefore: options.immuneIfBornBefore,
    overridesNationalSchedule: options.overridesNationalSchedule,
    acceptsNationalIntervals: options.acceptsNationalIntervals,
    acceptsNationalCourse: options.acceptsNationalCourse,
    note: options.note,
    source: {
      id: 'travel',
      name: row.authority === 'product label' ? row.product : row.authority,
      date: COMPILATION_DATE,
      isModelLabelled: isModelLabelled(row) || options.corrections !== undefined || undefined,
    },
  }));
}
