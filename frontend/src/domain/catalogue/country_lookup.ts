import { memoizeByObject, memoizeByValue } from '@/domain/utils/memoize';
import { sortByName } from '@/domain/utils/sort_by_name';

import type { Country, CountryList } from './country_model';
import type { SearchEntry } from './search_entry';
import { buildSearchEntry, buildSearchText } from './search_entry';
import { searchEntries, splitQuery } from './text_search';

const getCountriesByCode = memoizeByObject(
  (countries: CountryList) => new Map(countries.map((country) => [country.code, country])),
);

const getEntryBuilder = memoizeByObject((countries: CountryList) =>
  memoizeByValue((language: string) => buildEntries(countries, language)),
);

function getLocalName(country: Country, language: string): string {
  return country.names[language] ?? country.names.en;
}

function buildEntries(countries: CountryList, language: string): SearchEntry<Country>[] {
  const getName = (country: Country): string => getLocalName(country, language);
  return sortByName(countries, getName, language).map((country) =>
    buildSearchEntry(
      country,
      buildSearchText([getName(country), country.names.en, ...country.aliases]),
    ),
  );
}

export function findCountry(countries: CountryList, code: string): Country | undefined {
  return getCountriesByCode(countries).get(code);
}

/** Falls back to the English name, then to `code`. */
export function getCountryName(countries: CountryList, code: string, language: string): string {
  const country = findCountry(countries, code);
  return country ? getLocalName(country, language) : code;
}

/** An empty `query` returns every country in the alphabetical order of `language`. */
export function searchCountries(
  countries: CountryList,
  query: string,
  language: string,
): Country[] {
  return searchEntries(getEntryBuilder(countries)(language), splitQuery(query));
}
