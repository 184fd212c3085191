import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import { getThumbnailPath, intersectNames } from '@/entities/collateral'
import { useDeviceServices } from '@/shared/services'
import { radius, spacing, themes } from '@/shared/theme'
import { Icon, Row, Touchable } from '@/shared/ui'
import { formatSlideLabel } from '../../model/slideLabel'
import type { Viewer, ViewerSlide } from '../../model/viewer'
import { FilledHeart } from './ControlButtons'

const Cell = styled(Touchable)<{ $width: number; $isCurrent: boolean }>`
  width: ${({ $width }) => $width}px;
  padding: 2px;
  border: 2px solid ${({ theme, $isCurrent }) => ($isCurrent ? theme.colors.primary : 'transparent')};
  border-radius: ${radius.badge + spacing.xs}px;
`

const Thumbnail = styled.Image<{ $isCurrent: boolean }>`
  width: 100%;
  aspect-ratio: ${4 / 3};
  border-radius: ${radius.badge}px;
  background-color: ${({ theme }) => theme.colors.card};
  opacity: ${({ $isCurrent }) => ($isCurrent ? 1 : 0.55)};
`

const Markers = styled(Row)`
  position: absolute;
  top: ${spacing.xs}px;
  right: ${spacing.xs}px;
`

const Marker = styled.View<{ $color: string }>`
  width: 18px;
  height: 18px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.pill}px;
  background-color: ${({ $color }) => $color};
`

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } })

interface SlideStripProps {
  viewer: Viewer
  likedIndexes: number[]
  cellWidth: number
  onSelect: (slideIndex: number) => void
}

/** The thumbnails of all slides. A star marks a slide whose topics match the doctor's interests. */
export function SlideStrip({ viewer, likedIndexes, cellWidth, onSelect }: SlideStripProps) {
  const { slides, slideIndex, directory, context } = viewer
  const { t } = useTranslation('presenter')
  const { fileSystem } = useDeviceServices()
  const listRef = useRef<FlatList<ViewerSlide>>(null)
  const [listWidth, setListWidth] = useState(0)

  useEffect(() => {
    if (listWidth > 0) {
      listRef.current?.scrollToOffset({ offset: Math.max(0, (slideIndex - 0.5) * cellWidth - listWidth / 2) })
    }
  }, [slideIndex, cellWidth, listWidth])

  function renderSlide({ item: slide }: { item: ViewerSlide }) {
    const isCurrent = slide.index === slideIndex
    const isLiked = likedIndexes.includes(slide.index)
    const topics = intersectNames(slide.topics, context.interests).join(', ')
    const label = [formatSlideLabel(slide), topics && t('matches', { topics }), isLiked && t('liked')]
      .filter(Boolean)
      .join(', ')
    return (
      <Cell
        aria-label={label}
        aria-selected={isCurrent}
        role='tab'
        $width={cellWidth}
        $isCurrent={isCurrent}
        onPress={() => onSelect(slide.index)}
      >
        <Thumbnail
          source={
            directory ? { uri: fileSystem.getFileUri(getThumbnailPath(directory, slide.index)) } : undefined
          }
          resizeMode='contain'
          $isCurrent={isCurrent}
        />
        <Markers gap='xxs'>
          {topics !== '' && (
            <Marker $color={themes.dark.colors.primary}>
              <Icon name='star' size={12} color='onPrimary' />
            </Marker>
          )}
          {isLiked && (
            <Marker $color={themes.light.colors.card}>
              <FilledHeart size={12} />
            </Marker>
          )}
        </Markers>
      </Cell>
    )
  }

  return (
    <FlatList
      ref={listRef}
      role='tablist'
      aria-label={t('slides')}
      horizontal
      data={slides}
      keyExtractor={slide => String(slide.index)}
      renderItem={renderSlide}
      getItemLayout={(_slides, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
      initialNumToRender={16}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onLayout={event => setListWidth(event.nativeEvent.layout.width)}
    />
  )
}
