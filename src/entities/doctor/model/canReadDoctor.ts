import type { Doctor, User } from '@/shared/database'

/** Reports whether the doctor syncs to the device of `rep`. A plan for any other doctor would be invisible there. */
export function canReadDoctor(
  rep: Pick<User, 'id' | 'territoryId'>,
  doctor: Pick<Doctor, 'ownerId' | 'territoryId'>,
): boolean {
  return doctor.ownerId === rep.id || (rep.territoryId !== null && doctor.territoryId === rep.territoryId)
}
