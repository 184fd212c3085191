import { computeDragRectangle, startDrag } from './hotspotGeometry'

const SIZE = { width: 400, height: 400 }
const RECTANGLE = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 }

function performDrag([startX, startY], [x, y], { rectangles = [RECTANGLE], selectedIndex = 0 } = {}) {
  const drag = startDrag(rectangles, selectedIndex, { x: startX, y: startY }, SIZE)
  return { index: drag.index, ...computeDragRectangle(drag, { x, y }) }
}

test('a drag on an empty area draws a new rectangle in any direction', () => {
  expect(performDrag([1, 1], [0.5, 0.75])).toEqual({ index: 1, x: 0.5, y: 0.75, w: 0.5, h: 0.25 })
})

test('a straight drag draws a rectangle of the minimum height', () => {
  expect(performDrag([0, 1], [0.5, 1])).toMatchObject({ y: 0.96, h: 0.04 })
})

test('a moved rectangle stops at the edge and keeps its size', () => {
  expect(performDrag([0.5, 0.375], [2, -1])).toEqual({ index: 0, x: 0.5, y: 0, w: 0.5, h: 0.25 })
})

test('a resize keeps the opposite corner and stops at the edge', () => {
  expect(performDrag([0.75, 0.5], [2, 0.75])).toEqual({ index: 0, x: 0.25, y: 0.25, w: 0.75, h: 0.5 })
})

test('the corner of an unselected rectangle moves it', () => {
  expect(performDrag([0.25, 0.25], [0, 0], { selectedIndex: -1 })).toMatchObject({ x: 0, w: 0.5 })
})

test('the center of a small selected rectangle moves it', () => {
  expect(startDrag([{ x: 0, y: 0, w: 0.04, h: 0.04 }], 0, { x: 0.02, y: 0.02 }, SIZE).mode).toBe('move')
})

test('a drag on overlapping rectangles moves the topmost', () => {
  expect(performDrag([0.5, 0.375], [0.5, 0.5], { rectangles: [RECTANGLE, RECTANGLE] }).index).toBe(1)
})
