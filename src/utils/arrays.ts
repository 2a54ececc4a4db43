export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/** Reports whether the item at `index` starts or ends a run of items with the same key. */
export function getGroupEdges<Item>(
  items: readonly Item[],
  index: number,
  getKey: (item: Item) => string,
) {
  const [previousKey, key, nextKey] = [
    items[index - 1],
    items[index],
    items[index + 1],
  ].map(item => item && getKey(item));
  return { isFirst: previousKey !== key, isLast: nextKey !== key };
}
