import Papa from 'papaparse';

import { LIMITS } from '@/domain/records/limits';

import { getHeaderRole } from './csv_headers';
import { ImportError } from './import_error';

export type CsvRow = readonly string[];

export interface CsvTable {
  /** The rows above the table. */
  titleRows: readonly CsvRow[];
  /** Empty if the file has no header row with known wording. */
  header: CsvRow;
  rows: readonly CsvRow[];
}

/** Recognises a cell by its content, for files whose headers do not say enough. */
export interface CellClassifier {
  isDate(cell: string): boolean;
  isKnownVaccine(cell: string): boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The number of leading rows in which the delimiter and the header are detected. */
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LENGTH = 64 * 1024;
const MAXIMUM_COLUMN_COUNT = 100;
const DIGIT_PATTERN = /\d/g;
const LINE_BREAK_PATTERN = /\r\n?/g;

/** Splits `text` into cells, without its empty rows and repeated headers. */
export function readCsvTable(text: string, classifier: CellClassifier): CsvTable {
  const normalizedText = text.replace(LINE_BREAK_PATTERN, '\n');
  const delimiter = detectDelimiter(normalizedText, classifier);
  const maximumRowCount = LIMITS.recordsPerProfile + SAMPLE_ROW_COUNT;
  const { rows, hasUnclosedQuote } = parseRows(normalizedText, delimiter, maximumRowCount + 1);
  if (rows.length > maximumRowCount) {
    throw new ImportError('too_many_rows', { limit: LIMITS.recordsPerProfile });
  }
  if (hasUnclosedQuote) {
    throw new ImportError('unclosed_quote');
  }
  const table = splitHeader(rows, classifier);
  if (!normalizedText.endsWith('\n') && isLastRowCutOff(table.rows, classifier)) {
    throw new ImportError('cut_off_row');
  }
  return table;
}

/** True if the last row has fewer cells, or the start of a longer date, than all rows above it. */
function isLastRowCutOff(rows: readonly CsvRow[], classifier: CellClassifier): boolean {
  const lastRow = rows.at(-1) ?? [];
  const earlierRows = rows.slice(0, -1);
  const lastIndex = lastRow.length - 1;
  const lastShape = getDigitShape(lastRow[lastIndex] ?? '');

  function isLonger(row: CsvRow): boolean {
    const cell = row[lastIndex] ?? '';
    const isLongerDate =
      lastShape !== '' && cell.length > lastShape.length && classifier.isDate(cell);
    return (
      row.length > lastRow.length || (isLongerDate && getDigitShape(cell).startsWith(lastShape))
    );
  }
  return earlierRows.length > 1 && earlierRows.every(isLonger);
}

function getDigitShape(cell: string): string {
  return cell.replace(DIGIT_PATTERN, '0');
}

function parseRows(
  text: string,
  delimiter: string,
  maximumRowCount: number,
): { rows: CsvRow[]; hasUnclosedQuote: boolean } {
  const rows: CsvRow[] = [];
  let hasUnclosedQuote = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      const cells = data.slice(0, MAXIMUM_COLUMN_COUNT).map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push(cells);
      hasUnclosedQuote ||= errors.length > 0;
      if (rows.length >= maximumRowCount) parser.abort();
    },
  });
  return { rows, hasUnclosedQuote };
}

/** Papa's own detection counts fields per row, which a title above the header misleads. */
function detectDelimiter(text: string, classifier: CellClassifier): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseRows(sample, delimiter, SAMPLE_ROW_COUNT).rows.filter(hasSeveralCells);
    const datedRowCount = rows.filter((row) => row.some(classifier.isDate)).length;
    return datedRowCount + Math.max(0, ...rows.map((row) => scoreHeader(row, classifier)));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function hasSeveralCells(row: CsvRow): boolean {
  return row.length > 1;
}

function isDataRow(row: CsvRow, classifier: CellClassifier): boolean {
  return row.some((cell) => classifier.isDate(cell) || classifier.isKnownVaccine(cell));
}

/** Returns the number of cells that are known column headers; 0 for a row of data. */
function scoreHeader(row: CsvRow, classifier: CellClassifier): number {
  if (!hasSeveralCells(row) || row.some(classifier.isDate)) return 0;
  return row.filter((cell) => getHeaderRole(cell) !== null).length;
}

function splitHeader(rows: readonly CsvRow[], classifier: CellClassifier): CsvTable {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const scores = sample.map((row) =>
    isDataRow(row, classifier) ? 0 : scoreHeader(row, classifier),
  );
  const bestScore = Math.max(0, ...scores);
  const headerIndex = scores.indexOf(bestScore);
  const header = rows[headerIndex];
  if (header && bestScore > 1) {
    const headerText = header.join();
    return {
      titleRows: rows.slice(0, headerIndex),
      header,
      rows: rows.slice(headerIndex + 1).filter((row) => row.join() !== headerText),
    };
  }
  const firstDataIndex = sample.findIndex((row) => isDataRow(row, classifier));
  if (firstDataIndex < 0) {
    throw new ImportError(sample.some(hasSeveralCells) ? 'missing_columns' : 'unsupported_format');
  }
  return { titleRows: rows.slice(0, firstDataIndex), header: [], rows: rows.slice(firstDataIndex) };
}
