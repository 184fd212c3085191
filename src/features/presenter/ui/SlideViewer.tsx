import { useState } from 'react'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { Column } from '@/shared/ui'
import { usePagerPosition, type Pager } from '../model/pager'
import { computeSlideLayout } from '../model/stageLayout'
import { useControlsVisibility } from '../model/useControlsVisibility'
import { useVideoPlayback } from '../model/useVideoPlayback'
import type { Viewer } from '../model/viewer'
import { ControlsLayer } from './controls/ControlsLayer'
import { getControlInsets, ViewerControls, type ViewerControlsProps } from './controls/ViewerControls'
import { FormSlide } from './slides/FormSlide'
import { SlidePage } from './slides/SlidePage'

type SlideViewerProps = Viewer & Pick<ViewerControlsProps, 'likedIndexes' | 'nextItemButton' | 'onToggleLike'>

/** Displays slides from a directory, with the same controls for every kind. Render it in a `PresenterFrame`. */
export function SlideViewer({ likedIndexes, nextItemButton, onToggleLike, ...viewer }: SlideViewerProps) {
  const { slides, slideIndex } = viewer
  const slide = slides[slideIndex - 1]!
  const frame = useSafeAreaFrame()
  const safeArea = useSafeAreaInsets()
  const stage = {
    width: frame.width - safeArea.left - safeArea.right,
    height: frame.height - safeArea.top - safeArea.bottom,
  }
  const [bottomBarHeight, setBottomBarHeight] = useState(0)
  const controlInsets = getControlInsets(stage, bottomBarHeight)
  const playback = useVideoPlayback(slideIndex)
  const controls = useControlsVisibility(slide.kind === 'form' || playback.status !== 'playing')
  const position = usePagerPosition(slideIndex)
  const [linkUrl, setLinkUrl] = useState<string>()
  const [failedIndexes, setFailedIndexes] = useState<number[]>([])

  function goToSlide(targetIndex: number, targetUrl?: string) {
    if (slides[targetIndex - 1]) {
      setLinkUrl(targetUrl)
      viewer.onSlideChange(targetIndex)
    }
    if (targetIndex > slides.length || (targetIndex === slides.length && nextItemButton)) {
      controls.showControls()
    }
  }

  const pager: Pager = {
    position,
    slideIndex,
    slideCount: slides.length,
    pageWidth: frame.width,
    linkUrl,
    goToSlide,
  }
  // The adjacent slides are mounted off screen, so that they have loaded before a swipe.
  const mountedSlides = slides.slice(Math.max(0, slideIndex - 2), slideIndex + 1)

  return (
    <Column flex={1}>
      {slide.kind === 'form' ? (
        <FormSlide viewer={viewer} slide={slide} insets={controlInsets} />
      ) : (
        mountedSlides.map(mountedSlide => (
          <SlidePage
            key={mountedSlide.index}
            viewer={viewer}
            slide={mountedSlide}
            stage={stage}
            layout={computeSlideLayout(mountedSlide, stage, controlInsets)}
            pager={pager}
            controls={controls}
            playback={playback}
            hasError={failedIndexes.includes(mountedSlide.index)}
            onError={() => setFailedIndexes(indexes => [...indexes, mountedSlide.index])}
          />
        ))
      )}
      <ControlsLayer
        controls={controls}
        clearsSlide={computeSlideLayout(slide, stage, controlInsets).clearsControls}
      >
        <ViewerControls
          viewer={viewer}
          slide={slide}
          stage={stage}
          playback={slide.kind === 'video' && !failedIndexes.includes(slideIndex) ? playback : undefined}
          likedIndexes={likedIndexes}
          nextItemButton={nextItemButton}
          onToggleLike={() => {
            controls.showControls()
            onToggleLike()
          }}
          onNavigate={targetIndex => {
            controls.showControls()
            goToSlide(targetIndex)
          }}
          onBottomBarLayout={setBottomBarHeight}
        />
      </ControlsLayer>
    </Column>
  )
}
