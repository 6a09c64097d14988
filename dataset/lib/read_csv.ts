import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

/** Reads a source table with a header row. Every cell is a string. */
export function readCsv<Column extends string>(
  sourceDirectory: string,
  sourceFile: string,
): Record<Column, string>[] {
  const content = readFileSync(path.join(sourceDirectory, sourceFile));
  return parse<Record<Column, string>>(content, { columns: true, bom: true });
}
