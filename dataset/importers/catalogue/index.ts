import type { ImportResult } from '../../lib/import_result';
import { buildCatalogue } from './build_catalogue';
import { packCatalogue } from './pack_catalogue';

export function importCatalogue(sourceDirectory: string): ImportResult {
  const { catalogue, accounts } = buildCatalogue(sourceDirectory);
  return { parts: { catalogue: packCatalogue(catalogue) }, accounts };
}
