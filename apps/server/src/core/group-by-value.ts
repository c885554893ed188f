/** `Map.groupBy`, which Node 20 lacks: any value can be a key. */
export function groupByValue<Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}
