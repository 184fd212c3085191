import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery } from '@/shared/database'
import { formatDate } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { listVoidedCalls } from '../api/listVoidedCalls'

export function VoidedCallBanners() {
  const { t } = useTranslation('home', { keyPrefix: 'voidedCall' })
  const navigation = useAppNavigation()
  const { id: repId } = useCurrentUser()
  const today = useToday()
  const { data: voidedCalls = [] } = useDatabaseQuery(['voidedCalls', repId, today], executor =>
    listVoidedCalls(executor, repId, today),
  )
  return voidedCalls.map(({ voidId, callId, doctorName, callDate }) => (
    <Banner
      key={voidId}
      icon='slash'
      tone='error'
      title={t('title', { date: formatDate(callDate) })}
      message={t('message', { name: doctorName })}
      onPress={() => navigation.navigate('CallDetail', { callId })}
    />
  ))
}
