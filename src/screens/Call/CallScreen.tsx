import { useTranslation } from 'react-i18next'
import { useOpenCall } from '@/entities/call'
import { NoOpenCallState } from '@/features/call-session'
import { Header, QueryView, Screen, Skeleton } from '@/shared/ui'
import { OpenCall } from './OpenCall'

export function CallScreen() {
  const { t } = useTranslation('calls')
  const query = useOpenCall()
  if (query.data) {
    return <OpenCall key={query.data.id} call={query.data} />
  }
  return (
    <Screen>
      <Header title={t('open.title')} />
      <QueryView query={query}>{() => (query.isFetching ? <Skeleton /> : <NoOpenCallState />)}</QueryView>
    </Screen>
  )
}
