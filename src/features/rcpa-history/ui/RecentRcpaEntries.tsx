import { useTranslation } from 'react-i18next'
import { RcpaEntryRow, useRcpaEntries } from '@/entities/rcpa'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow, QueryView, RowGroup, Skeleton } from '@/shared/ui'
import { NoEntriesState } from './NoEntriesState'

const RECENT_ENTRY_COUNT = 5

export function RecentRcpaEntries({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation('rcpa')
  const navigation = useAppNavigation()
  const query = useRcpaEntries({ doctorId }, RECENT_ENTRY_COUNT + 1)
  return (
    <QueryView query={query} skeleton={<Skeleton count={3} isInline />}>
      {entries => (
        <>
          {entries.length === 0 && <NoEntriesState />}
          <RowGroup>
            {entries.slice(0, RECENT_ENTRY_COUNT).map(entry => (
              <RcpaEntryRow key={entry.id} entry={entry} scope='doctor' />
            ))}
            {entries.length > RECENT_ENTRY_COUNT && (
              <MenuRow
                icon='list'
                title={t('history.allAudits')}
                onPress={() => navigation.navigate('RcpaHistory', { doctorId })}
              />
            )}
            <MenuRow
              icon='shopping-bag'
              title={t('history.chemists')}
              onPress={() => navigation.navigate('Chemists')}
            />
          </RowGroup>
        </>
      )}
    </QueryView>
  )
}
