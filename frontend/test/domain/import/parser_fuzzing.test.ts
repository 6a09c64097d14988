import fc from 'fast-check';

import { isCalendarDate } from '@/domain/dates/calendar_date';
import { readExportFile } from '@/domain/export/export_file';
import { planRestore } from '@/domain/export/restore_plan';
import { importFile } from '@/domain/import/file_import';
import { reviewRows } from '@/domain/import/row_review';
import { readWrittenDate } from '@/domain/import/written_date';
import {
  buildBundle,
  buildCredential,
  buildHealthCardFile,
  buildImmunization,
  buildImportContext,
  buildPatient,
  buildQrTexts,
  getRefusalCode,
} from '@test/builders/import_builders';
import { buildId } from '@test/builders/record_builders';
import exportFixture from '@test/fixtures/export_version_1.json';

const PARAMETERS = { seed: 20270110, numRuns: 300 };
const context = buildImportContext();

const CSV_SAMPLE =
  'Card\nName;Vaccine;Date;Dose;Notes\nMia;BCG;16.03.19;1;"a;b"\n;MMR;2 Apr 2020;;\n';
const FRAGMENTS = [...'0123456789./-,; "\n\t年٣', 'Mar', '2020', '31', 'T12:00', 'Date', 'MMR'];

const fragmentText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 14 })
  .map((parts) => parts.join(''));

/** `sample` with up to three byte ranges replaced. */
function mutateBytes(sample: string) {
  const replacement = fc.oneof(
    fragmentText.map((text) => Buffer.from(text)),
    fc.uint8Array(),
  );
  const edit = fc.tuple(
    fc.nat(sample.length),
    fc.oneof(fc.nat(4), fc.nat(sample.length)),
    replacement,
  );
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (bytes, [start, length, inserted]) =>
          Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(start + length)]),
        Buffer.from(sample),
      ),
    );
}

/** `sample` as JSON with one value, at any depth, replaced. */
function mutateJson(sample: object) {
  const valueCount = JSON.stringify(sample).split(/[:[]/).length;
  return fc.tuple(fc.nat(valueCount), fc.jsonValue()).map(([targetIndex, replacement]) => {
    let index = 0;
    return JSON.stringify(sample, (_, value) => (index++ === targetIndex ? replacement : value));
  });
}

function importAndReview(bytes: Uint8Array) {
  for (const patient of importFile(bytes, context)) {
    reviewRows(patient, { ...context, birthDate: '2019-03-14', recordedDoses: [] });
  }
}

function readAndPlanRestore(bytes: Uint8Array) {
  const target = { familyId: buildId(2), userId: buildId(3), presentIds: new Set<string>() };
  planRestore(readExportFile(bytes), { ...target, isErased: () => false });
}

function expectResultOrRefusal(
  inputs: fc.Arbitrary<Uint8Array | string>,
  parse: (bytes: Uint8Array) => void,
) {
  fc.assert(
    fc.property(inputs, (input) => {
      expect(() => getRefusalCode(() => parse(Buffer.from(input)))).not.toThrow();
    }),
    PARAMETERS,
  );
}

describe('parser fuzzing', () => {
  it('reads only existing dates from any text', () => {
    fc.assert(
      fc.property(fc.oneof(fragmentText, fc.string({ unit: 'binary' })), (text) => {
        expect(readWrittenDate(text, context).filter(({ date }) => !isCalendarDate(date))).toEqual(
          [],
        );
      }),
      { ...PARAMETERS, numRuns: 3000 },
    );
  });

  const bundle = buildBundle([
    buildPatient(),
    buildImmunization({ protocolApplied: [{ doseNumberPositiveInt: 1 }] }),
  ]);

  it.each([
    ['CSV', mutateBytes(CSV_SAMPLE)],
    ['card file', mutateBytes(buildHealthCardFile())],
    ['QR text', mutateBytes(buildQrTexts(buildCredential(), 2).join('\n'))],
    ['card payload', mutateJson(bundle).map((json) => buildCredential(JSON.parse(json)))],
    ['FHIR bundle', mutateJson(bundle)],
  ])('imports or refuses a damaged %s', (_, inputs) => {
    expectResultOrRefusal(inputs, importAndReview);
  });

  it.each([
    ['bytes', mutateBytes(JSON.stringify(exportFixture))],
    ['values', mutateJson(exportFixture)],
  ])('restores or refuses an export with damaged %s', (_, inputs) => {
    expectResultOrRefusal(inputs, readAndPlanRestore);
  });
});
