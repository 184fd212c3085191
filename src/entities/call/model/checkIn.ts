import type { Call, Doctor } from '@/shared/database'
import { formatDistance, i18n } from '@/shared/i18n'
import { computeDistanceM, hasCoordinates } from '@/shared/lib'
import type { Position } from '@/shared/services'
import type { Tone } from '@/shared/theme'
import type { IconName } from '@/shared/ui'

const MAX_CHECK_IN_DISTANCE_M = 300
const MIN_DISPLAYED_DISTANCE_M = 20

type CheckIn = Pick<Call, 'lat' | 'lng' | 'accuracyM' | 'distanceM' | 'offLocation'>

/** Returns null if `accuracyM` exceeds the limit itself, or the accuracy circle crosses the limit. */
function isOffLocation(distanceM: number, accuracyM: number): boolean | null {
  const marginM = Math.abs(distanceM - MAX_CHECK_IN_DISTANCE_M)
  if (accuracyM > MAX_CHECK_IN_DISTANCE_M || accuracyM > marginM) {
    return null
  }
  return distanceM > MAX_CHECK_IN_DISTANCE_M
}

export function evaluateCheckIn(position: Position, doctor?: Pick<Doctor, 'lat' | 'lng'>): CheckIn {
  const { lat, lng, accuracyM } = position
  if (!doctor || !hasCoordinates(doctor)) {
    return { lat, lng, accuracyM, distanceM: null, offLocation: null }
  }
  const distanceM = Math.round(computeDistanceM(position, doctor))
  return { lat, lng, accuracyM, distanceM, offLocation: isOffLocation(distanceM, accuracyM) }
}

export function describeCheckIn(checkIn: CheckIn): { label: string; icon: IconName; tone: Tone } {
  if (!hasCoordinates(checkIn)) {
    return { label: i18n.t('calls:checkIn.noPosition'), icon: 'slash', tone: 'neutral' }
  }
  if (checkIn.distanceM === null) {
    return { label: i18n.t('calls:checkIn.notTagged'), icon: 'map-pin', tone: 'neutral' }
  }
  if (checkIn.offLocation === null) {
    return { label: i18n.t('calls:checkIn.notConfirmed'), icon: 'help-circle', tone: 'neutral' }
  }
  if (checkIn.distanceM < MIN_DISPLAYED_DISTANCE_M) {
    return { label: i18n.t('calls:checkIn.atClinic'), icon: 'check-circle', tone: 'primary' }
  }
  const distance = formatDistance(checkIn.distanceM)
  return checkIn.offLocation
    ? { label: i18n.t('calls:checkIn.offLocation', { distance }), icon: 'alert-triangle', tone: 'warning' }
    : { label: i18n.t('calls:checkIn.onLocation', { distance }), icon: 'check-circle', tone: 'primary' }
}
