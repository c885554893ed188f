export function addToGroup<Item, Key>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
) {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

/** `Map.groupBy`, which Node 20 and Hermes lack: any value can be a key. */
export function groupByValue<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}
