import { useTranslation } from 'react-i18next'
import type { CallFilter } from '@/entities/call'
import { PeriodChip } from '@/entities/report'
import { useCurrentUser } from '@/entities/session'
import { PersonChip } from '@/entities/user'
import { Chip, ChipScroller, SearchField } from '@/shared/ui'

export function CallFilters({
  filter,
  onChange,
}: {
  filter: CallFilter
  onChange: (filter: CallFilter) => void
}) {
  const { t } = useTranslation('calls')
  const user = useCurrentUser()
  const { searchText = '', repId, range, product, isOffLocation, isLate, isUnplanned } = filter
  const updateFilter = (changes: CallFilter) => onChange({ ...filter, ...changes })
  return (
    <>
      <SearchField
        placeholder={t('list.search')}
        value={searchText}
        onChange={text => updateFilter({ searchText: text })}
      />
      <ChipScroller>
        {!!product && (
          <Chip
            label={product}
            accessibilityLabel={t('list.removeProduct', { product })}
            trailingIcon='x'
            isSelected
            onPress={() => updateFilter({ product: undefined })}
          />
        )}
        {isUnplanned && (
          <Chip
            label={t('list.unplanned')}
            accessibilityLabel={t('list.removeUnplanned')}
            trailingIcon='x'
            isSelected
            onPress={() => updateFilter({ isUnplanned: undefined })}
          />
        )}
        {user.role === 'manager' && (
          <PersonChip manager={user} repId={repId} onChange={id => updateFilter({ repId: id })} />
        )}
        <PeriodChip
          range={range}
          onChange={dateRange => updateFilter({ range: dateRange })}
          onClear={() => updateFilter({ range: undefined })}
        />
        <Chip
          role='checkbox'
          label={t('flags.offLocation')}
          isSelected={isOffLocation}
          onPress={() => updateFilter({ isOffLocation: !isOffLocation })}
        />
        <Chip
          role='checkbox'
          label={t('flags.late')}
          isSelected={isLate}
          onPress={() => updateFilter({ isLate: !isLate })}
        />
      </ChipScroller>
    </>
  )
}
