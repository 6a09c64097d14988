import { bundledDataset } from '@/dataset/bundled_dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { importFile } from '@/domain/import/file_import';
import { hasVaccine } from '@/domain/import/import_draft';
import type { PatientImport } from '@/domain/import/patient_import';
import { reviewRows, type DateProblem, type ReviewedRow } from '@/domain/import/row_review';
import { createId } from '@/domain/records/record_ids';
import type { Dose, Species } from '@/domain/records/record_types';

interface ParseOptions {
  today: CalendarDate;
  /** Null for a person. */
  species: Species | null;
  /** Selects one of several patients by the name in the file. */
  patientName: string | null;
}

type UnresolvedReason =
  'several_patients' | 'unknown_vaccine' | 'unknown_status' | 'text_too_long' | DateProblem;

interface UnresolvedRow {
  patient?: string;
  vaccine: string;
  date: string;
  reasons: UnresolvedReason[];
}

export interface ParseReport {
  doses: Pick<Dose, 'vaccineId' | 'diseaseIds' | 'dateGiven'>[];
  /** The rows about which the app would ask. */
  unresolved: UnresolvedRow[];
}

/** Stands in for the birth date when the file states none. */
const EARLIEST_DATE = '1900-01-01';

/** Runs the app's importer and review on a file, as for a profile without doses. */
export function createParseReport(bytes: Uint8Array, options: ParseOptions): ParseReport {
  const { today, species, patientName } = options;
  const catalogue = bundledDataset.getCatalogue();
  const recipient = { kind: species ? 'pet' : 'human', species } as const;
  const context = { catalogue, recipient, today, dateOrder: null, createRowId: createId };
  const patients = importFile(bytes, context).filter(({ name }) => name === (patientName ?? name));
  const [patient] = patients;
  if (!patient) {
    throw new Error(`The file has no patient with the name "${patientName}".`);
  }
  if (patients.length > 1) {
    return { doses: [], unresolved: patients.flatMap(listRowsOfUnselectedPatient) };
  }
  const birthDate = [...patient.birthDates].sort()[0] ?? EARLIEST_DATE;
  const rows = reviewRows(patient, { catalogue, today, birthDate, recordedDoses: [] });
  return {
    doses: rows.flatMap(({ row: { vaccineId, diseaseIds }, status, date }) =>
      status === 'ready' && date ? [{ vaccineId, diseaseIds, dateGiven: date }] : [],
    ),
    unresolved: rows.filter(({ status }) => status === 'incomplete').map(describeUnresolvedRow),
  };
}

function listRowsOfUnselectedPatient({ name, rows }: PatientImport): UnresolvedRow[] {
  return rows.map(({ vaccineText, dateText }) => ({
    patient: name,
    vaccine: vaccineText,
    date: dateText,
    reasons: ['several_patients'],
  }));
}

function describeUnresolvedRow({ row, dateProblem, hasOverlongText }: ReviewedRow): UnresolvedRow {
  const reasons: UnresolvedReason[] = [];
  if (!hasVaccine(row)) reasons.push('unknown_vaccine');
  if (dateProblem) reasons.push(dateProblem);
  if (row.unknownStatus) reasons.push('unknown_status');
  if (hasOverlongText) reasons.push('text_too_long');
  return { vaccine: row.vaccineText, date: row.dateText, reasons };
}
