import { useTranslation } from 'react-i18next'
import { Card, EmptyState } from '@/shared/ui'

export function NoEntriesState() {
  const { t } = useTranslation('rcpa')
  return (
    <Card>
      <EmptyState
        icon='pie-chart'
        tone='neutral'
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        isCompact
      />
    </Card>
  )
}
