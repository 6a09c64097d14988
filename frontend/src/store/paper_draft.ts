import { importDraftSchema, type ImportDraft } from '@/domain/import/import_draft';

import type { DeviceValue } from './device_values';

/** The profile's unfinished paper import. `dateOrder` applies until a draft is stored. */
export function definePaperDraft(
  profileId: string,
  dateOrder: ImportDraft['dateOrder'] = null,
): DeviceValue<ImportDraft> {
  const defaultValue = { rows: [], pages: [], dateOrder };
  return { name: 'paperImportDraft', profileId, schema: importDraftSchema, defaultValue };
}
