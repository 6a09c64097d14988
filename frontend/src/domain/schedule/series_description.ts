import type { Dataset } from '@/domain/dataset/dataset';
import { type Duration, estimateDayCount } from '@/domain/dates/duration';
import type { Sex } from '@/domain/records/record_types';

import { isBoosterRule } from './engine/rule_limits';
import type { ScheduleRule, Series, Source } from './rule_model';
import { findSource, isForResidence, type Residence, selectRules } from './rule_selection';

export interface DoseDescription {
  doseNumber: number;
  isBooster: boolean;
  /** The recommended age; the time since the start of the pregnancy in a pregnancy series. */
  age: Duration | null;
  /** The recommended time since the previous dose. */
  interval: Duration | null;
  minInterval: Duration | null;
  repeatUntilAge: Duration | null;
}

export interface SeriesDescription {
  key: string;
  vaccineId: string;
  source: Source | null;
  isCatchUp: boolean;
  isPregnancy: boolean;
  isSeasonal: boolean;
  sexes: readonly Sex[] | null;
  condition: string | null;
  doses: DoseDescription[];
  boosterInterval: Duration | null;
}

type IntervalField = 'recommendedInterval' | 'minInterval' | 'pastDueInterval';

/** The longest of one kind of the intervals, now in force, that count from the previous dose. */
function findLongestInterval(
  rule: ScheduleRule,
  previousRuleNumber: number,
  field: IntervalField,
): Duration | null {
  const otherIntervals = (rule.intervals ?? []).filter(
    ({ effectiveUntil, fromCvxCodes, fromRule = previousRuleNumber }) =>
      !effectiveUntil && !fromCvxCodes && fromRule === previousRuleNumber,
  );
  const [longest] = [rule, ...otherIntervals]
    .flatMap((interval) => interval[field] ?? [])
    .sort((first, second) => estimateDayCount(second) - estimateDayCount(first));
  return previousRuleNumber === 0 ? null : (longest ?? null);
}

function describeDoses(rules: readonly ScheduleRule[]): DoseDescription[] {
  const isListed = (rule: ScheduleRule, index: number): boolean =>
    index === 0 ||
    !(rule.isSupplemental || rule.isCatchUp || rule.boosterInterval || rule.repeatsEachSeason);
  const firstDoseNumber = rules[0]?.isDoseZero ? 0 : 1;
  return rules.filter(isListed).map((rule, index, listedRules) => {
    const { recommendedAge = null } = rule;
    const previousRule = listedRules[index - 1];
    const previousRuleNumber = previousRule ? rules.indexOf(previousRule) + 1 : 0;
    const age = recommendedAge === previousRule?.recommendedAge ? null : recommendedAge;
    const findInterval = (field: IntervalField): Duration | null =>
      findLongestInterval(rule, previousRuleNumber, field);
    const boosterLimit = rule.isBooster && !age ? findInterval('pastDueInterval') : null;
    return {
      doseNumber: firstDoseNumber + index,
      isBooster: isBoosterRule(rule),
      age,
      interval: findInterval('recommendedInterval') ?? boosterLimit,
      minInterval: findInterval('minInterval'),
      repeatUntilAge: rule.repeatUntilAge ?? null,
    };
  });
}

export function describeOneSeries(
  series: Pick<Series, 'vaccineId' | 'rules'> & Partial<Series>,
  source: Source | null,
  key: string,
): SeriesDescription {
  return {
    key,
    vaccineId: series.rules[0]?.vaccineId ?? series.vaccineId,
    source,
    isCatchUp: !!series.isCatchUp,
    isPregnancy: !!series.isPregnancy,
    isSeasonal: series.season !== undefined,
    // A default series has a counterpart for the other sex.
    sexes: series.isDefault ? null : (series.sexes ?? null),
    condition: series.condition ?? null,
    doses: describeDoses(series.rules),
    boosterInterval: series.rules.find((rule) => rule.boosterInterval)?.boosterInterval ?? null,
  };
}

/** Of alternatives that have a default, only the default is described. So is only the newest cohort. */
function isDescribed(series: Series, allSeries: readonly Series[]): boolean {
  const alternatives = allSeries.filter(
    (other) => other.track === series.track && other.isPregnancy === series.isPregnancy,
  );
  const defaultSeries = alternatives.find(({ isDefault }) => isDefault);
  if (defaultSeries) return series === defaultSeries;
  if (series.bornUntil && alternatives.some(({ bornUntil }) => !bornUntil)) return false;
  return !series.isEvaluationOnly && (!series.isProductSpecific || series === alternatives[0]);
}

/** Describes the series against one disease that apply where `residence` lives. */
export function describeSeries(
  dataset: Dataset,
  diseaseId: string,
  residence: Residence,
): SeriesDescription[] {
  const { rules } = selectRules(dataset, residence);
  const allSeries = rules.series.filter(
    (series) => series.diseaseIds.includes(diseaseId) && isForResidence(series, residence),
  );
  return allSeries
    .filter((series) => isDescribed(series, allSeries))
    .sort((first, second) => Number(!!first.isPregnancy) - Number(!!second.isPregnancy))
    .map((series, index) =>
      describeOneSeries(
        series,
        findSource(rules.sources, series.sourceId),
        `${diseaseId}:${index}`,
      ),
    );
}
