import { useTranslation } from 'react-i18next'
import { formatCollateralType, type CollateralSummary } from '@/entities/collateral'
import type { Collateral } from '@/shared/database'
import { Chip, ChipScroller, OptionSheet, SearchField, useSheet } from '@/shared/ui'
import { FACETS, listFacetValues, type Facet, type LibraryFilters } from '../model/filters'

interface LibraryFilterBarProps {
  items: CollateralSummary[]
  filters: LibraryFilters
  onChange: (filters: LibraryFilters) => void
}

function FacetChip({ facet, items, filters, onChange }: LibraryFilterBarProps & { facet: Facet }) {
  const { t } = useTranslation('library')
  const sheet = useSheet()
  const title = t(`facets.${facet}`)
  const formatValue = (value: string) =>
    facet === 'type' ? formatCollateralType(value as Collateral['type']) : value
  const selectionText = filters[facet].map(formatValue).join(', ')
  return (
    <>
      <Chip
        label={selectionText || title}
        accessibilityLabel={selectionText ? `${title}: ${selectionText}` : title}
        trailingIcon='chevron-down'
        isSelected={selectionText !== ''}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={listFacetValues(items, facet).map(value => ({ value, label: formatValue(value) }))}
        isMultiple
        value={filters[facet]}
        onChange={values => onChange({ ...filters, [facet]: values })}
      />
    </>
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
