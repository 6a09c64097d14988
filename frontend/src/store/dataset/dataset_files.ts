import * as v from 'valibot';

import type { ServiceAdapters } from '@/adapters/adapters';
import { createDataset, type Dataset } from '@/domain/dataset/dataset';

import { parseVersioned, serializeVersioned } from '../persistence/versioned_json';
import { compareRulesVersions, type RulesDocument } from './rules_document';

type FileAdapters = Pick<ServiceAdapters, 'buildConfig' | 'files'>;

const DIRECTORY = 'datasets';

const storedDatasetSchema = v.object({
  /** The app version whose schemas the parts passed. Another version downloads them again. */
  validatedBy: v.string(),
  /** JSON text by part name, so that a start parses only the parts in use. */
  partTexts: v.record(v.string(), v.string()),
});

async function readDataset(adapters: FileAdapters, rulesVersion: string): Promise<Dataset | null> {
  const text = await adapters.files.readText(`${DIRECTORY}/${rulesVersion}`);
  const stored = text === null ? undefined : parseVersioned(text, storedDatasetSchema);
  if (stored?.validatedBy !== adapters.buildConfig.version) {
    return null;
  }
  return createDataset(rulesVersion, (partName) => {
    const partText = stored.partTexts[partName];
    return partText === undefined ? undefined : JSON.parse(partText);
  });
}

/** Returns the newest readable download that is newer than `baseline`, and deletes the others. */
export async function loadNewestDataset(
  adapters: FileAdapters,
  baseline: Dataset,
): Promise<Dataset> {
  const storedVersions = await adapters.files.listDirectory(DIRECTORY);
  let newest = baseline;
  for (const rulesVersion of storedVersions.sort(compareRulesVersions).reverse()) {
    if (compareRulesVersions(rulesVersion, newest.rulesVersion) > 0) {
      newest = (await readDataset(adapters, rulesVersion)) ?? newest;
    }
    if (newest === baseline || newest.rulesVersion !== rulesVersion) {
      await adapters.files.deleteFile(`${DIRECTORY}/${rulesVersion}`);
    }
  }
  return newest;
}

/** Each version has its own file, so an interrupted write leaves the version in use intact. */
export function storeDataset(adapters: FileAdapters, document: RulesDocument): Promise<void> {
  const partTexts = Object.fromEntries(
    Object.entries(document.parts).map(([partName, part]) => [partName, JSON.stringify(part)]),
  );
  const text = serializeVersioned({ validatedBy: adapters.buildConfig.version, partTexts });
  return adapters.files.writeText(`${DIRECTORY}/${document.rulesVersion}`, text);
}
