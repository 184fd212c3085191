import { SIGNATURE_SIZE } from '@/entities/sample'

/** The server enforces the same limit. */
export const MAX_PATH_LENGTH = 50_000
const MIN_EXTENT = 30

interface Point {
  x: number
  y: number
}

/** Appends `point`, in the pixels of a pad of `padWidth`. A point outside the pad is moved to its edge. */
export function appendPoint(pathData: string, command: 'M' | 'L', point: Point, padWidth: number): string {
  'worklet'
  const scale = SIGNATURE_SIZE.width / padWidth
  const x = Math.round(Math.min(Math.max(point.x * scale, 0), SIGNATURE_SIZE.width))
  const y = Math.round(Math.min(Math.max(point.y * scale, 0), SIGNATURE_SIZE.height))
  // On Android, react-native-svg throws for a path that does not start with M.
  const startsStroke = command === 'M' || pathData === ''
  // A stroke starts with a line of zero length, so that a tap draws a dot.
  const segment = startsStroke ? `M${x} ${y}L${x} ${y}` : `L${x} ${y}`
  return pathData.length + segment.length > MAX_PATH_LENGTH ? pathData : pathData + segment
}

/** Returns false for an empty pad or an accidental touch. */
export function isSignature(pathData: string): boolean {
  const points = [...pathData.matchAll(/(\d+) (\d+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }))
  return points.some(({ x, y }) => Math.hypot(x - points[0]!.x, y - points[0]!.y) >= MIN_EXTENT)
}
