import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { radius, themes } from '@/shared/theme'
import { Column, Icon, Text } from '@/shared/ui'
import { useSwipeGesture, type Pager } from '../../model/pager'
import { formatSlideLabel } from '../../model/slideLabel'
import type { Size, SlideLayout } from '../../model/stageLayout'
import type { ControlsVisibility } from '../../model/useControlsVisibility'
import type { VideoPlayback } from '../../model/useVideoPlayback'
import { useZoom } from '../../model/useZoom'
import type { Viewer, ViewerSlide } from '../../model/viewer'
import { HotspotButton } from './HotspotButton'
import { SlideContent } from './SlideContent'

const MAX_TAP_DISTANCE = 10

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  transform: { pointerEvents: 'box-none' },
  surface: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: themes.dark.colors.card,
  },
  inert: { pointerEvents: 'none' },
})

function SlideError() {
  const { t } = useTranslation('presenter')
  return (
    <Column flex={1} align='center' justify='center' gap='md' padding='lg'>
      <Icon name='image' size={32} color='textSecondary' />
      <Text variant='bodyLarge' color='textSecondary' align='center'>
        {t('slideError')}
      </Text>
    </Column>
  )
}

interface SlidePageProps {
  viewer: Viewer
  slide: ViewerSlide
  stage: Size
  layout: SlideLayout
  pager: Pager
  controls: ControlsVisibility
  playback: VideoPlayback
  hasError: boolean
  onError: () => void
}

/** One page of the pager. The hotspots share the slide's transforms, so they stay aligned at any size. */
export function SlidePage(props: SlidePageProps) {
  const { viewer, slide, stage, layout, pager, controls, playback, hasError, onError } = props
  const { position, pageWidth, goToSlide } = pager
  const { width, height, insetScale, insetOffsetY } = layout
  const { progress, toggleControls } = controls
  const { index } = slide
  const isCurrent = index === viewer.slideIndex
  const label = formatSlideLabel(slide)
  // An HTML page needs its own touches, such as on a slider, and reports swipes and taps through the bridge.
  const isInteractive = slide.kind === 'html' && !hasError

  const zoom = useZoom({ content: layout, stage, isEnabled: isCurrent, onZoomStart: controls.hideControls })
  const canSwipe = isCurrent && !zoom.isZoomed
  const pageSwipeGesture = useSwipeGesture(pager, canSwipe && !isInteractive)
  const backdropSwipeGesture = useSwipeGesture(pager, canSwipe && isInteractive)
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: toggleControls,
  })
  const pageGesture = useSimultaneousGestures(zoom.pinchGesture, zoom.panGesture, pageSwipeGesture)
  const backdropGesture = useCompetingGestures(
    backdropSwipeGesture,
    useExclusiveGestures(zoom.doubleTapGesture, tapGesture),
  )

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }))
  const insetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: insetOffsetY * progress.get() },
      { scale: interpolate(progress.get(), [0, 1], [1, insetScale]) },
    ],
  }))

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, pageStyle]}>
      <GestureDetector gesture={pageGesture}>
        <View collapsable={false} style={styles.stage}>
          <GestureDetector gesture={backdropGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          <Animated.View style={[styles.transform, insetStyle]}>
            <Animated.View style={[styles.transform, { width, height }, zoom.style]}>
              <View
                {...(!isInteractive && !hasError && { accessible: true, role: 'img', 'aria-label': label })}
                style={[styles.surface, !isInteractive && styles.inert]}
              >
                {hasError || viewer.directory === null ? (
                  <SlideError />
                ) : (
                  <SlideContent
                    viewer={viewer}
                    slide={slide}
                    label={label}
                    directory={viewer.directory}
                    linkUrl={isCurrent ? pager.linkUrl : undefined}
                    isPreloaded={!isCurrent}
                    playback={playback}
                    onNavigate={goToSlide}
                    onSwipe={indexOffset => canSwipe && goToSlide(index + indexOffset)}
                    onTap={toggleControls}
                    onError={onError}
                  />
                )}
              </View>
              {!hasError &&
                slide.hotspots.map((hotspot, hotspotIndex) => (
                  <HotspotButton
                    key={hotspotIndex}
                    hotspot={hotspot}
                    slideSize={layout}
                    onNavigate={goToSlide}
                    onOpenForm={viewer.onOpenForm}
                  />
                ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  )
}
