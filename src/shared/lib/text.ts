// iOS and word processors type the apostrophe as U+2019.
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['\u2019]/g
const DOCTOR_TITLE = /^dr(\.|\s|$)\s*/i

/** Removes case, accents, apostrophes, repeated spaces and a leading "Dr.", for searching and comparing. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .toLowerCase()
    .trim()
    .replace(DOCTOR_TITLE, '')
    .replace(/\s+/g, ' ')
}

/** Returns the normalized words of `text`, without periods, commas and hyphens. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[^\s.,-]+/g) ?? []
}

/** Normalizes each item's text once. The result returns the items that contain every word of `searchText`. */
export function createTextSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (searchText: string) => Item[] {
  let texts: string[] | undefined
  return searchText => {
    const words = normalizeText(searchText).split(' ').filter(Boolean)
    if (words.length === 0) {
      return items
    }
    texts ??= items.map(item => normalizeText(getText(item)))
    return items.filter((_item, index) => words.every(word => texts![index]!.includes(word)))
  }
}

/** Searches once. For a long list, memoize `createTextSearch` instead. */
export function filterBySearchText<Item>(
  items: Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  return createTextSearch(items, getText)(searchText)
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
