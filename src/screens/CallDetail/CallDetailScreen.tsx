import { useTranslation } from 'react-i18next'
import { CallAdverseEvents } from '@/features/adverse-events'
import { CallDetail } from '@/features/call-detail'
import { CallFlags } from '@/features/sample-flags'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

export function CallDetailScreen({ route }: ScreenProps<'CallDetail'>) {
  const { t } = useTranslation('calls')
  return (
    <Screen>
      <Header title={t('report.title')} />
      <CallDetail callId={route.params.callId} notices={<CallFlags callId={route.params.callId} />}>
        <CallAdverseEvents callId={route.params.callId} />
      </CallDetail>
    </Screen>
  )
}
