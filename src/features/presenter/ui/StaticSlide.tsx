import { ANONYMOUS_CONTEXT } from '../model/bridge'
import { formatSlideLabel } from '../model/slideLabel'
import { useVideoPlayback } from '../model/useVideoPlayback'
import type { Viewer, ViewerSlide } from '../model/viewer'
import { SlideContent } from './slides/SlideContent'

const ignoreEvent = () => undefined

/** Fills its parent with `slide`, which does not play, navigate or report answers. */
export function StaticSlide({ slide, directory }: { slide: ViewerSlide; directory: string }) {
  const viewer: Viewer = {
    title: slide.title,
    slides: [slide],
    directory,
    // No slide has index 0, so `slide` behaves like a preloaded one.
    slideIndex: 0,
    context: ANONYMOUS_CONTEXT,
    answers: new Map(),
    isPaused: true,
    onSlideChange: ignoreEvent,
    onAnswer: ignoreEvent,
    onOpenForm: ignoreEvent,
    onClose: ignoreEvent,
  }
  const playback = useVideoPlayback(slide.index)
  return (
    <SlideContent
      viewer={viewer}
      slide={slide}
      label={formatSlideLabel(slide)}
      directory={directory}
      playback={playback}
      onNavigate={ignoreEvent}
      onSwipe={ignoreEvent}
      onTap={ignoreEvent}
      onError={ignoreEvent}
    />
  )
}
