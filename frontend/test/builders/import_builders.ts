import { deflateSync, strToU8 } from 'fflate';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { importFile } from '@/domain/import/file_import';
import { ImportError } from '@/domain/import/import_error';
import type { ImportContext } from '@/domain/import/patient_import';
import { reviewRows } from '@/domain/import/row_review';

import { buildId } from './record_builders';

export const CVX_SYSTEM = 'http://hl7.org/fhir/sid/cvx';

export function buildImportContext(overrides: Partial<ImportContext> = {}): ImportContext {
  return {
    catalogue: bundledDataset.getCatalogue(),
    recipient: { kind: 'human', species: null },
    today: '2027-01-10',
    dateOrder: null,
    createRowId: () => buildId(),
    ...overrides,
  };
}

export function buildPatient(overrides: object = {}) {
  return {
    resourceType: 'Patient',
    id: 'mia',
    name: [{ given: ['Mia'], family: 'Okafor' }],
    birthDate: '2019-03-14',
    ...overrides,
  };
}

export function buildImmunization(overrides: object = {}) {
  return {
    resourceType: 'Immunization',
    status: 'completed',
    vaccineCode: { coding: [{ system: CVX_SYSTEM, code: '03' }] },
    patient: { reference: 'Patient/mia' },
    occurrenceDateTime: '2020-03-20',
    ...overrides,
  };
}

export function buildBundle(resources: object[] = [buildPatient(), buildImmunization()]) {
  return {
    resourceType: 'Bundle',
    type: 'collection',
    entry: resources.map((resource) => ({ resource })),
  };
}

/** Returns a compact JWS with a placeholder signature. */
export function buildCredential(fhirBundle: object = buildBundle()): string {
  const payload = deflateSync(
    strToU8(JSON.stringify({ vc: { credentialSubject: { fhirBundle } } })),
  );
  return [strToU8('{"zip":"DEF","alg":"ES256"}'), payload, new Uint8Array(64)]
    .map((part) => Buffer.from(part).toString('base64url'))
    .join('.');
}

export function buildHealthCardFile(credentials: string[] = [buildCredential()]): string {
  return JSON.stringify({ verifiableCredential: credentials });
}

/** Returns the texts of the QR codes that hold `credential`. */
export function buildQrTexts(credential: string = buildCredential(), partCount = 1): string[] {
  const partLength = Math.ceil(credential.length / partCount);
  return Array.from({ length: partCount }, (_, index) => {
    const digits = [...credential.slice(index * partLength, (index + 1) * partLength)]
      .map((character) => String(character.charCodeAt(0) - 45).padStart(2, '0'))
      .join('');
    return partCount === 1 ? `shc:/${digits}` : `shc:/${index + 1}/${partCount}/${digits}`;
  });
}

/** Imports `content`, which is written as JSON unless it is text. */
export function importContent(content: string | object, overrides: Partial<ImportContext> = {}) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return importFile(strToU8(text), buildImportContext(overrides));
}

/** Returns the review of the first patient's rows. */
export function reviewContent(content: string | object, overrides: Partial<ImportContext> = {}) {
  const [patient] = importContent(content, overrides);
  const context = { ...buildImportContext(), birthDate: '1900-01-01', recordedDoses: [] };
  return reviewRows(patient!, context);
}

/** Returns `[vaccineId, date]` for each row of the first patient. */
export function listImportedDoses(
  content: string | object,
  overrides: Partial<ImportContext> = {},
) {
  return reviewContent(content, overrides).map(({ row, date }) => [row.vaccineId, date]);
}

/** Returns the code of the `ImportError` that `action` throws, or null if it throws nothing. */
export function getRefusalCode(action: () => unknown) {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.code;
    throw error;
  }
}
