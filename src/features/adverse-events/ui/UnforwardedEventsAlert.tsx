import { useTranslation } from 'react-i18next'
import { formatTimeAgo } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { useUnforwardedEvents } from '../api/useUnforwardedEvents'

export function UnforwardedEventsAlert() {
  const { t } = useTranslation('adverseEvents', { keyPrefix: 'admin' })
  const navigation = useAppNavigation()
  const { data } = useUnforwardedEvents()
  const oldestItem = data?.items[0]
  if (!data || !oldestItem) {
    return null
  }
  return (
    <Banner
      icon='alert-triangle'
      tone='error'
      title={t('alertTitle', { count: data.items.length })}
      message={
        data.safetyEmail
          ? t('alertMessage', { timeAgo: formatTimeAgo(oldestItem.event.receivedAt!) })
          : t('noAddressTitle')
      }
      onPress={() => navigation.navigate('UnforwardedEvents')}
    />
  )
}
