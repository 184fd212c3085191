import { DoctorFigures, DoctorInterests, DoctorProfile, InactiveDoctorBanner } from '@/features/doctor-detail'
import { LocationRow } from '@/features/location-tagging'
import { doctors, type Doctor } from '@/shared/database'
import { ScrollContent } from '@/shared/ui'
import { DoctorHistory } from './DoctorHistory'

/** The scrolling part of the detail screen and of the tablet pane. */
export function DoctorDetailContent({ doctor }: { doctor: Doctor }) {
  return (
    <ScrollContent>
      {!doctor.active && <InactiveDoctorBanner doctorId={doctor.id} />}
      <DoctorFigures doctor={doctor} />
      <DoctorProfile
        doctor={doctor}
        locationRow={<LocationRow table={doctors} record={doctor} title={doctor.clinic} />}
      />
      <DoctorInterests doctor={doctor} />
      <DoctorHistory doctor={doctor} />
    </ScrollContent>
  )
}
