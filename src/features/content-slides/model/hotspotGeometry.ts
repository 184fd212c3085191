import { clamp } from 'react-native-reanimated'
import type { Hotspot } from '@/shared/database'

// Points and rectangles are in fractions of the slide. Every function is a worklet.

/** The distance, in layout units, within which a touch selects a corner. */
const CORNER_RADIUS = 22
const MIN_EDGE_FRACTION = 0.04

export type Rectangle = Pick<Hotspot, 'x' | 'y' | 'w' | 'h'>
type Point = Pick<Hotspot, 'x' | 'y'>

export interface CanvasSize {
  width: number
  height: number
}

/** Drawing is a resize whose corners both start at `origin`, with `index` past the last hotspot. */
export type Drag = { index: number; origin: Point } & (
  { mode: 'move'; rectangle: Rectangle } | { mode: 'resize'; fixedCorner: Point; movingCorner: Point }
)

/** Returns the index of the topmost rectangle that contains `point`, or -1. */
export function findRectangleIndex(rectangles: Rectangle[], point: Point): number {
  'worklet'
  return rectangles
    .map(({ x, y, w, h }) => point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h)
    .lastIndexOf(true)
}

function startResize(
  { x, y, w, h }: Rectangle,
  index: number,
  origin: Point,
  size: CanvasSize,
): Drag | undefined {
  'worklet'
  const computeDistance = (point: Point) =>
    Math.hypot((point.x - origin.x) * size.width, (point.y - origin.y) * size.height)
  const center = { x: x + w / 2, y: y + h / 2 }
  const movingCorner = { x: origin.x < center.x ? x : x + w, y: origin.y < center.y ? y : y + h }
  const fixedCorner = { x: 2 * center.x - movingCorner.x, y: 2 * center.y - movingCorner.y }
  // The center of a small hotspot is within CORNER_RADIUS of its corners and must still move it.
  const isOnCorner = computeDistance(movingCorner) < Math.min(CORNER_RADIUS, computeDistance(center))
  return isOnCorner ? { mode: 'resize', index, origin, fixedCorner, movingCorner } : undefined
}

/** A drag resizes from a corner of the selected rectangle, moves from inside any rectangle, and otherwise draws. */
export function startDrag(
  rectangles: Rectangle[],
  selectedIndex: number,
  origin: Point,
  size: CanvasSize,
): Drag {
  'worklet'
  const selectedRectangle = rectangles[selectedIndex]
  const resize = selectedRectangle && startResize(selectedRectangle, selectedIndex, origin, size)
  if (resize) {
    return resize
  }
  const index = findRectangleIndex(rectangles, origin)
  const rectangle = rectangles[index]
  return rectangle
    ? { mode: 'move', index, origin, rectangle }
    : { mode: 'resize', index: rectangles.length, origin, fixedCorner: origin, movingCorner: origin }
}

function computeSpan(fixedEdge: number, movingEdge: number): { start: number; length: number } {
  'worklet'
  const clampedEdge = clamp(movingEdge, 0, 1)
  const length = clamp(Math.abs(clampedEdge - fixedEdge), MIN_EDGE_FRACTION, 1)
  return { start: clamp(Math.min(fixedEdge, clampedEdge), 0, 1 - length), length }
}

/** Returns the rectangle of `drag` with the pointer at `point`. It is always inside the slide. */
export function computeDragRectangle(drag: Drag, point: Point): Rectangle {
  'worklet'
  const offsetX = point.x - drag.origin.x
  const offsetY = point.y - drag.origin.y
  if (drag.mode === 'move') {
    const { x, y, w, h } = drag.rectangle
    return { x: clamp(x + offsetX, 0, 1 - w), y: clamp(y + offsetY, 0, 1 - h), w, h }
  }
  const horizontal = computeSpan(drag.fixedCorner.x, drag.movingCorner.x + offsetX)
  const vertical = computeSpan(drag.fixedCorner.y, drag.movingCorner.y + offsetY)
  return { x: horizontal.start, y: vertical.start, w: horizontal.length, h: vertical.length }
}
