import { useTranslation } from 'react-i18next'
import { formatNumber } from '@/shared/i18n'
import { Badge, Row } from '@/shared/ui'

export function LikeBadge({ likeCount }: { likeCount: number }) {
  const { t } = useTranslation('reports')
  return (
    <Row accessible role='img' aria-label={t('counts.likes', { count: likeCount })}>
      <Badge icon='heart' tone={likeCount > 0 ? 'error' : 'neutral'} label={formatNumber(likeCount)} />
    </Row>
  )
}
