import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'
import { useUnforwardedEvents } from '../api/useUnforwardedEvents'
import { getDeliveryStatus } from '../model/status'
import { useAdverseEvents } from '../model/useAdverseEvents'

export function AdverseEventsRow() {
  const { t } = useTranslation('adverseEvents')
  const navigation = useAppNavigation()
  const { data: events = [] } = useAdverseEvents({ repId: useCurrentUser().id })
  const pendingCount = events.filter(event => getDeliveryStatus(event) === 'pending').length
  return (
    <MenuRow
      icon='alert-triangle'
      tone='error'
      title={t('title')}
      subtitle={pendingCount > 0 ? t('list.pendingCount', { count: pendingCount }) : t('report')}
      onPress={() => navigation.navigate('AdverseEvents')}
    />
  )
}

export function UnforwardedEventsRow() {
  const { t } = useTranslation('adverseEvents')
  const navigation = useAppNavigation()
  const { data } = useUnforwardedEvents()
  const summary =
    data &&
    (data.safetyEmail ? t('admin.unforwardedCount', { count: data.items.length }) : t('admin.noAddressTitle'))
  return (
    <MenuRow
      icon='alert-triangle'
      tone='error'
      title={t('title')}
      subtitle={summary}
      onPress={() => navigation.navigate('UnforwardedEvents')}
    />
  )
}
