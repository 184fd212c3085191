import { memo } from 'react'
import type { ColorScheme } from '@/shared/services'
import { DEFAULT_POSITION } from '../device/deviceStore'
import { projectCoordinates } from './camera'
import type { Viewport } from './CameraController'
import { buildParkPath, buildRivers, buildStreets, type CityView } from './cityShapes'

const PALETTES = {
  light: { land: '#ECEFE9', street: '#FFFFFF', park: '#CFE8CF', water: '#B5D9F2' },
  dark: { land: '#1C211E', street: '#333A36', park: '#1F3525', water: '#17324A' },
}

const CITY_ORIGIN = projectCoordinates(DEFAULT_POSITION)
const GRID_ROTATION_DEGREES = -15
const PAN_STEP_PIXELS = 256
const ZOOM_STEP_FACTOR = 1.5

const roundToMultiple = (value: number, step: number) => Math.round(value / step) * step

/** Returns a view that covers `viewport`. It changes only in steps, so most frames reuse the shapes. */
function getCityView({ camera, size }: Viewport, cityToScreen: DOMMatrix): CityView {
  const center = cityToScreen.inverse().transformPoint({ x: size.width / 2, y: size.height / 2 })
  const zoomStepIndex = Math.floor(Math.log(camera.pixelsPerMeter) / Math.log(ZOOM_STEP_FACTOR))
  const pixelsPerMeter = ZOOM_STEP_FACTOR ** zoomStepIndex
  const panStepM = PAN_STEP_PIXELS / pixelsPerMeter
  return {
    x: roundToMultiple(center.x, panStepM),
    y: roundToMultiple(center.y, panStepM),
    radiusM: Math.hypot(size.width, size.height) / 2 / pixelsPerMeter + panStepM / 2,
    pixelsPerMeter,
  }
}

const CityShapes = memo(({ colorScheme, ...view }: CityView & { colorScheme: ColorScheme }) => {
  const palette = PALETTES[colorScheme]
  return (
    <>
      <path d={buildParkPath(view)} fill={palette.park} />
      {buildStreets(view).map((streets, index) => (
        <path key={index} {...streets} fill='none' stroke={palette.street} />
      ))}
      <path {...buildRivers(view)} fill='none' stroke={palette.water} />
    </>
  )
})

export function City({ viewport, colorScheme }: { viewport: Viewport; colorScheme: ColorScheme }) {
  const { camera, size } = viewport
  const cityToScreen = new DOMMatrix()
    .translate(size.width / 2, size.height / 2)
    .scale(camera.pixelsPerMeter)
    .translate(CITY_ORIGIN.x - camera.x, CITY_ORIGIN.y - camera.y)
    .rotate(GRID_ROTATION_DEGREES)
  return (
    <>
      <rect width='100%' height='100%' fill={PALETTES[colorScheme].land} />
      <g transform={cityToScreen.toString()}>
        <CityShapes {...getCityView(viewport, cityToScreen)} colorScheme={colorScheme} />
      </g>
    </>
  )
}
