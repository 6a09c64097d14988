import type { RowOutcome, SourceAccount } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';

/** The date of the travel and pet tables, used where a row has no date of its own. */
export const COMPILATION_DATE = '2027-01-10';

export const USED: RowOutcome = { status: 'used' };
export const INFORMATIONAL: RowOutcome = { status: 'informational' };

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

export function accountForRows<Row>(
  { sourceFile, rows }: SourceTable<Row>,
  getOutcome: (row: Row) => RowOutcome,
): SourceAccount {
  return { sourceFile, rowCount: rows.length, outcomes: rows.map(getOutcome) };
}

export function isModelLabelled(row: { source: string }): boolean {
  return row.source === 'model-labelled';
}
