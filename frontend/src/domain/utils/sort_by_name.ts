/** Sorts in the alphabetical order of `language`. `getName` runs once for each item. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  language: string,
): Item[] {
  const { compare } = new Intl.Collator(language);
  return items
    .map((item) => ({ item, name: getName(item) }))
    .sort((first, second) => compare(first.name, second.name))
    .map(({ item }) => item);
}
