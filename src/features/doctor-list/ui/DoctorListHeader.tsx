import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { DoctorFilterChips, useDoctors } from '@/entities/doctor'
import { useTerritories } from '@/entities/user'
import { formatNumber } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import {
  ActionSheet,
  Chip,
  ChipScroller,
  Header,
  IconButton,
  OptionSheet,
  SearchField,
  Text,
  useSheet,
} from '@/shared/ui'
import { SORT_ORDERS } from '../model/sortDoctors'
import type { DoctorListState } from '../model/useDoctorList'

function SortChip({ list }: { list: DoctorListState }) {
  const { t } = useTranslation('doctors')
  const sheet = useSheet()
  const isDefault = list.sortOrder === 'name'
  const orderLabel = t(`list.sortOrders.${list.sortOrder}`)
  return (
    <>
      <Chip
        label={isDefault ? t('list.sort') : orderLabel}
        accessibilityLabel={`${t('list.sortBy')}: ${orderLabel}`}
        trailingIcon='chevron-down'
        isSelected={!isDefault}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('list.sortBy')}
        options={SORT_ORDERS.map(value => ({ value, label: t(`list.sortOrders.${value}`) }))}
        value={list.sortOrder}
        onChange={list.setSortOrder}
      />
    </>
  )
}

function ListMenu({ list }: { list: DoctorListState }) {
  const { t } = useTranslation(['doctors', 'imports'])
  const navigation = useAppNavigation()
  const sheet = useSheet()
  const inactiveCount = useDoctors({ active: false }).data?.length ?? 0
  return (
    <>
      <IconButton icon='more-vertical' label={t('list.options')} isTrailing onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={t('list.options')}
        actions={[
          {
            label: t('imports:open'),
            description: t('imports:openHint'),
            icon: 'upload',
            onPress: () => navigation.navigate('Import', { kind: 'doctors' }),
          },
          list.showsInactive
            ? { label: t('list.showActive'), icon: 'users', onPress: () => list.setShowsInactive(false) }
            : {
                label: t('list.showInactive'),
                description: t('list.count', { count: inactiveCount, value: formatNumber(inactiveCount) }),
                icon: 'user-x',
                onPress: () => list.setShowsInactive(true),
              },
        ]}
      />
    </>
  )
}

/** `addButton` replaces the doctor count. */
export function DoctorListHeader({ list, addButton }: { list: DoctorListState; addButton: ReactNode }) {
  const { t } = useTranslation(['doctors', 'common'])
  const territories = useTerritories().data ?? []
  const doctors = list.query.data ?? []
  const count = list.visibleDoctors.length
  return (
    <Header
      isTab
      title={t('common:tabs.Doctors')}
      actions={
        <>
          {addButton}
          {!addButton && doctors.length > 0 && (
            <Text color='textSecondary' aria-live='polite'>
              {t('list.count', { count, value: formatNumber(count) })}
            </Text>
          )}
          <ListMenu list={list} />
        </>
      }
    >
      {list.query.data?.length !== 0 && (
        <>
          <SearchField placeholder={t('list.search')} value={list.searchText} onChange={list.setSearchText} />
          <ChipScroller>
            {list.showsInactive && (
              <Chip
                label={t('inactive.label')}
                accessibilityLabel={t('list.showActive')}
                trailingIcon='x'
                isSelected
                onPress={() => list.setShowsInactive(false)}
              />
            )}
            <SortChip list={list} />
            <DoctorFilterChips
              doctors={doctors}
              territories={territories}
              filters={list.filters}
              onChange={list.setFilters}
            />
          </ChipScroller>
        </>
      )}
    </Header>
  )
}
