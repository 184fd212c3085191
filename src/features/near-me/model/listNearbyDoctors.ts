import type { TaggedDoctor } from '@/entities/doctor'
import { computeDistanceM } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'

export const RADIUS_OPTIONS_M = [1000, 2000, 5000, 10_000]

export interface NearbyDoctor {
  doctor: TaggedDoctor
  distanceM: number
}

/** Returns the doctors within `radiusM` of `position`, nearest first. */
export function listNearbyDoctors(
  doctors: TaggedDoctor[],
  position: Coordinates,
  radiusM: number,
): NearbyDoctor[] {
  return doctors
    .map(doctor => ({ doctor, distanceM: computeDistanceM(position, doctor) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((left, right) => left.distanceM - right.distanceM)
}
