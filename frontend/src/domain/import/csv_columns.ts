import { isPerDoseHeader, listHeaderRoles, type ColumnRole } from './csv_headers';
import type { CellClassifier, CsvTable } from './csv_table';
import { ImportError } from './import_error';
import { expandSerialDate } from './serial_date';

export interface CsvColumn {
  index: number;
  header: string;
  role: ColumnRole | null;
}

interface SampledColumn extends CsvColumn {
  /** The first cells that are not empty. */
  sample: readonly string[];
}

const SAMPLE_CELL_COUNT = 30;

/**
 * Assigns each column its role, by header first and by content second. Several `date` columns
 * mean a sheet with one row per vaccine and one column per dose.
 */
export function assignColumnRoles(table: CsvTable, classifier: CellClassifier): CsvColumn[] {
  const columns = sampleColumns(table);
  const dateColumns = selectDateColumns(columns, classifier);
  const otherColumns = columns.filter((column) => !dateColumns.includes(column));
  const vaccineColumns = selectVaccineColumns(otherColumns, classifier);
  const hasVaccine = vaccineColumns.length > 0 || columns.some(({ role }) => role === 'cvx');
  if (dateColumns.length === 0 || !hasVaccine) {
    throw new ImportError('missing_columns');
  }

  function getRole(column: SampledColumn): ColumnRole | null {
    if (dateColumns.includes(column)) return 'date';
    if (vaccineColumns.includes(column)) return 'vaccine';
    if (column.role === 'name') return 'patient';
    // A column such as "Given" that holds no dates holds yes or no.
    return column.role === 'date' ? 'status' : column.role;
  }
  return columns.map((column) => ({ ...column, role: getRole(column) }));
}

/**
 * Returns, for each date column, the columns that describe its dose. A header such as "Lot 2"
 * belongs only to the date column with the same number, if there is one.
 */
export function groupColumnsByDose(columns: readonly CsvColumn[]): CsvColumn[][] {
  const dateColumns = columns.filter(({ role }) => role === 'date');
  const doseNumbers = dateColumns.flatMap((column) => findHeaderNumber(column) ?? []);

  function describesDose(column: CsvColumn, dateColumn: CsvColumn): boolean {
    if (column.role === 'date') return column === dateColumn;
    const headerNumber = findHeaderNumber(column);
    return (
      !doseNumbers.includes(headerNumber ?? '') || headerNumber === findHeaderNumber(dateColumn)
    );
  }
  return dateColumns.map((dateColumn) =>
    columns.filter((column) => describesDose(column, dateColumn)),
  );
}

function findHeaderNumber({ header }: CsvColumn): string | undefined {
  return /\d+/.exec(header)?.[0];
}

function sampleColumns({ header, rows }: CsvTable): SampledColumn[] {
  const roles = listHeaderRoles(header);
  const columnCount = Math.max(header.length, ...rows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: header[index] ?? '',
    role: roles[index] ?? null,
    sample: rows.flatMap((row) => row[index] || []).slice(0, SAMPLE_CELL_COUNT),
  }));
}

function selectDateColumns(
  columns: readonly SampledColumn[],
  classifier: CellClassifier,
): SampledColumn[] {
  // Without a header that announces dates, five digits are more likely a lot than a serial date.
  const datedColumns = columns.filter(({ role, sample }) =>
    sample.some((cell) =>
      classifier.isDate(role === 'date' || role === 'dose' ? expandSerialDate(cell) : cell),
    ),
  );
  const candidateLists = [
    datedColumns.filter(({ role }) => role === 'date' || role === 'dose'),
    columns.filter(({ role }) => role === 'date'),
    datedColumns.filter(({ role }) => role === null || role === 'vaccine'),
  ];
  const dateColumns = candidateLists.find((candidates) => candidates.length > 0) ?? [];
  if (dateColumns.length > 1 && !dateColumns.every(({ header }) => isPerDoseHeader(header))) {
    const columnNames = dateColumns.map(({ header, index }) => header || index + 1);
    throw new ImportError('several_date_columns', { columns: columnNames.join(', ') });
  }
  return dateColumns;
}

function selectVaccineColumns(
  columns: readonly SampledColumn[],
  classifier: CellClassifier,
): SampledColumn[] {
  const labelledColumns = columns.filter(({ role }) => role === 'vaccine');
  if (labelledColumns.length > 0) return labelledColumns;
  const candidateLists = [
    selectColumnWithMostVaccines(columns, classifier),
    columns.filter(({ role }) => role === 'disease'),
    columns.filter(({ role }) => role === 'name'),
  ];
  return candidateLists.find((candidates) => candidates.length > 0) ?? [];
}

function selectColumnWithMostVaccines(
  columns: readonly SampledColumn[],
  classifier: CellClassifier,
): SampledColumn[] {
  const counts = columns.map(({ sample }) => sample.filter(classifier.isKnownVaccine).length);
  const column = columns[counts.indexOf(Math.max(1, ...counts))];
  return column ? [column] : [];
}
