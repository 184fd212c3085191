import { useTranslation } from 'react-i18next'
import type { Doctor } from '@/shared/database'
import { EmptyState } from '@/shared/ui'
import { useDoctorAuditEvents } from '../api/auditEvents'
import { AuditEventList } from './AuditEventList'

export function DoctorAuditTrail({ doctor }: { doctor: Doctor }) {
  const { t } = useTranslation('audit', { keyPrefix: 'doctor' })
  return (
    <AuditEventList
      query={useDoctorAuditEvents(doctor)}
      emptyState={<EmptyState icon='clock' title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  )
}
