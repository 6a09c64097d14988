import { hasOtherBirthDate } from '@/domain/import/patient_import';
import {
  buildBundle,
  buildImmunization,
  buildPatient,
  CVX_SYSTEM,
  getRefusalCode,
  importContent,
  listImportedDoses,
  reviewContent,
} from '@test/builders/import_builders';

function buildBundleWith(overrides: object) {
  return buildBundle([buildPatient(), buildImmunization(overrides)]);
}

describe('FHIR import', () => {
  it.each([
    [CVX_SYSTEM, '03'],
    ['http://snomed.info/sct', '871831003'],
    ['http://www.whocc.no/atc', 'J07BD52'],
    ['urn:oid:1.3.6.1.4.1.48601.1.1.1', 'VAC0053'],
  ])('identifies a vaccine by its code in %s', (system, code) => {
    const [reviewedRow] = reviewContent(
      buildBundleWith({ vaccineCode: { coding: [{ system, code }] } }),
    );

    expect(reviewedRow?.row.diseaseIds).toEqual(['measles', 'mumps', 'rubella']);
  });

  it('identifies a vaccine without a code by its text', () => {
    expect(listImportedDoses(buildBundleWith({ vaccineCode: { text: 'BCG' } }))).toEqual([
      ['generic_bcg', '2020-03-20'],
    ]);
  });

  it('asks about an unknown code', () => {
    const vaccineCode = { coding: [{ system: CVX_SYSTEM, code: '9999', display: 'New vaccine' }] };

    expect(reviewContent(buildBundleWith({ vaccineCode }))).toMatchObject([
      { status: 'incomplete', row: { vaccineText: 'New vaccine' } },
    ]);
  });

  it.each(['2020-03-20T23:50:00-11:00', '2020-03-20T00:10:00+13:00'])(
    'keeps the calendar date written in %s',
    (occurrenceDateTime) => {
      expect(reviewContent(buildBundleWith({ occurrenceDateTime }))[0]?.date).toBe('2020-03-20');
    },
  );

  it.each(['2020', '2020-03'])('asks about the partial date %s', (occurrenceDateTime) => {
    expect(reviewContent(buildBundleWith({ occurrenceDateTime }))[0]?.status).toBe('incomplete');
  });

  it.each([{ status: 'not-done' }, { status: 'entered-in-error' }, { isSubpotent: true }])(
    'leaves out an Immunization with %j',
    (overrides) => {
      const bundle = buildBundle([
        buildPatient(),
        buildImmunization(),
        buildImmunization(overrides),
      ]);

      expect(importContent(bundle)).toMatchObject([{ rows: { length: 1 }, notGivenCount: 1 }]);
    },
  );

  it('keeps an Immunization whose elements are malformed', () => {
    const bundle = buildBundleWith({ vaccineCode: 'MMR', note: 7, protocolApplied: [null] });

    expect(reviewContent(bundle)).toMatchObject([{ status: 'incomplete', date: '2020-03-20' }]);
  });

  it('separates the patients of one bundle', () => {
    const bundle = buildBundle([
      buildPatient(),
      buildPatient({ id: 'sam', name: [{ text: 'Sam' }] }),
      buildImmunization(),
      buildImmunization({ patient: { reference: 'https://example.org/fhir/Patient/sam' } }),
    ]);

    expect(importContent(bundle).map(({ name }) => name)).toEqual(['Mia Okafor', 'Sam']);
  });

  it('reads a nested bundle', () => {
    expect(listImportedDoses(buildBundle([buildBundle()]))).toEqual([
      ['generic_mmr', '2020-03-20'],
    ]);
  });

  it("detects a birth date that differs from the profile's", () => {
    expect(hasOtherBirthDate(importContent(buildBundle())[0]!, '2019-04-13')).toBe(true);
  });

  it.each(['immunization', 'IMMUNIZATION', 'Immunization '])(
    'refuses a bundle with the resource type "%s"',
    (resourceType) => {
      const bundle = buildBundle([buildImmunization(), buildImmunization({ resourceType })]);

      expect(getRefusalCode(() => importContent(bundle))).toBe('damaged_file');
    },
  );

  it('refuses a bundle without immunizations', () => {
    expect(getRefusalCode(() => importContent(buildBundle([buildPatient()])))).toBe(
      'no_vaccinations',
    );
  });
});
