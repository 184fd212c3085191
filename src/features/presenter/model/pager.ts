import { useEffect } from 'react'
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const TRANSITION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) }
const ACTIVATION_DISTANCE = 12
const COMMIT_DISTANCE = 64
/** A release counts as the distance that its velocity covers in this time. */
const PROJECTION_SECONDS = 0.15
const OVERSCROLL_FACTOR = 0.25

export interface Pager {
  /** The fractional slide index at the center of the screen. */
  position: SharedValue<number>
  slideIndex: number
  slideCount: number
  pageWidth: number
  /** The URL that the current slide loads instead of its file, if a link to it named a page or a fragment. */
  linkUrl?: string
  /** Also receives the indexes just outside the range, after a swipe past either end. */
  goToSlide: (slideIndex: number, linkUrl?: string) => void
}

/** Follows `slideIndex`, with a transition to an adjacent slide and without one to any other. */
export function usePagerPosition(slideIndex: number): SharedValue<number> {
  const position = useSharedValue(slideIndex)
  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - slideIndex) < 2
    position.set(isAdjacent ? withTiming(slideIndex, TRANSITION_CONFIG) : slideIndex)
  }, [position, slideIndex])
  return position
}

export function useSwipeGesture(pager: Pager, isEnabled: boolean): PanGesture {
  const { position, slideIndex, slideCount, pageWidth, goToSlide } = pager

  function hasSlide(index: number): boolean {
    'worklet'
    return index >= 1 && index <= slideCount
  }

  return usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet'
      const factor = hasSlide(slideIndex - Math.sign(translationX)) ? 1 : OVERSCROLL_FACTOR
      position.set(slideIndex - (translationX * factor) / pageWidth)
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet'
      const direction = Math.sign(translationX)
      const isCommitted =
        !canceled && (translationX + velocityX * PROJECTION_SECONDS) * direction > COMMIT_DISTANCE
      const targetIndex = isCommitted ? slideIndex - direction : slideIndex
      position.set(withTiming(hasSlide(targetIndex) ? targetIndex : slideIndex, TRANSITION_CONFIG))
      if (isCommitted) {
        scheduleOnRN(goToSlide, targetIndex)
      }
    },
  })
}
