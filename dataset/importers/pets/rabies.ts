import { estimateDayCount } from '@/domain/dates/duration';
import type { RequirementRule, Series, Source } from '@/domain/schedule/rule_model';

import { isModelLabelled } from '../../lib/source_cells';
import { splitList } from '../../lib/split_list';
import { expandIsoCode } from '../../lib/user_assigned_codes';
import { parsePetSpecies } from './pet_series';
import { ACCESS_DATE } from './pet_sources';

export type RabiesLawRow = Record<
  'country_code' | 'requirement' | 'species' | 'booster_interval' | 'source',
  string
>;
export type RabiesStatusRow = Record<'country_code' | 'status', string>;

export interface RabiesTables {
  laws: readonly RabiesLawRow[];
  statuses: readonly RabiesStatusRow[];
}

const RABIES_OPT_IN = 'travels_abroad';
const MAX_DAYS_IN_YEAR = 366;

function listDuties(series: Series, laws: readonly RabiesLawRow[]): RabiesLawRow[] {
  return laws.filter(
    (law) =>
      law.requirement !== 'not_required' &&
      parsePetSpecies(law.species).some((species) => series.species?.includes(species)),
  );
}

/** `label` leaves the interval to the product, whose certificate then sets it. */
function hasMultiYearInterval({ booster_interval: interval }: RabiesLawRow): boolean {
  return interval.startsWith('P') && estimateDayCount(interval) > MAX_DAYS_IN_YEAR;
}

/** The first booster stays at one year; the law's interval applies from then on. */
function applyLegalInterval(series: Series, law: RabiesLawRow): Series {
  const rules = series.rules.flatMap(({ boosterInterval, ...rule }) =>
    boosterInterval
      ? [
          { ...rule, isBooster: true, recommendedInterval: boosterInterval },
          { ...rule, boosterInterval: law.booster_interval },
        ]
      : [rule],
  );
  return { ...series, countries: [law.country_code], rules };
}

/**
 * Splits a rabies series by country. It is opt-in where there is neither terrestrial rabies nor a
 * legal duty, and on by default everywhere else.
 */
export function localizeRabiesSeries(series: Series, { laws, statuses }: RabiesTables): Series[] {
  const duties = listDuties(series, laws);
  const optInCountries = statuses
    .filter(({ status }) => status === 'no_terrestrial_rabies')
    .flatMap((row) => expandIsoCode(row.country_code))
    .filter((code) => !duties.some((law) => law.country_code === code));
  const multiYearLaws = duties.filter(hasMultiYearInterval);
  const excludedCountries = [...optInCountries, ...multiYearLaws.map((law) => law.country_code)];
  return [
    { ...series, excludedCountries },
    ...multiYearLaws.map((law) => applyLegalInterval(series, law)),
    { ...series, countries: optInCountries, condition: RABIES_OPT_IN },
  ];
}

/** Only a nationwide duty with a source makes rabies required. */
export function buildRabiesRequirements(
  laws: readonly RabiesLawRow[],
): { requirement: RequirementRule; source: Source }[] {
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  return laws
    .filter((law) => law.requirement === 'required' && !isModelLabelled(law))
    .map((law) => {
      const id = `rabies_law_${law.country_code.toLowerCase()}`;
      const name = `Rabies law (${countryNames.of(law.country_code)})`;
      return {
        source: { id, name, date: ACCESS_DATE, url: splitList(law.source, ' | ')[0] },
        requirement: {
          countries: [law.country_code],
          species: parsePetSpecies(law.species),
          diseaseIds: ['rabies'],
          kind: 'law',
          authority: name,
          sourceId: id,
        },
      };
    });
}
