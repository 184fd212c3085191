import { useTranslation } from 'react-i18next'
import { CollateralThumbnail } from '@/entities/collateral'
import { StatusBadges, WorkingCopyFacts, type WorkingCopy } from '@/entities/working-copy'
import { formatTimeAgo } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import { Card, Column, Row, ScrollContent, SectionHeader, Text, TextButton } from '@/shared/ui'
import { DetailsCard } from './DetailsCard'
import { EditorLinks } from './EditorLinks'
import { PackageFindings } from './PackageFindings'
import { StatusBanner } from './StatusBanner'

interface ContentOverviewProps {
  item: WorkingCopy
  onReplaceFile: () => void
  onRefresh: () => Promise<unknown>
}

export function ContentOverview({ item, onReplaceFile, onRefresh }: ContentOverviewProps) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  const navigation = useAppNavigation()
  const thumbnailWidth = useIsTablet() ? 200 : 96
  return (
    <ScrollContent onRefresh={onRefresh}>
      <Card>
        <Row gap='md'>
          <CollateralThumbnail item={item} width={thumbnailWidth} />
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
      <StatusBanner item={item} />
      <EditorLinks item={item} onReplaceFile={onReplaceFile} />
      <PackageFindings item={item} />
      <SectionHeader title={t('details.heading')}>
        <TextButton
          icon='edit-2'
          label={t('common:actions.edit')}
          accessibilityLabel={t('details.edit')}
          onPress={() => navigation.navigate('ContentDetails', { collateralId: item.id })}
        />
      </SectionHeader>
      <DetailsCard item={item} />
    </ScrollContent>
  )
}
