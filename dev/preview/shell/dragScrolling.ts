import type { PointerEvent as ReactPointerEvent } from 'react'

const DRAG_THRESHOLD_PIXELS = 8

const AXES = {
  horizontal: {
    pointer: 'clientX',
    offset: 'scrollLeft',
    overflow: 'overflowX',
    contentSize: 'scrollWidth',
    size: 'clientWidth',
  },
  vertical: {
    pointer: 'clientY',
    offset: 'scrollTop',
    overflow: 'overflowY',
    contentSize: 'scrollHeight',
    size: 'clientHeight',
  },
} as const

type Axis = (typeof AXES)[keyof typeof AXES]

/** Returns null if an input or a gesture handler inside the container owns the drag. */
function findScrollContainer(element: Element | null, axis: Axis): Element | null {
  if (!element || element.matches('input, textarea, [role=slider]')) {
    return null
  }
  const style = getComputedStyle(element)
  if (style.touchAction === 'none') {
    return null
  }
  const canScroll = /auto|scroll/.test(style[axis.overflow]) && element[axis.contentSize] > element[axis.size]
  return canScroll ? element : findScrollContainer(element.parentElement, axis)
}

/** Lets a mouse drag scroll a list, as a finger does. */
export function startDragScrolling({ nativeEvent: startEvent }: ReactPointerEvent): void {
  if (startEvent.pointerType !== 'mouse' || startEvent.button !== 0) {
    return
  }
  const controller = new AbortController()
  const options = { signal: controller.signal, capture: true }
  const getDistance = (event: PointerEvent, axis: Axis) => event[axis.pointer] - startEvent[axis.pointer]

  function followPointer(container: Element, axis: Axis) {
    const startOffset = container[axis.offset]
    const updateOffset = (event: PointerEvent) => {
      container[axis.offset] = startOffset - getDistance(event, axis)
    }
    window.addEventListener('pointermove', updateOffset, options)
    window.addEventListener('click', event => event.stopPropagation(), options)
  }

  function detectAxis(event: PointerEvent) {
    const horizontalDistance = Math.abs(getDistance(event, AXES.horizontal))
    const verticalDistance = Math.abs(getDistance(event, AXES.vertical))
    if (Math.max(horizontalDistance, verticalDistance) < DRAG_THRESHOLD_PIXELS) {
      return
    }
    window.removeEventListener('pointermove', detectAxis, options)
    const axis = horizontalDistance > verticalDistance ? AXES.horizontal : AXES.vertical
    const container = findScrollContainer(startEvent.target as Element, axis)
    if (container) {
      followPointer(container, axis)
    }
  }

  window.addEventListener('pointermove', detectAxis, options)
  // The click event follows pointerup in the same task.
  window.addEventListener('pointerup', () => setTimeout(() => controller.abort()), options)
  window.addEventListener('pointercancel', () => controller.abort(), options)
}
