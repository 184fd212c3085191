import type { CollateralSummary } from '@/entities/collateral'
import { filterBySearchText } from '@/shared/lib'

export const FACETS = ['type', 'product', 'tag'] as const
export type Facet = (typeof FACETS)[number]

export type LibraryFilters = Record<Facet, string[]> & { searchText: string }

export const EMPTY_FILTERS: LibraryFilters = { searchText: '', type: [], product: [], tag: [] }

function getFacetValues(item: CollateralSummary, facet: Facet): string[] {
  return { type: [item.type], product: item.products, tag: [...item.tags, ...item.slideTopics] }[facet]
}

/** Returns the sorted values of `facet` that occur in `items`. */
export function listFacetValues(items: CollateralSummary[], facet: Facet): string[] {
  const values = new Set(items.flatMap(item => getFacetValues(item, facet)))
  return [...values].sort((left, right) => left.localeCompare(right))
}

function getSearchableText(item: CollateralSummary): string {
  return [
    item.title,
    item.approvalCode,
    ...item.products,
    ...item.tags,
    ...item.slideTitles,
    ...item.slideTopics,
  ].join(' ')
}

/** An item must match the search text and one selected value of each facet that has a selection. */
export function filterCollateral(items: CollateralSummary[], filters: LibraryFilters): CollateralSummary[] {
  const activeFacets = FACETS.filter(facet => filters[facet].length > 0)
  const matchingItems = items.filter(item =>
    activeFacets.every(facet => getFacetValues(item, facet).some(value => filters[facet].includes(value))),
  )
  return filterBySearchText(matchingItems, filters.searchText, getSearchableText)
}
