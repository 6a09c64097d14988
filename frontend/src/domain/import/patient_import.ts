import type { DateOrder } from '@/domain/catalogue/country_model';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { LIMITS } from '@/domain/records/limits';
import { normalizeText } from '@/domain/utils/normalize_text';

import { createDraftRow, type DraftRow, type RowVaccine } from './import_draft';
import { ImportError } from './import_error';
import type { SourceRecord } from './source_record';
import { identifyVaccine, type MatchContext } from './vaccine_matching';
import { inferDateOrder, readWrittenDate, type DateContext } from './written_date';

/** `dateOrder` is the custom of the profile's country. */
export interface ImportContext extends MatchContext, DateContext {
  createRowId(): string;
}

/** The vaccinations that a file holds for one person or pet. */
export interface PatientImport {
  /** Empty if the file names nobody. */
  name: string;
  /** Every date that the stated birth date can mean; empty if the file states none. */
  birthDates: CalendarDate[];
  rows: DraftRow[];
  /** The order of the file's numeric dates; null if the file leaves it open. */
  dateOrder: DateOrder | null;
  /** The number of vaccinations left out because the file marks them as not given. */
  notGivenCount: number;
}

/** Returns one entry for each patient who received a vaccine, or throws an `ImportError`. */
export function groupByPatient(
  records: readonly SourceRecord[],
  context: ImportContext,
): PatientImport[] {
  if (records.length > LIMITS.recordsPerProfile) {
    throw new ImportError('too_many_rows', { limit: LIMITS.recordsPerProfile });
  }
  const dateTexts = records.flatMap(({ dateText, patient }) => [dateText, patient.birthDateText]);
  const dateOrder = inferDateOrder(dateTexts, context);
  const identifyOnce = createCachedIdentifier(context);
  const patientsByKey = new Map<string, PatientImport>();

  for (const record of records) {
    const { name, birthDateText } = record.patient;
    const birthDates = readWrittenDate(birthDateText, { today: context.today, dateOrder }).map(
      ({ date }) => date,
    );
    const key = [normalizeText(name), ...birthDates].join('|');
    const patient = patientsByKey.get(key) ?? {
      name,
      birthDates,
      rows: [],
      dateOrder,
      notGivenCount: 0,
    };
    patientsByKey.set(key, patient);
    if (record.wasGiven) {
      patient.rows.push(createRow(record, identifyOnce(record), context.createRowId()));
    } else {
      patient.notGivenCount += 1;
    }
  }

  const patients = [...patientsByKey.values()].filter(({ rows }) => rows.length > 0);
  if (patients.length === 0) {
    throw new ImportError('no_vaccinations');
  }
  return patients;
}

export function hasOtherBirthDate({ birthDates }: PatientImport, birthDate: CalendarDate): boolean {
  return birthDates.length > 0 && !birthDates.includes(birthDate);
}

/** A name lookup scans the catalogue, and a file repeats few names many times. */
function createCachedIdentifier(context: MatchContext): (record: SourceRecord) => RowVaccine {
  const vaccinesByKey = new Map<string, RowVaccine>();
  return (record) => {
    const { vaccineId, codes, vaccineTexts, diseaseIds } = record;
    const key = JSON.stringify([vaccineId, codes, vaccineTexts, diseaseIds]);
    const vaccine = vaccinesByKey.get(key) ?? identifyVaccine(record, context);
    vaccinesByKey.set(key, vaccine);
    return vaccine;
  };
}

function createRow(record: SourceRecord, vaccine: RowVaccine, id: string): DraftRow {
  const { dateText, lot, clinic, notes, unknownStatus } = record;
  const doseNumber = isDoseNumber(record.doseNumber) ? record.doseNumber : null;
  return createDraftRow({
    id,
    ...vaccine,
    dateText,
    doseNumber,
    lot,
    clinic,
    notes,
    unknownStatus,
  });
}

function isDoseNumber(value: number | null): boolean {
  return value !== null && Number.isInteger(value) && value >= 1 && value <= LIMITS.doseNumber;
}
