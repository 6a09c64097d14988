import * as v from 'valibot';

import { getPartSchema, REQUIRED_PART_SCHEMAS } from '@/domain/dataset/part_schemas';

export const RULES_FORMAT_VERSION = 1;

const rulesDocumentSchema = v.object({
  formatVersion: v.literal(RULES_FORMAT_VERSION),
  rulesVersion: v.pipe(v.string(), v.regex(/^\d+(\.\d+)*$/)),
  parts: v.record(v.string(), v.unknown()),
});

/** A whole dataset, as it is published and downloaded. */
export type RulesDocument = v.InferOutput<typeof rulesDocumentSchema>;

/** Compares the dot-separated numbers from the left; positive if `first` is newer. */
export function compareRulesVersions(first: string, second: string): number {
  const firstNumbers = first.split('.').map(Number);
  const secondNumbers = second.split('.').map(Number);
  const differences = firstNumbers.map((number, index) => number - (secondNumbers[index] ?? 0));
  return (
    differences.find((difference) => difference !== 0) ?? firstNumbers.length - secondNumbers.length
  );
}

/** Rejects if a required part is missing or a known part is invalid. Unknown parts are dropped. */
export async function validateRulesDocument(input: unknown): Promise<RulesDocument> {
  const document = v.parse(rulesDocumentSchema, input);
  const partNames = new Set([
    ...Object.keys(REQUIRED_PART_SCHEMAS),
    ...Object.keys(document.parts),
  ]);
  const parts: RulesDocument['parts'] = {};
  for (const partName of partNames) {
    const schema = getPartSchema(partName);
    if (schema) {
      const result = v.safeParse(schema, document.parts[partName], { abortEarly: true });
      if (!result.success) {
        throw new Error(`Dataset part "${partName}" is invalid: ${v.summarize(result.issues)}`);
      }
      parts[partName] = result.output;
      // Yields to the UI: validating all parts takes longer than many frames.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return { ...document, parts };
}
