import type { ImportResult } from '../../lib/import_result';
import { buildCatalogue } from './build_catalogue';

export function importCatalogue(sourceDirectory: string): ImportResult {
  const { catalogue, accounts } = buildCatalogue(sourceDirectory);
  return { parts: { catalogue }, accounts };
}
