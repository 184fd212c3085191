import type { Call, Doctor, User } from '@/shared/database'
import { toDateString } from '@/shared/lib'

/** Returns the columns of a new call. They copy the doctor's details, so that later edits leave history intact. */
export function createCallValues(rep: Pick<User, 'id' | 'territoryId'>, doctor: Doctor, checkInAt: string) {
  return {
    repId: rep.id,
    territoryId: rep.territoryId,
    doctorId: doctor.id,
    doctorName: doctor.name,
    doctorClass: doctor.class,
    doctorSpecialty: doctor.specialty,
    callDate: toDateString(checkInAt),
    checkInAt,
  } satisfies Partial<Call>
}

/** A call without `checkOutAt` lasts until `currentTime`. */
export function getCallSeconds(
  call: Pick<Call, 'checkInAt' | 'checkOutAt'>,
  currentTime = Date.now(),
): number {
  const endTime = call.checkOutAt ? Date.parse(call.checkOutAt) : currentTime
  return Math.max(0, endTime - Date.parse(call.checkInAt)) / 1000
}
