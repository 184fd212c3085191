import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'

export function AuditLogRow() {
  const { t } = useTranslation('audit', { keyPrefix: 'log' })
  const navigation = useAppNavigation()
  return (
    <MenuRow
      icon='clock'
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => navigation.navigate('AuditLog')}
    />
  )
}

export function DoctorAuditRow({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation('audit', { keyPrefix: 'doctor' })
  const navigation = useAppNavigation()
  return (
    <MenuRow
      icon='clock'
      tone='neutral'
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => navigation.navigate('DoctorAudit', { doctorId })}
    />
  )
}
