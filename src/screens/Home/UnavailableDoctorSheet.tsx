import { findDoctor } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { ReplanSheet } from '@/features/planner'
import { useDatabaseQuery } from '@/shared/database'
import { addDays, useToday } from '@/shared/lib'

interface UnavailableDoctorSheetProps {
  /** The sheet is open while this is set. */
  doctorId: string | undefined
  onClose: () => void
}

export function UnavailableDoctorSheet({ doctorId, onClose }: UnavailableDoctorSheetProps) {
  const { id: repId } = useCurrentUser()
  const tomorrow = addDays(useToday(), 1)
  // The previous data keeps the content visible while the sheet closes.
  const { data: doctor } = useDatabaseQuery(
    ['unavailableDoctor', doctorId],
    executor => findDoctor(executor, doctorId!),
    { enabled: doctorId !== undefined, keepsPreviousData: true },
  )
  return (
    doctor && (
      <ReplanSheet
        isOpen={doctor.id === doctorId}
        onClose={onClose}
        repId={repId}
        doctor={doctor}
        initialDate={tomorrow}
      />
    )
  )
}
