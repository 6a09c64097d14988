import { readCsv } from '../../lib/read_csv';

/** The date of the travel and pet tables, used where a row has no date of its own. */
export const COMPILATION_DATE = '2027-01-10';

export interface SourceTable<Row> {
  sourceFile: string;
  rows: Row[];
}

export function readTable<Row extends Record<string, string>>(
  sourceDirectory: string,
  sourceFile: string,
): SourceTable<Row> {
  return { sourceFile, rows: readCsv(sourceDirectory, sourceFile) as Row[] };
}
