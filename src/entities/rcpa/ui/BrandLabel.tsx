import { useTranslation } from 'react-i18next'
import type { RcpaLine } from '@/shared/database'
import { Badge, Icon, Row, Text } from '@/shared/ui'

export function BrandLabel({
  brand,
  isOwn,
  hasMenu,
}: Pick<RcpaLine, 'brand' | 'isOwn'> & { hasMenu?: boolean }) {
  const { t } = useTranslation('rcpa')
  return (
    <Row gap='xs' wrap>
      <Text variant='rowTitle'>{brand}</Text>
      <Row gap='xxs'>
        <Badge label={t(isOwn ? 'own' : 'competitor')} tone={isOwn ? 'primary' : 'neutral'} />
        {hasMenu && <Icon name='chevron-down' size={14} color='textSecondary' />}
      </Row>
    </Row>
  )
}
