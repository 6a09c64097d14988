import * as v from 'valibot';

import { isExportFile } from '@/domain/export/export_file';
import { LIMITS } from '@/domain/records/limits';

import { readCsv } from './csv_reader';
import type { CellClassifier } from './csv_table';
import { listDateReadings } from './date_readings';
import { isFhirResource, readFhirResource } from './fhir_reader';
import { checkFileSize, decodeFileText, parseJson } from './file_text';
import { readQrTextFile } from './health_card_qr';
import { healthCardFileSchema, readHealthCards } from './health_card_reader';
import { ImportError } from './import_error';
import { groupByPatient, type ImportContext, type PatientImport } from './patient_import';
import type { SourceRecord } from './source_record';
import { listDtpMeanings, matchVaccineName } from './vaccine_matching';

const JSON_START_PATTERN = /^\s*[{[]\s*(?:["{[\]}]|$)/;
const QR_START_PATTERN = /^\s*(?:shc:|\S*shlink:)/i;
/** A compact JWS starts with `{"` in base64. */
const CREDENTIAL_START_PATTERN = /^\s*eyJ/;
const MARKUP_START_PATTERN = /^\s*</;
/** A plain number is more likely a lot than a date, unless it has the form `20200320`. */
const NON_DATE_NUMBER_PATTERN = /^\d{1,7}$/;

/**
 * Reads a SMART Health Card, a FHIR R4 resource or a CSV file, whatever its extension.
 * Returns at least one patient, or throws an `ImportError`.
 */
export function importFile(bytes: Uint8Array, context: ImportContext): PatientImport[] {
  checkFileSize(bytes.length, LIMITS.importedFileBytes);
  return groupByPatient(readSourceRecords(decodeFileText(bytes), context), context);
}

/** Reads the credential of a scanned SMART Health Card, or throws an `ImportError`. */
export function importHealthCard(credential: string, context: ImportContext): PatientImport[] {
  return groupByPatient(readHealthCards([credential]), context);
}

function readSourceRecords(text: string, context: ImportContext): SourceRecord[] {
  if (JSON_START_PATTERN.test(text)) return readJson(parseJson(text, 'damaged_file'));
  if (QR_START_PATTERN.test(text)) return readHealthCards(readQrTextFile(text));
  if (CREDENTIAL_START_PATTERN.test(text)) return readHealthCards([text.trim()]);
  if (MARKUP_START_PATTERN.test(text)) throw new ImportError('unsupported_format');
  return readCsv(text, createCellClassifier(context));
}

function readJson(json: unknown): SourceRecord[] {
  if (v.is(healthCardFileSchema, json)) return readHealthCards(json.verifiableCredential);
  if (isFhirResource(json)) return readFhirResource(json);
  throw new ImportError(isExportFile(json) ? 'export_file' : 'unsupported_format');
}

function createCellClassifier(context: ImportContext): CellClassifier {
  return {
    isDate: (cell) =>
      !NON_DATE_NUMBER_PATTERN.test(cell) && listDateReadings(cell, context.today).length > 0,
    isKnownVaccine: (cell) =>
      matchVaccineName(cell, context) !== undefined || listDtpMeanings(cell, context).length > 0,
  };
}
