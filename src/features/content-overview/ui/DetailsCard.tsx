import { useTranslation } from 'react-i18next'
import { DetailRow } from '@/entities/collateral'
import type { WorkingCopy } from '@/entities/working-copy'
import { formatDate, formatNumber } from '@/shared/i18n'
import { Card } from '@/shared/ui'

export function DetailsCard({ item }: { item: WorkingCopy }) {
  const { t } = useTranslation('contentAdmin')
  const details = [
    { label: t('details.products'), value: item.products.join(', ') },
    { label: t('details.specialties'), value: item.specialties.join(', ') },
    { label: t('details.tags'), value: item.tags.join(', ') },
    { label: t('details.priority'), value: formatNumber(item.priority) },
    { label: t('details.approvalCode'), value: item.approvalCode },
    { label: t('details.expiryDate'), value: item.expiryDate && formatDate(item.expiryDate) },
  ]
  return (
    <Card>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Card>
  )
}
