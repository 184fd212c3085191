import { useTranslation } from 'react-i18next'
import { RcpaEntryNotFoundState, useRcpaEntry } from '@/entities/rcpa'
import { RcpaEntryActions, RcpaEntryDetail } from '@/features/rcpa-detail'
import type { ScreenProps } from '@/shared/navigation'
import { Header, QueryView, Screen, Skeleton } from '@/shared/ui'

export function RcpaDetailScreen({ navigation, route }: ScreenProps<'RcpaDetail'>) {
  const { t } = useTranslation('rcpa')
  const query = useRcpaEntry(route.params.entryId)
  const closeScreen = () => navigation.goBack()
  return (
    <Screen>
      <Header
        title={t('detail.title')}
        actions={query.data && <RcpaEntryActions entry={query.data} onDeleted={closeScreen} />}
      />
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {entry =>
          entry ? <RcpaEntryDetail entry={entry} /> : <RcpaEntryNotFoundState onClose={closeScreen} />
        }
      </QueryView>
    </Screen>
  )
}
