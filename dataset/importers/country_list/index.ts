import type { Country, DateOrder } from '@/domain/catalogue/country_model';
import { DATE_ORDERS } from '@/domain/catalogue/country_model';
import { type Language, LANGUAGES } from '@/i18n/languages';

import type { ImportResult } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount } from '../../lib/source_account';
import { splitList } from '../../lib/split_list';
import { expandIsoCode, KOSOVO_CODE } from '../../lib/user_assigned_codes';

const SOURCE_FILE = 'schedules/iso_3166_1.csv';
const DATE_FIELDS = ['day', 'month', 'year'];

type OverrideRow = Record<'code' | 'aliases' | 'date_order', string>;
/** Model-labelled names for the islands that CLDR names only as a group. */
type NameRow = Record<'code' | Language, string>;

function getRegionName(code: string, language: string): string {
  const name = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }).of(code);
  if (!name) throw new Error(`CLDR has no name for region ${code} in language ${language}`);
  return name;
}

/** Returns the field order of CLDR's numeric date in the main language of the country. */
function getCldrDateOrder(code: string): string {
  const { language } = new Intl.Locale(`und-${code}`).maximize();
  // Without the fallback, a language that CLDR lacks would take the order of the build machine.
  return new Intl.DateTimeFormat([`${language}-${code}`, 'en-001'])
    .formatToParts(0)
    .filter(({ type }) => DATE_FIELDS.includes(type))
    .map(({ type }) => type[0])
    .join('');
}

function parseDateOrder(code: string, value: string): DateOrder {
  const dateOrder = DATE_ORDERS.find((order) => order === value);
  if (!dateOrder) throw new Error(`Country ${code} has the unknown date order "${value}"`);
  return dateOrder;
}

function buildNames(code: string, nameRow: NameRow | undefined): Country['names'] {
  const getName = (language: Language): string =>
    nameRow?.[language] ?? getRegionName(code, language);
  const names = (Object.keys(LANGUAGES) as Language[]).map((language) => [
    language,
    getName(language),
  ]);
  return { en: getName('en'), ...Object.fromEntries(names) };
}

function buildCountry(code: string, overrides: OverrideRow[], nameRows: NameRow[]): Country {
  const override = overrides.find((row) => row.code === code);
  const nameRow = nameRows.find((row) => row.code === code);
  return {
    code,
    names: buildNames(code, nameRow),
    aliases: splitList(override?.aliases ?? ''),
    dateOrder: parseDateOrder(code, override?.date_order || getCldrDateOrder(code)),
  };
}

export function importCountryList(sourceDirectory: string): ImportResult {
  const rows = readCsv<'alpha_2'>(sourceDirectory, SOURCE_FILE);
  const overrides = readCsv<keyof OverrideRow>(__dirname, 'overrides.csv');
  const nameRows = readCsv<keyof NameRow>(__dirname, 'names.csv');
  const codes = [...rows.flatMap((row) => expandIsoCode(row.alpha_2)), KOSOVO_CODE].sort();
  const countries = codes.map((code) => buildCountry(code, overrides, nameRows));
  return { parts: { countries }, accounts: [buildAccount(SOURCE_FILE, rows)] };
}
