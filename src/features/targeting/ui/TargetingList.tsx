import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { DoctorSummary } from '@/entities/doctor'
import { useUsers } from '@/entities/user'
import { formatNumber } from '@/shared/i18n'
import { joinDetails, toggleItem } from '@/shared/lib'
import {
  Button,
  CardList,
  Column,
  EmptyState,
  ErrorState,
  Footer,
  NoResultsState,
  QueryView,
  Row,
  Text,
  TextButton,
} from '@/shared/ui'
import type { TargetingListState } from '../model/useTargetingList'
import { DoctorTargetRow } from './DoctorTargetRow'
import { MetricLegend } from './Metrics'
import { TargetingButtons } from './TargetingButtons'

/** The selection outlives a change of the search or the filters. */
function SelectableList({ list, doctors }: { list: TargetingListState; doctors: DoctorSummary[] }) {
  const { t } = useTranslation(['team', 'doctors', 'common'])
  const { rows } = list
  const { data: users } = useUsers()
  const [selectedIds, setSelectedIds] = useState(new Set<string>())
  const selectedDoctors = useMemo(
    () => doctors.filter(doctor => selectedIds.has(doctor.id)),
    [doctors, selectedIds],
  )
  const selectedRowCount = useMemo(
    () => rows.filter(row => selectedIds.has(row.doctor.id)).length,
    [rows, selectedIds],
  )
  const hiddenCount = selectedDoctors.length - selectedRowCount
  const selectionText = joinDetails(
    t('targeting.selectedCount', { value: formatNumber(selectedDoctors.length) }),
    hiddenCount > 0 && t('targeting.hiddenCount', { value: formatNumber(hiddenCount) }),
  )
  const toggleDoctor = useCallback(
    (doctorId: string) => setSelectedIds(ids => new Set(toggleItem([...ids], doctorId))),
    [],
  )
  const selectAllRows = () => setSelectedIds(new Set([...selectedIds, ...rows.map(row => row.doctor.id)]))
  const clearSelection = () => setSelectedIds(new Set())
  return (
    <>
      <CardList
        items={rows}
        getKey={row => row.doctor.id}
        renderRow={({ doctor, metrics }) => (
          <DoctorTargetRow
            doctor={doctor}
            metrics={list.metricsQuery.data && metrics}
            ownerName={users?.find(user => user.id === doctor.ownerId)?.name}
            isSelected={selectedIds.has(doctor.id)}
            onToggle={toggleDoctor}
          />
        )}
        header={rows.length > 0 ? <MetricLegend /> : undefined}
        emptyState={
          <NoResultsState>
            <Button
              label={t('doctors:list.clearCriteria')}
              variant='secondary'
              onPress={list.clearCriteria}
            />
          </NoResultsState>
        }
        scrollResetKey={JSON.stringify([list.searchText, list.criteria])}
      />
      <Footer>
        <Column flex={1} gap='md'>
          <Row gap='lg'>
            <Text variant='label' flex={1} aria-live='polite'>
              {selectedDoctors.length > 0 ? selectionText : t('targeting.selectionHint')}
            </Text>
            {selectedDoctors.length > 0 && (
              <TextButton
                label={t('common:actions.clear')}
                accessibilityLabel={t('targeting.clearSelection')}
                onPress={clearSelection}
              />
            )}
            {selectedRowCount < rows.length && (
              <TextButton label={t('targeting.selectAll')} onPress={selectAllRows} />
            )}
          </Row>
          <Row gap='md' align='stretch'>
            <TargetingButtons doctors={selectedDoctors} onSaved={clearSelection} />
          </Row>
        </Column>
      </Footer>
    </>
  )
}

export function TargetingList({ list }: { list: TargetingListState }) {
  const { t } = useTranslation('team')
  if (list.metricsQuery.isLoadingError) {
    return <ErrorState error={list.metricsQuery.error} onRetry={list.metricsQuery.refetch} />
  }
  return (
    <QueryView query={list.doctorsQuery}>
      {doctors =>
        doctors.length > 0 ? (
          <SelectableList list={list} doctors={doctors} />
        ) : (
          <EmptyState icon='target' title={t('targeting.emptyTitle')} message={t('targeting.emptyMessage')} />
        )
      }
    </QueryView>
  )
}
