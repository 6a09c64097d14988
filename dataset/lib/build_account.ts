import type { RowOutcome, SourceAccount } from './import_result';

/** Accounts for a source file from which no row is excluded. Rows that are not used are informational. */
export function buildAccount<Row>(
  sourceFile: string,
  rows: readonly Row[],
  isUsed: (row: Row) => boolean = () => true,
): SourceAccount {
  const outcomes = rows.map((row): RowOutcome => ({
    status: isUsed(row) ? 'used' : 'informational',
  }));
  return { sourceFile, rowCount: rows.length, outcomes };
}
