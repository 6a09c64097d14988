const textEncoder = new TextEncoder();

function countJsonBytes(value: unknown): number {
  return textEncoder.encode(JSON.stringify(value)).length;
}

/** Splits `items`, in order, into groups whose JSON array is at most `maxByteCount` in UTF-8. */
export function splitBySize<Item>(items: readonly Item[], maxByteCount: number): Item[][] {
  if (items.length > 0 && countJsonBytes(items) <= maxByteCount) {
    return [[...items]];
  }
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupByteCount = Infinity;
  for (const item of items) {
    const itemByteCount = countJsonBytes(item) + ','.length;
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
