import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { DoctorFilterChips } from '@/entities/doctor'
import { useTerritories, useUsers } from '@/entities/user'
import { Avatar, Chip, ChipScroller, SearchField, SelectChip } from '@/shared/ui'
import { SORT_ORDERS, type TargetingCriteria } from '../model/selectRows'
import type { TargetingListState } from '../model/useTargetingList'

export function TargetingFilters({ list }: { list: TargetingListState }) {
  const { t } = useTranslation(['team', 'doctors'])
  const { criteria, updateCriteria } = list
  const { data: doctors } = list.doctorsQuery
  const { data: users = [] } = useUsers()
  const { data: territories = [] } = useTerritories()
  const usedOwnerIds = useMemo(() => new Set(doctors?.map(doctor => doctor.ownerId)), [doctors])
  const owners = users.filter(({ id }) => usedOwnerIds.has(id) || criteria.ownerIds.includes(id))
  return (
    <>
      <SearchField
        placeholder={t('doctors:list.search')}
        value={list.searchText}
        onChange={list.setSearchText}
      />
      <ChipScroller>
        <SelectChip
          isMultiple
          label={t('targeting.owner')}
          options={owners.map(({ id, name }) => ({
            value: id,
            label: name,
            leading: <Avatar name={name} />,
          }))}
          value={criteria.ownerIds}
          onChange={ownerIds => updateCriteria({ ownerIds })}
        />
        <Chip
          role='checkbox'
          label={t('targeting.belowTarget')}
          isSelected={criteria.isBelowTarget}
          onPress={() => updateCriteria({ isBelowTarget: !criteria.isBelowTarget })}
        />
        <DoctorFilterChips
          doctors={doctors ?? []}
          territories={territories}
          filters={criteria.filters}
          onChange={filters => updateCriteria({ filters })}
        />
        <SelectChip
          label={t('doctors:list.sort')}
          options={SORT_ORDERS.map(value => ({ value, label: t(`targeting.sortOrders.${value}`) }))}
          value={criteria.sortOrder === 'name' ? null : criteria.sortOrder}
          onChange={(sortOrder: TargetingCriteria['sortOrder']) => updateCriteria({ sortOrder })}
        />
      </ChipScroller>
    </>
  )
}
