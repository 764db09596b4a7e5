/** Returns the first of `items` with the lowest value. `items` must not be empty. */
export function findMinimumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .reduce((minimum, candidate) => (candidate.value < minimum.value ? candidate : minimum)).item;
}
