/** Groups keep the order of their first element. Hermes has no `Map.groupBy`. */
export function groupBy<Element>(
  elements: readonly Element[],
  getKey: (element: Element) => string,
): Map<string, [Element, ...Element[]]> {
  const groups = new Map<string, [Element, ...Element[]]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}
