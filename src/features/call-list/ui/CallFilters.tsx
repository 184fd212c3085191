import { useTranslation } from 'react-i18next'
import type { CallFilter } from '@/entities/call'
import { useCurrentUser } from '@/entities/session'
import { useTeamMembers } from '@/entities/user'
import { Avatar, Chip, ChipScroller, IconTile, SearchField, SelectChip } from '@/shared/ui'
import { PeriodChip } from './PeriodChip'

const WHOLE_TEAM = 'team'

function PersonChip({ repId, onChange }: { repId?: string; onChange: (repId: string | undefined) => void }) {
  const { t } = useTranslation('calls')
  const user = useCurrentUser()
  const { data: members = [] } = useTeamMembers(user.id)
  const options = [
    { value: WHOLE_TEAM, label: t('list.everyone'), leading: <IconTile icon='users' size={44} isRound /> },
    ...[...members, user].map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <Avatar name={name} />,
    })),
  ]
  return (
    <SelectChip
      label={t('list.person')}
      options={options}
      value={repId}
      onChange={(value: string) => onChange(value === WHOLE_TEAM ? undefined : value)}
    />
  )
}

export function CallFilters({
  filter,
  onChange,
}: {
  filter: CallFilter
  onChange: (filter: CallFilter) => void
}) {
  const { t } = useTranslation('calls')
  const isManager = useCurrentUser().role === 'manager'
  const { searchText = '', repId, range, product, isOffLocation, isLate } = filter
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
        {isManager && <PersonChip repId={repId} onChange={id => updateFilter({ repId: id })} />}
        <PeriodChip range={range} onChange={dateRange => updateFilter({ range: dateRange })} />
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
