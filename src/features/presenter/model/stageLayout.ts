export interface Size {
  width: number
  height: number
}

/** The space that the visible controls take from the stage. */
export interface ControlInsets {
  top: number
  bottom: number
  horizontal: number
}

export interface SlideLayout extends Size {
  /** The transform that moves the slide clear of the visible controls. */
  insetScale: number
  insetOffsetY: number
  /** Whether the untransformed slide leaves the area of the controls empty. */
  clearsControls: boolean
}

const computeFitScale = (content: Size, container: Size) =>
  Math.min(container.width / content.width, container.height / content.height)

/** Returns the size at which `slide` fills `stage`, centered and with its aspect ratio. */
export function computeSlideLayout(slide: Size, stage: Size, insets: ControlInsets): SlideLayout {
  const fitScale = computeFitScale(slide, stage)
  const size = { width: slide.width * fitScale, height: slide.height * fitScale }
  const freeArea = {
    width: stage.width - 2 * insets.horizontal,
    height: stage.height - insets.top - insets.bottom,
  }
  const insetScale = computeFitScale(slide, freeArea) / fitScale
  const clearsControls =
    insetScale === 1 && (stage.height - size.height) / 2 >= Math.max(insets.top, insets.bottom)
  return {
    ...size,
    insetScale,
    insetOffsetY: clearsControls ? 0 : (insets.top - insets.bottom) / 2,
    clearsControls,
  }
}
