import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '@/shared/ui'

export function RcpaEntryNotFoundState({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('rcpa', { keyPrefix: 'notFound' })
  return (
    <EmptyState icon='file-minus' tone='neutral' title={t('title')} message={t('message')}>
      <Button label={t('close')} onPress={onClose} />
    </EmptyState>
  )
}
