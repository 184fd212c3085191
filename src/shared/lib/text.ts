const COMBINING_ACCENTS = /[\u0300-\u036f]/g
const DOCTOR_TITLE = /^dr(\.|\s|$)\s*/i

/** Removes case, accents, repeated spaces and a leading "Dr.", for searching, sorting and comparing names. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .trim()
    .replace(DOCTOR_TITLE, '')
    .replace(/\s+/g, ' ')
}

/** Returns the `items` whose text contains every word of `searchText`. */
export function filterBySearchText<Item>(
  items: Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeText(searchText).split(' ').filter(Boolean)
  if (words.length === 0) {
    return items
  }
  return items.filter(item => {
    const text = normalizeText(getText(item))
    return words.every(word => text.includes(word))
  })
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map(item => ({ item, sortKey: normalizeText(item.name) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : Number(left.sortKey > right.sortKey)))
    .map(({ item }) => item)
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().replace(DOCTOR_TITLE, '').split(/\s+/)
  return [firstWord, otherWords.at(-1) ?? '']
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase()
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}
