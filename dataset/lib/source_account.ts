import type { RowOutcome, SourceAccount } from './import_result';

export const USED: RowOutcome = { status: 'used' };
export const INFORMATIONAL: RowOutcome = { status: 'informational' };

export function buildAccount<Row>(
  sourceFile: string,
  rows: readonly Row[],
  getOutcome: (row: Row) => RowOutcome = () => USED,
): SourceAccount {
  return { sourceFile, rowCount: rows.length, outcomes: rows.map(getOutcome) };
}

function describeOutcome(outcome: RowOutcome): string {
  return outcome.status === 'excluded' ? `excluded: ${outcome.reason}` : outcome.status;
}

/** Counts the rows of `account` by outcome. Throws if a row has no outcome. */
export function summarizeAccount(account: SourceAccount): Record<string, number> {
  if (account.outcomes.length !== account.rowCount) {
    throw new Error(
      `${account.sourceFile} has ${account.rowCount} rows but ${account.outcomes.length} outcomes`,
    );
  }
  const rowCounts: Record<string, number> = {};
  for (const description of account.outcomes.map(describeOutcome).sort()) {
    rowCounts[description] = (rowCounts[description] ?? 0) + 1;
  }
  return rowCounts;
}
