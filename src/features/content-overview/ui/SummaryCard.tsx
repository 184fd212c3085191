import { useTranslation } from 'react-i18next'
import { CollateralThumbnail } from '@/entities/collateral'
import { StatusBadges, WorkingCopyFacts, type WorkingCopy } from '@/entities/working-copy'
import { formatTimeAgo } from '@/shared/i18n'
import { useIsLargeText, useIsTablet } from '@/shared/theme'
import { Card, Column, Row, Text } from '@/shared/ui'

export function SummaryCard({ item }: { item: WorkingCopy }) {
  const { t } = useTranslation('contentAdmin')
  const isLargeText = useIsLargeText()
  const thumbnail = <CollateralThumbnail item={item} width={useIsTablet() ? 160 : 96} />
  return (
    <Card>
      {isLargeText && thumbnail}
      <Row gap='lg'>
        {!isLargeText && thumbnail}
        <Column flex={1} gap='xxs'>
          <Text role='heading' variant='section'>
            {item.title}
          </Text>
          <WorkingCopyFacts item={item} />
          <Text variant='caption' color='textSecondary'>
            {t('item.updated', { time: formatTimeAgo(item.updatedAt) })}
          </Text>
          <StatusBadges item={item} />
        </Column>
      </Row>
    </Card>
  )
}
