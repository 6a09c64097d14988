/** What the build did with one row of a source file. */
export type RowOutcome =
  { status: 'used' } | { status: 'informational' } | { status: 'excluded'; reason: string };

/** The outcome of every row of one source file, in row order. */
export interface SourceAccount {
  /** Path relative to the source directory. */
  sourceFile: string;
  rowCount: number;
  outcomes: readonly RowOutcome[];
}

export interface ImportResult {
  /** JSON values by part name, such as `catalogue` or `schedules/DE`. */
  parts: Record<string, unknown>;
  accounts: readonly SourceAccount[];
}

export type Importer = (sourceDirectory: string) => ImportResult;
