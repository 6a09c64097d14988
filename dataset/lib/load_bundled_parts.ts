import { BUNDLED_PART_LOADERS } from '@/dataset/bundled/part_index';

/** Loads every part of the bundled dataset, by part name. */
export function loadBundledParts(): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(BUNDLED_PART_LOADERS).map(([partName, loadPart]) => [partName, loadPart()]),
  );
}
