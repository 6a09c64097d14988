import { BUNDLED_PART_LOADERS } from '@/dataset/bundled/part_index';
import { REQUIRED_PART_SCHEMAS } from '@/domain/dataset/part_schemas';
import { RULES_FORMAT_VERSION, type RulesDocument } from '@/store/dataset/rules_document';

/** Holds the bundled dataset's required parts and no national schedule, unless `parts` adds one. */
export function buildRulesDocument(rulesVersion: string, parts: object = {}): RulesDocument {
  const requiredParts = Object.fromEntries(
    Object.keys(REQUIRED_PART_SCHEMAS).map((name) => [name, BUNDLED_PART_LOADERS[name]?.()]),
  );
  return {
    formatVersion: RULES_FORMAT_VERSION,
    rulesVersion,
    parts: { ...requiredParts, ...parts },
  };
}
