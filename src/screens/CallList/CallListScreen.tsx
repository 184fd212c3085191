import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { CallFilter } from '@/entities/call'
import { useDoctor } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { CallFilters, CallList, readCallCsvRows } from '@/features/call-list'
import { ExportButton } from '@/shared/csv'
import { getToday } from '@/shared/lib'
import type { ScreenProps } from '@/shared/navigation'
import { FloatingButton, Header, Screen } from '@/shared/ui'

export function CallListScreen({ navigation, route: { params } }: ScreenProps<'CallList'>) {
  const { t } = useTranslation(['calls', 'reports'])
  const user = useCurrentUser()
  // A doctor's history includes the calls of colleagues in the territory.
  const defaultRepId = user.role === 'rep' && !params?.doctorId ? user.id : undefined
  const [filter, setFilter] = useState<CallFilter>({ ...params, repId: params?.repId ?? defaultRepId })
  const { data: doctor } = useDoctor(params?.doctorId ?? '')
  return (
    <Screen>
      <Header
        title={t('list.title')}
        caption={doctor?.name}
        actions={
          <ExportButton
            baseName={t('reports:csv.callsFileName', { date: getToday() })}
            readRows={executor => readCallCsvRows(executor, filter)}
          />
        }
      >
        <CallFilters filter={filter} onChange={setFilter} />
      </Header>
      <CallList filter={filter} onFilterChange={setFilter} />
      {user.role === 'rep' && (
        <FloatingButton
          label={t('list.addLateCall')}
          onPress={() => navigation.navigate('LateCall', { doctorId: params?.doctorId })}
        />
      )}
    </Screen>
  )
}
