import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getThumbnailPath, ThumbnailCard } from '@/entities/collateral'
import type { WorkingCopy, WorkingCopySlide } from '@/entities/working-copy'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices } from '@/shared/services'
import { Badge, CardGrid, Row, Text, useThumbnailColumnCount } from '@/shared/ui'

interface SlideGridProps {
  item: WorkingCopy
  /** The downloaded files. The cards have placeholders without it. */
  directory?: string
  header?: ReactElement
  onRefresh: () => Promise<unknown>
}

export function SlideGrid({ item, directory, header, onRefresh }: SlideGridProps) {
  const { t } = useTranslation(['contentAdmin', 'presenter'])
  const navigation = useAppNavigation()
  const { fileSystem } = useDeviceServices()
  const columnCount = useThumbnailColumnCount()

  function renderCard({ index, title, topics, hotspots }: WorkingCopySlide) {
    const thumbnail = directory ? fileSystem.getFileUri(getThumbnailPath(directory, index)) : null
    return (
      <ThumbnailCard
        item={{ type: item.type, thumbnail }}
        onPress={() => navigation.navigate('SlideEditor', { collateralId: item.id, slideIndex: index })}
      >
        <Text variant='label' numberOfLines={2}>
          {title ? t('slides.numberedTitle', { index, title }) : t('presenter:slide', { index })}
        </Text>
        <Text variant='caption' color='textSecondary' numberOfLines={2}>
          {topics.join(', ') || t('slides.noTopics')}
        </Text>
        {hotspots.length > 0 && (
          <Row>
            <Badge tone='info' icon='crosshair' label={t('hotspots.count', { count: hotspots.length })} />
          </Row>
        )}
      </ThumbnailCard>
    )
  }

  return (
    <CardGrid
      columnCount={columnCount}
      items={item.slides}
      getKey={slide => String(slide.index)}
      renderCard={renderCard}
      header={header}
      onRefresh={onRefresh}
    />
  )
}
