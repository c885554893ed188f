/** The items of each asset, in their order. */
export function groupByAsset<Item extends { assetId: string }>(
  items: Iterable<Item>,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.assetId);
    if (group) group.push(item);
    else groups.set(item.assetId, [item]);
  }
  return groups;
}
