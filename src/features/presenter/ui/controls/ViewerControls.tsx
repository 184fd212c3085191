import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/shared/theme'
import { Column, Row, Text } from '@/shared/ui'
import type { ControlInsets, Size } from '../../model/stageLayout'
import type { VideoPlayback } from '../../model/useVideoPlayback'
import type { Viewer, ViewerSlide } from '../../model/viewer'
import { ControlSurface, LikeButton, MAX_FONT_SCALE, RoundButton } from './ControlButtons'
import { SlideStrip } from './SlideStrip'
import { VideoControls } from './VideoControls'

const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.md
const SIDE_WIDTH = 104
const PHONE_CELL_WIDTH = 72
const TABLET_CELL_WIDTH = 96

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  counter: { paddingHorizontal: spacing.lg },
  nextItem: { width: 272 },
  spacer: { width: SIDE_WIDTH },
})

const isLandscape = (stage: Size) => stage.width > stage.height

export function getControlInsets(stage: Size, bottomBarHeight: number): ControlInsets {
  return isLandscape(stage)
    ? { top: spacing.md, bottom: bottomBarHeight, horizontal: SIDE_WIDTH }
    : { top: TOP_BAR_HEIGHT, bottom: bottomBarHeight, horizontal: 0 }
}

export interface ViewerControlsProps {
  viewer: Viewer
  slide: ViewerSlide
  stage: Size
  /** Undefined unless the slide is a playable video. */
  playback?: VideoPlayback
  likedIndexes: number[]
  /** Displayed on the last slide. */
  nextItemButton?: ReactNode
  onToggleLike: () => void
  onNavigate: (slideIndex: number) => void
  onBottomBarLayout: (height: number) => void
}

export function ViewerControls(props: ViewerControlsProps) {
  const { viewer, slide, stage, playback, likedIndexes, onToggleLike, onNavigate, onBottomBarLayout } = props
  const { t } = useTranslation('presenter')
  const slideCount = viewer.slides.length
  const hasPages = slideCount > 1
  const isLastSlide = slide.index === slideCount
  const isWide = isLandscape(stage)
  const cellWidth =
    Math.min(stage.width, stage.height) >= sizes.minimumRotatableWidth ? TABLET_CELL_WIDTH : PHONE_CELL_WIDTH

  const previousButton = hasPages && (
    <RoundButton
      icon='chevron-left'
      label={t('previousSlide')}
      isDisabled={slide.index === 1}
      onPress={() => onNavigate(slide.index - 1)}
    />
  )
  const nextButton = hasPages && (
    <RoundButton
      icon='chevron-right'
      label={t('nextSlide')}
      isDisabled={isLastSlide}
      onPress={() => onNavigate(slide.index + 1)}
    />
  )
  const strip = hasPages && (
    <SlideStrip viewer={viewer} likedIndexes={likedIndexes} cellWidth={cellWidth} onSelect={onNavigate} />
  )
  const videoControls = playback && (
    <VideoControls playback={playback} durationSeconds={slide.durationSeconds ?? 0} />
  )
  const likeButton = slide.kind !== 'form' && (
    <LikeButton isLiked={likedIndexes.includes(slide.index)} onPress={onToggleLike} />
  )
  const nextItemButton = isLastSlide && props.nextItemButton
  // A spacer opposite the like button centers the strip below the slide.
  const isStripCentered = hasPages && !nextItemButton

  return (
    <>
      <Row gap='md' justify='space-between' paddingX='lg' paddingY='md' style={styles.overlay}>
        <RoundButton
          icon='x'
          label={t(viewer.onFormComplete ? 'form.close' : 'close')}
          onPress={viewer.onClose}
        />
        {!isWide && slide.kind !== 'form' && (
          <Text
            role='heading'
            variant='rowTitle'
            flex={1}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {viewer.title}
          </Text>
        )}
        {hasPages && (
          <ControlSurface style={styles.counter}>
            <Text
              variant='label'
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >{`${slide.index} / ${slideCount}`}</Text>
          </ControlSurface>
        )}
      </Row>
      <Row
        flex={1}
        justify='space-between'
        paddingX='lg'
        style={[styles.overlay, { paddingBottom: sizes.button }]}
      >
        {isWide && previousButton}
        {isWide && nextButton}
      </Row>
      <Column
        paddingX='lg'
        paddingY='md'
        onLayout={event => onBottomBarLayout(event.nativeEvent.layout.height)}
      >
        {isWide ? (
          <Row gap='md'>
            {isStripCentered && <Column style={styles.spacer} />}
            <Column flex={1} gap='sm'>
              {videoControls}
              {strip}
            </Column>
            {!!nextItemButton && <Column style={styles.nextItem}>{nextItemButton}</Column>}
            {likeButton}
          </Row>
        ) : (
          <Column gap='md'>
            {nextItemButton}
            {videoControls}
            {strip}
            {likeButton && (
              <Row justify={hasPages ? 'space-between' : 'center'}>
                {previousButton}
                {likeButton}
                {nextButton}
              </Row>
            )}
          </Column>
        )}
      </Column>
    </>
  )
}
