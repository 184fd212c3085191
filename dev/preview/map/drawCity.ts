// Draws an unbounded fictional city. Its layout is a pure function of the coordinates.
import type { ColorScheme } from '@/shared/services'
import { DEFAULT_POSITION } from '../device/deviceStore'
import { projectCoordinates, type Point } from './camera'
import type { Viewport } from './CameraController'

const PALETTES = {
  light: { land: '#ECEFE9', street: '#FFFFFF', park: '#CFE8CF', water: '#B5D9F2' },
  dark: { land: '#1C211E', street: '#333A36', park: '#1F3525', water: '#17324A' },
}

const CITY_ORIGIN = projectCoordinates(DEFAULT_POSITION)
const GRID_ROTATION_DEGREES = -15
const BLOCK_SIZE_M = 140
const MINIMUM_SPACING_PIXELS = 7
const PARK_CELL_BLOCKS = 5
const PARK_PROBABILITY = 0.6
const RIVER = { offsetM: 620, spacingM: 60_000, widthM: 90 }

/** A street of a class occurs every `blockCount` blocks. */
const STREET_CLASSES = [
  { blockCount: 1, widthM: 9, minimumWidthPixels: 1 },
  { blockCount: 5, widthM: 22, minimumWidthPixels: 1.5 },
  { blockCount: 20, widthM: 36, minimumWidthPixels: 3 },
  { blockCount: 160, widthM: 36, minimumWidthPixels: 3 },
  { blockCount: 1280, widthM: 36, minimumWidthPixels: 3 },
]

/** The visible square of the city, in meters along the axes of the street grid. */
interface CityView {
  context: CanvasRenderingContext2D
  center: Point
  radiusM: number
  pixelsPerMeter: number
}

/** Returns a pseudo-random number in [0, 1). */
function hashNumbers(first: number, second: number): number {
  return Math.abs(Math.sin(first * 91.7 + second * 263.3 + 1) * 21_943.1) % 1
}

function getStreetOffset(index: number, axis: keyof Point): number {
  return (index + hashNumbers(index, axis === 'x' ? 1 : 2) * 0.45) * BLOCK_SIZE_M
}

/** Returns the multiples of `blockCount` that cover the view, or none if they are too dense to draw. */
function listStreetIndexes(view: CityView, axis: keyof Point, blockCount: number): number[] {
  const spacingM = blockCount * BLOCK_SIZE_M
  if (spacingM * view.pixelsPerMeter < MINIMUM_SPACING_PIXELS) {
    return []
  }
  const firstIndex = Math.floor((view.center[axis] - view.radiusM) / spacingM) - 1
  const length = Math.ceil((2 * view.radiusM) / spacingM) + 3
  return Array.from({ length }, (_, index) => (firstIndex + index) * blockCount)
}

function drawParks(view: CityView): void {
  for (const column of listStreetIndexes(view, 'x', PARK_CELL_BLOCKS)) {
    for (const row of listStreetIndexes(view, 'y', PARK_CELL_BLOCKS)) {
      if (hashNumbers(column, row) < PARK_PROBABILITY) {
        const pickBlockCount = (seed: number) => Math.floor(hashNumbers(column + seed, row) * 3)
        const firstColumn = column + pickBlockCount(1)
        const firstRow = row + pickBlockCount(2)
        const left = getStreetOffset(firstColumn, 'x')
        const top = getStreetOffset(firstRow, 'y')
        const right = getStreetOffset(firstColumn + 1 + pickBlockCount(3), 'x')
        const bottom = getStreetOffset(firstRow + 1 + pickBlockCount(4), 'y')
        view.context.fillRect(left, top, right - left, bottom - top)
      }
    }
  }
}

function drawStreets(view: CityView): void {
  const { context, center, radiusM, pixelsPerMeter } = view
  for (const { blockCount, widthM, minimumWidthPixels } of STREET_CLASSES) {
    const spacingPixels = blockCount * BLOCK_SIZE_M * pixelsPerMeter
    const width = Math.max(widthM, minimumWidthPixels / pixelsPerMeter)
    context.globalAlpha = Math.min(1, spacingPixels / (4 * MINIMUM_SPACING_PIXELS))
    for (const index of listStreetIndexes(view, 'x', blockCount)) {
      context.fillRect(getStreetOffset(index, 'x') - width / 2, center.y - radiusM, width, 2 * radiusM)
    }
    for (const index of listStreetIndexes(view, 'y', blockCount)) {
      context.fillRect(center.x - radiusM, getStreetOffset(index, 'y') - width / 2, 2 * radiusM, width)
    }
  }
  context.globalAlpha = 1
}

function drawRivers({ context, center, radiusM, pixelsPerMeter }: CityView): void {
  if (RIVER.spacingM * pixelsPerMeter < 40 * MINIMUM_SPACING_PIXELS) {
    return
  }
  const firstBaseline = Math.floor((center.y - radiusM) / RIVER.spacingM) * RIVER.spacingM + RIVER.offsetM
  context.lineWidth = Math.max(RIVER.widthM, 4 / pixelsPerMeter)
  for (let y = firstBaseline; y < center.y + radiusM + RIVER.spacingM; y += RIVER.spacingM) {
    context.beginPath()
    for (
      let x = center.x - radiusM - RIVER.widthM;
      x < center.x + radiusM + RIVER.widthM;
      x += 4 / pixelsPerMeter
    ) {
      context.lineTo(x, y + 70 * Math.sin(x / 170) - 380 * Math.sin(x / 900) - 1100 * Math.sin(x / 4700))
    }
    context.stroke()
  }
}

export function drawCity(
  context: CanvasRenderingContext2D,
  { camera, size }: Viewport,
  colorScheme: ColorScheme,
): void {
  const palette = PALETTES[colorScheme]
  const { pixelsPerMeter } = camera
  const screenCenter = { x: size.width / 2, y: size.height / 2 }
  const cityToScreen = new DOMMatrix()
    .translate(screenCenter.x, screenCenter.y)
    .scale(pixelsPerMeter)
    .translate(CITY_ORIGIN.x - camera.x, CITY_ORIGIN.y - camera.y)
    .rotate(GRID_ROTATION_DEGREES)
  const view: CityView = {
    context,
    center: cityToScreen.inverse().transformPoint(screenCenter),
    radiusM: Math.hypot(screenCenter.x, screenCenter.y) / pixelsPerMeter,
    pixelsPerMeter,
  }

  context.fillStyle = palette.land
  context.fillRect(0, 0, size.width, size.height)
  context.save()
  context.setTransform(context.getTransform().multiply(cityToScreen))
  context.fillStyle = palette.park
  drawParks(view)
  context.fillStyle = palette.street
  drawStreets(view)
  context.strokeStyle = palette.water
  drawRivers(view)
  context.restore()
}
