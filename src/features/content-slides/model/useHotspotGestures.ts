import { useEffect } from 'react'
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import {
  computeDragRectangle,
  findRectangleIndex,
  startDrag,
  type CanvasSize,
  type Drag,
  type Rectangle,
} from './hotspotGeometry'

/** Below the scroll view's threshold, so that a drag on the slide does not scroll the form. */
const MIN_DRAG_DISTANCE = 6

export interface DragPreview {
  index: number
  rectangle: Rectangle
}

export interface HotspotGestureOptions {
  rectangles: Rectangle[]
  /** -1 if no hotspot is selected. */
  selectedIndex: number
  onSelect: (index: number) => void
  /** `index` equals the length of `rectangles` for a new hotspot. */
  onDragEnd: (index: number, rectangle: Rectangle) => void
}

export function useHotspotGestures(
  { rectangles, selectedIndex, onSelect, onDragEnd }: HotspotGestureOptions,
  size: CanvasSize,
) {
  const drag = useSharedValue<Drag | null>(null)
  const preview = useSharedValue<DragPreview | null>(null)

  // The preview stays visible until the result of the drag has rendered.
  useEffect(() => preview.set(null), [preview, rectangles])

  function toFractions({ x, y }: { x: number; y: number }) {
    'worklet'
    return { x: x / size.width, y: y / size.height }
  }

  const panGesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: event => {
      'worklet'
      drag.set(startDrag(rectangles, selectedIndex, toFractions(event), size))
    },
    onUpdate: event => {
      'worklet'
      const currentDrag = drag.get()!
      preview.set({
        index: currentDrag.index,
        rectangle: computeDragRectangle(currentDrag, toFractions(event)),
      })
    },
    onDeactivate: () => {
      'worklet'
      const result = preview.get()
      if (result) {
        scheduleOnRN(onDragEnd, result.index, result.rectangle)
      }
    },
  })

  const tapGesture = useTapGesture({
    onActivate: event => {
      'worklet'
      scheduleOnRN(onSelect, findRectangleIndex(rectangles, toFractions(event)))
    },
  })

  return { gesture: useCompetingGestures(panGesture, tapGesture), preview }
}
