// Usage: MAINTAINER_TOKEN=<token> npm run dataset:publish -- <api_url>
import { BUNDLED_RULES_VERSION } from '@/dataset/bundled/part_index';
import { RULES_FORMAT_VERSION } from '@/store/dataset/rules_document';

import { loadBundledParts } from '../lib/load_bundled_parts';
import { publishRules } from '../lib/publish_rules';
import { runPublishCommand } from '../lib/publishing';

void runPublishCommand('dataset:publish', async (target) => {
  const parts = loadBundledParts();
  await publishRules(
    { formatVersion: RULES_FORMAT_VERSION, rulesVersion: BUNDLED_RULES_VERSION, parts },
    target,
  );
  return `Published rules version ${BUNDLED_RULES_VERSION}.`;
});
