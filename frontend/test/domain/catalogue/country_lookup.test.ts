import { bundledDataset } from '@/dataset/bundled_dataset';
import { findCountry, getCountryName, searchCountries } from '@/domain/catalogue/country_lookup';

const countries = bundledDataset.getCountryList();

describe('searchCountries', () => {
  it.each([
    ['UK', 'en', 'GB'],
    ['U.S.A.', 'en', 'US'],
    ['cote d ivoire', 'en', 'CI'],
    ['Germny', 'en', 'DE'],
    ['Kosovo', 'en', 'XK'],
    ['Украина', 'ru', 'UA'],
    ['India', 'hi', 'IN'],
    ['中国', 'zh', 'CN'],
    ['اردن', 'ar', 'JO'],
  ])('finds "%s" in %s', (query, language, expectedCode) => {
    expect(searchCountries(countries, query, language)[0].code).toBe(expectedCode);
  });

  it('sorts by the name in the language', () => {
    const codes = searchCountries(countries, '', 'de').map(({ code }) => code);

    expect(codes.slice(0, 2)).toEqual(['AF', 'EG']);
  });
});

describe('getCountryName', () => {
  it('falls back to English for a language without names', () => {
    expect(getCountryName(countries, 'DE', 'sw')).toBe('Germany');
  });
});

describe('findCountry', () => {
  it.each([
    ['GB', 'dmy'],
    ['US', 'mdy'],
    ['JP', 'ymd'],
  ])('gives %s the date order %s', (code, expectedOrder) => {
    expect(findCountry(countries, code).dateOrder).toBe(expectedOrder);
  });
});
