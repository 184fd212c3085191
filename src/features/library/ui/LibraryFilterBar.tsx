import { useTranslation } from 'react-i18next'
import { formatCollateralType, type CollateralSummary } from '@/entities/collateral'
import type { Collateral } from '@/shared/database'
import { ChipScroller, SearchField, SelectChip } from '@/shared/ui'
import { FACETS, listFacetValues, type Facet, type LibraryFilters } from '../model/filters'

interface LibraryFilterBarProps {
  items: CollateralSummary[]
  filters: LibraryFilters
  onChange: (filters: LibraryFilters) => void
}

function FacetChip({ facet, items, filters, onChange }: LibraryFilterBarProps & { facet: Facet }) {
  const { t } = useTranslation('library')
  // A selected value stays an option after its last item is archived, so that it can be cleared.
  const values = new Set([...listFacetValues(items, facet), ...filters[facet]])
  return (
    <SelectChip
      isMultiple
      label={t(`facets.${facet}`)}
      options={[...values].map(value => ({
        value,
        label: facet === 'type' ? formatCollateralType(value as Collateral['type']) : value,
      }))}
      value={filters[facet]}
      onChange={selection => onChange({ ...filters, [facet]: selection })}
    />
  )
}

export function LibraryFilterBar(props: LibraryFilterBarProps) {
  const { filters, onChange } = props
  const { t } = useTranslation('library')
  return (
    <>
      <SearchField
        placeholder={t('search')}
        value={filters.searchText}
        onChange={searchText => onChange({ ...filters, searchText })}
      />
      <ChipScroller>
        {FACETS.map(facet => (
          <FacetChip key={facet} facet={facet} {...props} />
        ))}
      </ChipScroller>
    </>
  )
}
