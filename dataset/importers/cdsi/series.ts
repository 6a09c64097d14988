import { findVaccine, findVaccineByCode } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { addDays, getDateParts } from '@/domain/dates/calendar_date';
import type { ScheduleRule, Season, Series } from '@/domain/schedule/rule_model';

import type { AntigenSettings } from './antigens';
import { convertDate, convertDuration, getKnownValue } from './cdsi_notation';
import { convertDose } from './dose_rules';
import type { CdsiDose, CdsiSeries, CdsiVaccine } from './supporting_data';

export const CDSI_SOURCE_ID = 'cdsi';

/** By `seriesGroup`. Group 2 holds the risk series. */
export const TRACKS: Record<string, string | undefined> = { '1': undefined, '3': 'adult' };

const SEXES = { Female: 'f', Male: 'm', Unknown: 'unknown' } as const;
const CATCH_UP_NAME_PATTERN = /start at \d+ (months|weeks)|at 7 months|catch-up|13\+|19\+/;
const MONTH_AND_DAY_INDEX = 5;

/** A season without an end date runs until the day from which doses count for the next one. */
function convertSeason({ seriesDose }: CdsiSeries): Season | undefined {
  const recommendation = seriesDose[0]?.seasonalRecommendation;
  if (!recommendation) return undefined;
  const startDate = convertDate(recommendation.startDate);
  const countingDate = seriesDose
    .flatMap(({ conditionalSkip = [] }) => conditionalSkip.flatMap(({ set }) => set))
    .flatMap(({ condition }) => condition)
    .find((condition) => condition.startDate)?.startDate;
  const endDate =
    convertDate(recommendation.endDate) ?? addDays(convertDate(countingDate) ?? startDate, -1);
  return {
    start: startDate.slice(MONTH_AND_DAY_INDEX),
    end: endDate.slice(MONTH_AND_DAY_INDEX),
    firstYear: getDateParts(startDate).year,
  };
}

function findListedVaccineId(
  catalogue: Catalogue,
  vaccineIds: readonly string[],
  listedVaccines: readonly CdsiVaccine[] = [],
): string | undefined {
  return vaccineIds.find((vaccineId) =>
    listedVaccines.some(({ cvx }) =>
      findVaccine(catalogue, vaccineId)?.equivalentCvxCodes.includes(cvx),
    ),
  );
}

/** A generic vaccine if the dose accepts one, otherwise the dose's own product. */
function selectVaccineId(
  catalogue: Catalogue,
  { vaccineIds }: AntigenSettings,
  dose: CdsiDose,
  rule: ScheduleRule,
): string | undefined {
  const [product] = dose.preferableVaccine ?? dose.allowableVaccine ?? [];
  return (
    findListedVaccineId(catalogue, vaccineIds, dose.preferableVaccine) ??
    findListedVaccineId(catalogue, vaccineIds, dose.allowableVaccine) ??
    rule.allowedVaccines?.[0]?.vaccineIds?.[0] ??
    (product && findVaccineByCode(catalogue, 'cvx', product.cvx)?.id)
  );
}

/** True for a rule that a count of earlier doses omits for someone vaccinated on time. */
function isSupplementalRule(rule: ScheduleRule, previousRule: ScheduleRule | undefined): boolean {
  const hasCountSkip = rule.conditionalSkips?.some(({ conditions }) =>
    conditions.some(({ type }) => type === 'count'),
  );
  const addsNewAge = rule.recommendedAge && rule.recommendedAge !== previousRule?.recommendedAge;
  return !!previousRule && !!hasCountSkip && !addsNewAge;
}

/** The doses that are both due and past due at one age replace the doses missed before it. */
function isCatchUpDose({ age = [] }: CdsiDose): boolean {
  return age.some(
    ({ earliestRecAge, latestRecAge }) => latestRecAge && latestRecAge === earliestRecAge,
  );
}

export function convertSeries(
  source: CdsiSeries,
  settings: AntigenSettings,
  catalogue: Catalogue,
): Series {
  const { selectSeries, seriesDose } = source;
  const [vaccineId] = settings.vaccineIds;
  const isDefault = selectSeries.defaultSeries === 'Yes';
  const isCatchUp = !isDefault && CATCH_UP_NAME_PATTERN.test(source.seriesName);
  const needsProduct = (dose: CdsiDose): boolean =>
    !isDefault && !findListedVaccineId(catalogue, settings.vaccineIds, dose.allowableVaccine);
  const plainRules = seriesDose.map(convertDose);
  const rules = seriesDose.map((dose, index): ScheduleRule => {
    const rule = convertDose(dose);
    const ruleVaccineId = rule.boosterInterval
      ? settings.boosterVaccineId
      : selectVaccineId(catalogue, settings, dose, rule);
    const isUnstartedProduct = index === 0 && selectSeries.productPath === 'Yes';
    return {
      ...rule,
      vaccineId: ruleVaccineId === vaccineId || isUnstartedProduct ? undefined : ruleVaccineId,
      isCatchUp: isCatchUpDose(dose) || undefined,
      isSupplemental: isSupplementalRule(rule, plainRules[index - 1]) || undefined,
    };
  });
  return {
    diseaseIds: settings.diseaseIds,
    track: getKnownValue(TRACKS, selectSeries.seriesGroup),
    sourceId: CDSI_SOURCE_ID,
    vaccineId,
    sexes: source.requiredGender?.map((gender) => getKnownValue(SEXES, gender)),
    maxStartAge: convertDuration(selectSeries.maxAgeToStart),
    informationFromAge: settings.informationFromAge,
    isDefault: isDefault || undefined,
    isCatchUp: isCatchUp || undefined,
    isEvaluationOnly: source.seriesType === 'Evaluation Only' || undefined,
    isProductSpecific: seriesDose.some(needsProduct) || undefined,
    season: convertSeason(source),
    rules,
  };
}

export function isPregnancySeries({ seriesDose }: CdsiSeries): boolean {
  return seriesDose[0]?.interval?.[0]?.fromRelevantObs?.text === 'Onset of pregnancy';
}

/** The interval from the onset of pregnancy becomes the ages of a pregnancy series. */
export function convertPregnancySeries(source: CdsiSeries, settings: AntigenSettings): Series {
  const interval = source.seriesDose[0]?.interval?.[0];
  if (!interval || !settings.pregnancy) {
    throw new Error(`ANTIGEN_SETTINGS has no pregnancy entry for "${source.seriesName}"`);
  }
  const season = convertSeason(source);
  const pastDueAge = convertDuration(interval.latestRecInt);
  return {
    ...settings.pregnancy,
    sourceId: CDSI_SOURCE_ID,
    isPregnancy: true,
    excludedValences: ['rsv_antibody'],
    season,
    rules: [
      {
        recommendedAge: convertDuration(interval.earliestRecInt),
        minAge: convertDuration(interval.minInt),
        absoluteMinAge: 'P0D',
        pastDueAge,
        // After the window, the baby gets the seasonal antibody instead.
        maxAge: season && pastDueAge,
      },
    ],
  };
}
