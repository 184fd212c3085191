import { useDoctor } from '@/entities/doctor'
import { LocationRow } from '@/features/location-tagging'
import { doctors, type Call } from '@/shared/database'
import { hasCoordinates } from '@/shared/lib'
import { RowGroup } from '@/shared/ui'

/** Offers to tag an untagged doctor, and stays as a confirmation after a tag during `call`. */
export function ClinicTagCard({ call }: { call: Call }) {
  const { data: doctor } = useDoctor(call.doctorId)
  if (!doctor) {
    return null
  }
  const isTaggedDuringCall = doctor.taggedAt !== null && doctor.taggedAt >= call.checkInAt
  return (
    (!hasCoordinates(doctor) || isTaggedDuringCall) && (
      <RowGroup>
        <LocationRow table={doctors} record={doctor} title={doctor.clinic} />
      </RowGroup>
    )
  )
}
