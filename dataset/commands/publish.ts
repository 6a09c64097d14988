// Usage: MAINTAINER_TOKEN=<token> npm run dataset:publish -- <api_url>
import { BUNDLED_PART_LOADERS, BUNDLED_RULES_VERSION } from '@/dataset/bundled/part_index';
import { RULES_FORMAT_VERSION } from '@/store/dataset/rules_document';

import { publishRules } from '../lib/publish_rules';

async function publishBundledDataset(apiUrl?: string, maintainerToken?: string): Promise<void> {
  if (!apiUrl || !maintainerToken) {
    throw new Error('Usage: MAINTAINER_TOKEN=<token> npm run dataset:publish -- <api_url>');
  }
  const parts = Object.fromEntries(
    Object.entries(BUNDLED_PART_LOADERS).map(([partName, loadPart]) => [partName, loadPart()]),
  );
  await publishRules(
    { formatVersion: RULES_FORMAT_VERSION, rulesVersion: BUNDLED_RULES_VERSION, parts },
    { apiUrl, maintainerToken, fetch },
  );
  console.log(`Published rules version ${BUNDLED_RULES_VERSION}.`);
}

publishBundledDataset(process.argv[2], process.env.MAINTAINER_TOKEN).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
