import path from 'node:path';

import { readCsv } from '../../lib/read_csv';

export function readOverrides<Column extends string>(fileName: string): Record<Column, string>[] {
  return readCsv<Column>(path.join(__dirname, 'overrides'), fileName);
}
