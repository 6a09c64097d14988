import { assignColumnRoles, type CsvColumn, groupColumnsByDose } from './csv_columns';
import { getHeaderRole, type ColumnRole } from './csv_headers';
import { readCsvTable, type CellClassifier, type CsvRow } from './csv_table';
import { isNotGivenStatus, isUnknownStatus } from './dose_status';
import { expandSerialDate } from './serial_date';
import type { SourcePatient, SourceRecord } from './source_record';

const TOTAL_PATTERN = /^(?:total|sum|summe|gesamt|итого|всего|усього|合计):?$/i;
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|n\/?a|none|null)$/i;
const AMOUNT_PATTERN = /ml|[µmu]c?g|\d[.,]\d/i;
const DOSE_NUMBER_PATTERN = /^\D*(\d\d?)(?!\d)/;

/** Reads a spreadsheet with one row per dose, or with one row per vaccine and a column per dose. */
export function readCsv(text: string, classifier: CellClassifier): SourceRecord[] {
  const table = readCsvTable(text, classifier);
  if (table.rows.length === 0) return [];
  const columns = assignColumnRoles(table, classifier);
  const columnsByDose = groupColumnsByDose(columns);
  let patient: SourcePatient = { name: '', birthDateText: findTitleBirthDate(table.titleRows) };
  return table.rows.flatMap((row) => {
    patient = readPatient(row, columns, patient);
    return readRow(row, columnsByDose, patient);
  });
}

/** Finds "Date of birth: 14.03.2019" above the table, in one cell or in two. */
function findTitleBirthDate(titleRows: readonly CsvRow[]): string {
  const parts = titleRows
    .flat()
    .flatMap((cell) => cell.split(':'))
    .filter(Boolean);
  const labelIndex = parts.findIndex(
    (part) => !/\d/.test(part) && getHeaderRole(part) === 'birthDate',
  );
  return labelIndex < 0 ? '' : (parts[labelIndex + 1] ?? '');
}

function getCell(row: CsvRow, column: CsvColumn): string {
  const cell = row[column.index] ?? '';
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

function getCells(row: CsvRow, columns: readonly CsvColumn[], role: ColumnRole): string[] {
  return columns.flatMap((column) => (column.role === role && getCell(row, column)) || []);
}

/** People write a name once, above or beside that person's rows. */
function readPatient(
  row: CsvRow,
  columns: readonly CsvColumn[],
  previous: SourcePatient,
): SourcePatient {
  const name = getCells(row, columns, 'patient').join(' ') || previous.name;
  const birthDateText =
    getCells(row, columns, 'birthDate')[0] ??
    (name === (previous.name || name) ? previous.birthDateText : '');
  return { name, birthDateText: expandSerialDate(birthDateText) };
}

function readRecord(
  row: CsvRow,
  columns: readonly CsvColumn[],
  patient: SourcePatient,
): SourceRecord {
  const statuses = getCells(row, columns, 'status');
  return {
    patient,
    vaccineTexts: getCells(row, columns, 'vaccine'),
    codes: getCells(row, columns, 'cvx').map((code) => ({ system: 'cvx', code })),
    vaccineId: null,
    diseaseIds: [],
    dateText: expandSerialDate(getCells(row, columns, 'date')[0] ?? ''),
    doseNumber: readDoseNumber(getCells(row, columns, 'dose')[0] ?? ''),
    lot: getCells(row, columns, 'lot')[0] ?? '',
    clinic: getCells(row, columns, 'clinic').join(', '),
    notes: getCells(row, columns, 'notes').join('\n'),
    wasGiven: !statuses.some(isNotGivenStatus),
    unknownStatus: statuses.find(isUnknownStatus) ?? null,
  };
}

/** Returns a record for each date in `row`, or one without a date if `row` names a vaccine. */
function readRow(
  row: CsvRow,
  columnsByDose: readonly CsvColumn[][],
  patient: SourcePatient,
): SourceRecord[] {
  const records = columnsByDose.map((columns) => readRecord(row, columns, patient));
  const datedRecords = records.filter(({ dateText }) => dateText !== '');
  return datedRecords.length > 0 ? datedRecords : records.slice(0, 1).filter(namesVaccine);
}

function namesVaccine({ vaccineTexts, codes }: SourceRecord): boolean {
  return vaccineTexts.some((name) => !TOTAL_PATTERN.test(name)) || codes.length > 0;
}

/** Reads `2`, `2nd` or `Dose 2 of 3`; a volume such as `0.5 ml` or `1 mL` is no dose number. */
function readDoseNumber(cell: string): number | null {
  return AMOUNT_PATTERN.test(cell) ? null : Number(DOSE_NUMBER_PATTERN.exec(cell)?.[1]) || null;
}
