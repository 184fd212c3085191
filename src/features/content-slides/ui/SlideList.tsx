import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CollateralThumbnail, getThumbnailPath } from '@/entities/collateral'
import type { WorkingCopy, WorkingCopySlide } from '@/entities/working-copy'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices } from '@/shared/services'
import { useIsLargeText } from '@/shared/theme'
import { Badge, CardList, ListRow, Row } from '@/shared/ui'

interface SlideListProps {
  item: WorkingCopy
  /** The downloaded files. The rows have placeholders without it. */
  directory?: string
  header?: ReactElement
  onRefresh: () => Promise<unknown>
}

export function SlideList({ item, directory, header, onRefresh }: SlideListProps) {
  const { t } = useTranslation(['contentAdmin', 'presenter'])
  const navigation = useAppNavigation()
  const { fileSystem } = useDeviceServices()
  const isLargeText = useIsLargeText()

  function renderRow({ index, title, topics, hotspots }: WorkingCopySlide) {
    const thumbnail = directory ? fileSystem.getFileUri(getThumbnailPath(directory, index)) : null
    return (
      <ListRow
        title={title ? t('slides.numberedTitle', { index, title }) : t('presenter:slide', { index })}
        subtitle={topics.join(', ') || t('slides.noTopics')}
        leading={<CollateralThumbnail item={{ type: item.type, thumbnail }} width={isLargeText ? 64 : 88} />}
        hasChevron={!isLargeText}
        onPress={() => navigation.navigate('SlideEditor', { collateralId: item.id, slideIndex: index })}
      >
        {hotspots.length > 0 && (
          <Row>
            <Badge tone='info' icon='crosshair' label={t('hotspots.count', { count: hotspots.length })} />
          </Row>
        )}
      </ListRow>
    )
  }

  return (
    <CardList
      items={item.slides}
      getKey={slide => String(slide.index)}
      renderRow={renderRow}
      header={header}
      onRefresh={onRefresh}
    />
  )
}
