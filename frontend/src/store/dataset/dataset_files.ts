import * as v from 'valibot';

import type { ServiceAdapters } from '@/adapters/adapters';
import { createDataset, type Dataset } from '@/domain/dataset/dataset';

import { parseVersioned, serializeVersioned } from '../persistence/versioned_json';
import { compareRulesVersions, type RulesDocument } from './rules_document';

type FileAdapters = Pick<ServiceAdapters, 'buildConfig' | 'files'>;

const DIRECTORY = 'datasets';

/** A file is this header and then the parts, each a line of JSON that is parsed on first use. */
const headerSchema = v.object({
  /** The app version whose schemas the parts passed. Another version downloads them again. */
  validatedBy: v.string(),
  /** In the order of the lines. */
  partNames: v.array(v.string()),
});

/** An ASCII file loads without decoding, into a string of one byte per character instead of two. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function readDataset(adapters: FileAdapters, rulesVersion: string): Promise<Dataset | null> {
  const text = (await adapters.files.readText(`${DIRECTORY}/${rulesVersion}`)) ?? '';
  // Every line ends with a newline, so this drops the line in which a write was interrupted.
  const [headerLine = '', ...partLines] = text.split('\n').slice(0, -1);
  const header = parseVersioned(headerLine, headerSchema);
  if (header?.validatedBy !== adapters.buildConfig.version) return null;
  if (partLines.length !== header.partNames.length) return null;
  return createDataset(rulesVersion, (partName) => {
    const partLine = partLines[header.partNames.indexOf(partName)];
    return partLine === undefined ? undefined : JSON.parse(partLine);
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
  const { rulesVersion, parts } = document;
  const header = { validatedBy: adapters.buildConfig.version, partNames: Object.keys(parts) };
  const partLines = Object.values(parts).map((part) => JSON.stringify(part));
  const text = `${[serializeVersioned(header), ...partLines].join('\n')}\n`;
  return adapters.files.writeText(`${DIRECTORY}/${rulesVersion}`, escapeNonAscii(text));
}
