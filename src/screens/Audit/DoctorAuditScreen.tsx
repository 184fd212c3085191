import { useTranslation } from 'react-i18next'
import { DoctorNotFoundState, useDoctor } from '@/entities/doctor'
import { DoctorAuditTrail } from '@/features/audit-trail'
import type { ScreenProps } from '@/shared/navigation'
import { Header, QueryView, Screen } from '@/shared/ui'

export function DoctorAuditScreen({ navigation, route }: ScreenProps<'DoctorAudit'>) {
  const { t } = useTranslation('audit')
  const query = useDoctor(route.params.doctorId)
  return (
    <Screen>
      <Header title={t('doctor.title')} caption={query.data?.name} />
      <QueryView query={query}>
        {doctor =>
          doctor ? (
            <DoctorAuditTrail doctor={doctor} />
          ) : (
            <DoctorNotFoundState onClose={() => navigation.goBack()} />
          )
        }
      </QueryView>
    </Screen>
  )
}
