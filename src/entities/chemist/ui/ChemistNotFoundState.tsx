import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '@/shared/ui'

export function ChemistNotFoundState({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('chemists', { keyPrefix: 'notFound' })
  return (
    <EmptyState icon='shopping-bag' tone='neutral' title={t('title')} message={t('message')}>
      <Button label={t('close')} onPress={onClose} />
    </EmptyState>
  )
}
