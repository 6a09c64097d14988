import { listDtpMeanings, matchVaccineName } from '@/domain/import/vaccine_matching';
import { TRANSLATION_LOADERS } from '@/i18n/translations';
import { buildImportContext, importContent } from '@test/builders/import_builders';
import { buildProfile } from '@test/builders/record_builders';

const IN_INDIA = buildImportContext({ recipient: buildProfile({ country: 'IN' }) });
const IN_FRANCE = buildImportContext({ recipient: buildProfile({ country: 'FR' }) });
const IN_FRENCH = { ...IN_INDIA, terms: TRANSLATION_LOADERS.fr() };

describe.each([
  ['a profile in France', IN_FRANCE],
  ['a French-language user', IN_FRENCH],
])('"DTP" for %s', (_, context) => {
  it.each(['DTP', 'dTP', 'D.T.P.', 'DTP 2', 'DTP vaccine'])('matches nothing as %s', (name) => {
    expect(matchVaccineName(name, context)).toBeUndefined();
  });

  it('offers the vaccines with polio and the one with pertussis', () => {
    expect(listDtpMeanings('DTP', context).map(({ id }) => id)).toEqual([
      'generic_dt_ipv',
      'generic_td_ipv',
      'generic_dtp',
    ]);
  });

  it('stays an open row in a file without a header', () => {
    const [{ rows }] = importContent('DTP,2019-05-16\nDTP,2019-07-16', context);

    expect(rows).toMatchObject([{ vaccineId: null }, { vaccineId: null }]);
  });
});

describe('matchVaccineName', () => {
  it('reads "DTP" as the vaccine with pertussis elsewhere', () => {
    expect(matchVaccineName('DTP', IN_INDIA)?.id).toBe('generic_dtp');
  });

  it('matches a longer name that starts with "DTP" in France', () => {
    expect(matchVaccineName('DTP-IPV', IN_FRANCE)?.id).toBe('generic_dtap_ipv');
  });

  it.each([
    ['pt', 'dTpa', 'generic_tdap'],
    ['pt', 'DTPa', 'generic_dtap'],
    ['pt', 'dT', 'generic_td'],
    ['pt', 'DT', 'generic_dt'],
    ['es', 'dTpa #2', 'generic_tdap'],
    ['fr', 'dcaT', 'generic_tdap'],
    ['fr', 'DTCaP', 'generic_dtap_ipv'],
  ])('takes the strength from the letter case in %s: %s', (language, name, expectedId) => {
    const terms = TRANSLATION_LOADERS[language]();

    expect(matchVaccineName(name, { ...IN_INDIA, terms })?.id).toBe(expectedId);
  });

  it.each([
    ['pt', 'DTPA'],
    ['de', '4-fach'],
  ])('matches nothing when the strength is open in %s: %s', (language, name) => {
    const terms = TRANSLATION_LOADERS[language]();

    expect(matchVaccineName(name, { ...IN_INDIA, terms })).toBeUndefined();
  });

  it.each(['dTpa', 'dT'])("does not read %s as the children's vaccine in English", (name) => {
    expect(matchVaccineName(name, IN_INDIA)).toBeUndefined();
  });

  it.each(Object.keys(TRANSLATION_LOADERS))('matches nothing for "Oral" in %s', (language) => {
    const terms = TRANSLATION_LOADERS[language]();

    expect(matchVaccineName('Oral', { ...IN_INDIA, terms })).toBeUndefined();
  });
});
