import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '@/shared/ui'

export function DoctorNotFoundState({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('doctors')
  return (
    <EmptyState icon='user-x' tone='neutral' title={t('notFound.title')} message={t('notFound.message')}>
      <Button label={t('notFound.close')} onPress={onClose} />
    </EmptyState>
  )
}
