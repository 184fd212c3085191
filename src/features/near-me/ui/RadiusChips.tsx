import { formatDistance } from '@/shared/i18n'
import { Chip, ChipScroller } from '@/shared/ui'
import { RADIUS_OPTIONS_M } from '../model/listNearbyDoctors'
import type { NearMeState } from '../model/useNearMe'

export function RadiusChips({ currentPosition: { status }, radiusM, setRadiusM }: NearMeState) {
  if (status !== 'available' && status !== 'locating') {
    return null
  }
  return (
    <ChipScroller>
      {RADIUS_OPTIONS_M.map(option => (
        <Chip
          key={option}
          role='radio'
          label={formatDistance(option)}
          isSelected={option === radiusM}
          onPress={() => setRadiusM(option)}
        />
      ))}
    </ChipScroller>
  )
}
