import { useState } from 'react'
import { useCurrentPosition, type CurrentPosition } from '@/shared/location'

const DEFAULT_RADIUS_M = 2000

export interface NearMeState {
  currentPosition: CurrentPosition
  radiusM: number
  setRadiusM: (radiusM: number) => void
}

export function useNearMe({ isEnabled }: { isEnabled: boolean }): NearMeState {
  const [radiusM, setRadiusM] = useState(DEFAULT_RADIUS_M)
  return { currentPosition: useCurrentPosition({ isEnabled }), radiusM, setRadiusM }
}
