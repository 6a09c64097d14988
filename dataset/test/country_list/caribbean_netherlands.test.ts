import { bundledDataset } from '@/dataset/bundled_dataset';
import { findCountry, searchCountries } from '@/domain/catalogue/country_lookup';
import { computeNationalSchedule, listOpenItems } from '@test/dataset/national_schedule_helpers';
import { findItem } from '@test/domain/travel/travel_scenario';

const ISLAND_CODES = ['BQ', 'XE', 'XS'];
const DOG = { kind: 'pet', species: 'dog', birthDate: '2022-01-01' } as const;
const countries = bundledDataset.getCountryList();

function searchCodes(query: string): string[] {
  return searchCountries(countries, query, 'en').map(({ code }) => code);
}

describe('the country list', () => {
  it.each([
    ['Bonaire', 'BQ'],
    ['Saba', 'XS'],
    ['Statia', 'XE'],
    ['Netherlands', 'NL'],
  ])('ranks first for "%s" the country %s', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it('finds the three islands by their common name', () => {
    expect(searchCodes('Caribbean Netherlands').sort()).toEqual(ISLAND_CODES);
  });

  it.each(ISLAND_CODES)('puts the day first in the dates of %s', (code) => {
    expect(findCountry(countries, code)?.dateOrder).toBe('dmy');
  });
});

describe('the schedule', () => {
  it.each([
    ['BQ', ['2028-03-01', '2028-07-01']],
    ['XE', ['2028-01-01', '2030-10-01']],
    ['XS', ['2028-03-01', '2030-01-01']],
  ])("of %s has the island's own measles ages", (country, expectedDates) => {
    const schedule = computeNationalSchedule({ country, birthDate: '2027-01-01' });

    expect(listOpenItems(schedule, 'measles').map(({ dueDate }) => dueDate)).toEqual(expectedDates);
  });

  it.each(ISLAND_CODES)('of a dog in %s has no rabies vaccine by default', (country) => {
    expect(listOpenItems(computeNationalSchedule({ ...DOG, country }), 'rabies')).toEqual([]);
  });
});

describe('travel', () => {
  it.each([
    ['BQ', 'required'],
    ['XE', 'required'],
    ['XS', undefined],
  ])('from Brazil to %s gives yellow fever the level %s', (code, expectedLevel) => {
    const item = findItem('yellow_fever', { countries: [code], profile: { country: 'BR' } });

    expect(item?.level).toBe(expectedLevel);
  });

  it.each([
    ['BQ', undefined],
    ['XE', 'required'],
  ])('to %s at 7 months gives yellow fever the level %s', (code, expectedLevel) => {
    const profile = { country: 'BR', birthDate: '2026-09-11' };

    expect(findItem('yellow_fever', { countries: [code], profile })?.level).toBe(expectedLevel);
  });

  it("to Saba cites the island's own page", () => {
    expect(findItem('hepatitis_a', { countries: ['XS'] })?.reasons[0]?.source.url).toBe(
      'https://wwwnc.cdc.gov/travel/destinations/traveler/none/saba',
    );
  });

  it.each(ISLAND_CODES)('of a dog from %s to the EU needs no blood test', (country) => {
    const item = findItem('rabies', { countries: ['NL'], profile: { ...DOG, country } });

    expect(item?.petEntry?.needsTitre).toBe(false);
  });
});
