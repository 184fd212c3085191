import { zoomCamera, type Point } from './camera'
import type { CameraController } from './CameraController'

const DRAG_THRESHOLD_PIXELS = 5
const WHEEL_ZOOM_RATE = 0.003
const TRACKPAD_PINCH_ZOOM_RATE = 0.01

export function getCenterOffset(element: Element, event: { clientX: number; clientY: number }): Point {
  const { left, top, width, height } = element.getBoundingClientRect()
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 }
}

/** With one pointer, `spread` is 1. */
function measurePointers(pointers: Map<number, Point>): { center: Point; spread: number } {
  const [first = { x: 0, y: 0 }, second = first] = pointers.values()
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  }
}

/** Handles drag, pinch and wheel input on `element` until `signal` aborts. */
export function attachGestures(
  element: HTMLElement,
  controller: CameraController,
  signal: AbortSignal,
): void {
  const pointers = new Map<number, Point>()
  let dragDistance = 0

  function addPointer(event: PointerEvent) {
    if (event.isPrimary) {
      pointers.clear()
      dragDistance = 0
    }
    pointers.set(event.pointerId, getCenterOffset(element, event))
  }

  function movePointer(event: PointerEvent) {
    if (!pointers.has(event.pointerId) || event.buttons !== 1) {
      return
    }
    const previous = measurePointers(pointers)
    pointers.set(event.pointerId, getCenterOffset(element, event))
    const current = measurePointers(pointers)
    dragDistance += Math.hypot(current.center.x - previous.center.x, current.center.y - previous.center.y)
    if (dragDistance > DRAG_THRESHOLD_PIXELS) {
      element.setPointerCapture(event.pointerId)
      controller.moveCamera(camera =>
        zoomCamera(camera, current.spread / previous.spread, previous.center, current.center),
      )
    }
  }

  function suppressClickAfterDrag(event: MouseEvent) {
    const isPointerClick = event.detail > 0
    if (isPointerClick && dragDistance > DRAG_THRESHOLD_PIXELS) {
      event.stopPropagation()
    }
  }

  function zoomByWheel(event: WheelEvent) {
    event.preventDefault()
    const factor = Math.exp(-event.deltaY * (event.ctrlKey ? TRACKPAD_PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE))
    controller.moveCamera(camera => zoomCamera(camera, factor, getCenterOffset(element, event)))
  }

  const removePointer = (event: PointerEvent) => pointers.delete(event.pointerId)

  element.addEventListener('pointerdown', addPointer, { signal })
  element.addEventListener('pointermove', movePointer, { signal })
  element.addEventListener('pointerup', removePointer, { signal })
  element.addEventListener('pointercancel', removePointer, { signal })
  element.addEventListener('click', suppressClickAfterDrag, { signal, capture: true })
  element.addEventListener('wheel', zoomByWheel, { signal, passive: false })
}
