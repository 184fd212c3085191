/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item]
}

export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key) ?? []
    group.push(item)
    groups.set(key, group)
  }
  return groups
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0)
}

/** Returns the fields of `values` whose JSON differs from that in `initialValues`. */
export function getChangedValues<Values extends object>(
  initialValues: Record<keyof NoInfer<Values>, unknown>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field as keyof Values]),
  )
  return Object.fromEntries(changedEntries) as Partial<Values>
}
