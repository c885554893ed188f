/** The items of each key, in the order in which each key first occurs. */
export function groupsByKey<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The same groups, as a list. */
export const groupBy = <Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => unknown,
) => [...groupsByKey(items, keyOf).values()];
