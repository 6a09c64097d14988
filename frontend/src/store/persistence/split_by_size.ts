const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const textEncoder = new TextEncoder();

function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}

/** True if `text` is at most `maxByteCount` in UTF-8. A short text is not encoded to find out. */
export function fitsInBytes(text: string, maxByteCount: number): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount || countBytes(text) <= maxByteCount
  );
}

/** Splits `items`, in order, into groups whose JSON array is at most `maxByteCount` in UTF-8. */
export function splitBySize<Item>(items: readonly Item[], maxByteCount: number): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupByteCount = Infinity;
  for (const item of items) {
    const itemByteCount = countBytes(JSON.stringify(item)) + ','.length;
    if (groupByteCount + itemByteCount > maxByteCount) {
      group = [];
      groups.push(group);
      groupByteCount = '['.length;
    }
    group.push(item);
    groupByteCount += itemByteCount;
  }
  return groups;
}
