// Builds the SVG paths of an unbounded fictional city. Its layout is a pure function of the coordinates.
import type { Point } from './camera'

const BLOCK_SIZE_M = 140
const MINIMUM_STREET_SPACING_PIXELS = 7
const MINIMUM_PARK_SPACING_PIXELS = 24
const MINIMUM_RIVER_SPACING_PIXELS = 280
const PARK_CELL_BLOCKS = 5
const PARK_PROBABILITY = 0.6
const RIVER = { offsetM: 620, spacingM: 60_000, widthM: 90, minimumWidthPixels: 4, segmentPixels: 4 }
const AXES = ['x', 'y'] as const

/** A street of a class occurs every `blockCount` blocks. */
const STREET_CLASSES = [
  { blockCount: 1, widthM: 9, minimumWidthPixels: 1 },
  { blockCount: 5, widthM: 22, minimumWidthPixels: 1.5 },
  { blockCount: 20, widthM: 36, minimumWidthPixels: 3 },
  { blockCount: 160, widthM: 36, minimumWidthPixels: 3 },
  { blockCount: 1280, widthM: 36, minimumWidthPixels: 3 },
]

/** A square of the city around `x` and `y`, in meters along the axes of the street grid. */
export interface CityView extends Point {
  radiusM: number
  pixelsPerMeter: number
}

/** The attributes of an SVG `path`. */
interface Stroke {
  d: string
  strokeWidth: number
  strokeOpacity?: number
}

/** Returns a pseudo-random number in [0, 1). */
function hashNumbers(first: number, second: number): number {
  return Math.abs(Math.sin(first * 91.7 + second * 263.3 + 1) * 21_943.1) % 1
}

function getStreetOffset(index: number, axis: keyof Point): number {
  return Math.round((index + hashNumbers(index, axis === 'x' ? 1 : 2) * 0.45) * BLOCK_SIZE_M)
}

const getSpacingPixels = (view: CityView, blockCount: number) =>
  blockCount * BLOCK_SIZE_M * view.pixelsPerMeter

/** Returns the multiples of `blockCount` that cover `view`. */
function listStreetIndexes(view: CityView, axis: keyof Point, blockCount: number): number[] {
  const spacingM = blockCount * BLOCK_SIZE_M
  const firstIndex = Math.floor((view[axis] - view.radiusM) / spacingM) - 1
  const length = Math.ceil((2 * view.radiusM) / spacingM) + 3
  return Array.from({ length }, (_, index) => (firstIndex + index) * blockCount)
}

function buildPark(column: number, row: number): string {
  const pickBlockCount = (seed: number) => Math.floor(hashNumbers(column + seed, row) * 3)
  const firstColumn = column + pickBlockCount(1)
  const firstRow = row + pickBlockCount(2)
  const left = getStreetOffset(firstColumn, 'x')
  const top = getStreetOffset(firstRow, 'y')
  const right = getStreetOffset(firstColumn + 1 + pickBlockCount(3), 'x')
  const bottom = getStreetOffset(firstRow + 1 + pickBlockCount(4), 'y')
  return `M${left} ${top}H${right}V${bottom}H${left}z`
}

export function buildParkPath(view: CityView): string {
  if (getSpacingPixels(view, PARK_CELL_BLOCKS) < MINIMUM_PARK_SPACING_PIXELS) {
    return ''
  }
  const rows = listStreetIndexes(view, 'y', PARK_CELL_BLOCKS)
  return listStreetIndexes(view, 'x', PARK_CELL_BLOCKS)
    .flatMap(column =>
      rows.filter(row => hashNumbers(column, row) < PARK_PROBABILITY).map(row => buildPark(column, row)),
    )
    .join('')
}

function buildStreet({ x, y, radiusM }: CityView, axis: keyof Point, index: number): string {
  const offset = getStreetOffset(index, axis)
  return axis === 'x'
    ? `M${offset} ${y - radiusM}v${2 * radiusM}`
    : `M${x - radiusM} ${offset}h${2 * radiusM}`
}

/** Returns one stroke for each axis of each street class that is not too dense to draw. */
export function buildStreets(view: CityView): Stroke[] {
  return STREET_CLASSES.filter(
    ({ blockCount }) => getSpacingPixels(view, blockCount) >= MINIMUM_STREET_SPACING_PIXELS,
  ).flatMap(({ blockCount, widthM, minimumWidthPixels }) =>
    AXES.map(axis => ({
      d: listStreetIndexes(view, axis, blockCount)
        .map(index => buildStreet(view, axis, index))
        .join(''),
      strokeWidth: Math.max(widthM, minimumWidthPixels / view.pixelsPerMeter),
      strokeOpacity: Math.min(1, getSpacingPixels(view, blockCount) / (4 * MINIMUM_STREET_SPACING_PIXELS)),
    })),
  )
}

const getMeanderOffset = (x: number) =>
  70 * Math.sin(x / 170) - 380 * Math.sin(x / 900) - 1100 * Math.sin(x / 4700)

export function buildRivers({ x, y, radiusM, pixelsPerMeter }: CityView): Stroke {
  const strokeWidth = Math.max(RIVER.widthM, RIVER.minimumWidthPixels / pixelsPerMeter)
  if (RIVER.spacingM * pixelsPerMeter < MINIMUM_RIVER_SPACING_PIXELS) {
    return { d: '', strokeWidth }
  }
  const segmentM = RIVER.segmentPixels / pixelsPerMeter
  const offsets = Array.from(
    { length: Math.ceil((2 * (radiusM + RIVER.widthM)) / segmentM) + 1 },
    (_, index) => x - radiusM - RIVER.widthM + index * segmentM,
  )
  const firstBaseline = Math.floor((y - radiusM) / RIVER.spacingM) * RIVER.spacingM + RIVER.offsetM
  let d = ''
  for (let baseline = firstBaseline; baseline < y + radiusM + RIVER.spacingM; baseline += RIVER.spacingM) {
    d += `M${offsets.map(offset => `${offset} ${baseline + getMeanderOffset(offset)}`).join(' ')}`
  }
  return { d, strokeWidth }
}
