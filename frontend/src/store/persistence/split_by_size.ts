const textEncoder = new TextEncoder();

/** Splits `items`, in order, into groups whose JSON array is at most `maxByteCount` in UTF-8. */
export function splitBySize<Item>(items: readonly Item[], maxByteCount: number): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupByteCount = Infinity;
  for (const item of items) {
    const itemByteCount = textEncoder.encode(`${JSON.stringify(item)},`).length;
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
