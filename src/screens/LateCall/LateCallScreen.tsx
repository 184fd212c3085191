import { useTranslation } from 'react-i18next'
import { LateCallForm } from '@/features/call-report'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

export function LateCallScreen({ route }: ScreenProps<'LateCall'>) {
  const { t } = useTranslation('calls')
  return (
    <Screen>
      <Header title={t('late.title')} />
      <LateCallForm initialDoctorId={route.params?.doctorId} initialDate={route.params?.callDate} />
    </Screen>
  )
}
