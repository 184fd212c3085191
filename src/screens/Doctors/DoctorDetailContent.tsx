import { useCurrentUser } from '@/entities/session'
import { DoctorAuditRow } from '@/features/audit-trail'
import {
  DoctorFigures,
  DoctorInterests,
  DoctorProfile,
  InactiveDoctorBanner,
  NextPlanBanner,
} from '@/features/doctor-detail'
import { LocationRow } from '@/features/location-tagging'
import { TargetingButtons } from '@/features/targeting'
import { doctors, type Doctor } from '@/shared/database'
import { Row, RowGroup, ScrollContent } from '@/shared/ui'
import { DoctorHistory } from './DoctorHistory'

/** The scrolling part of the detail screen and of the tablet pane. */
export function DoctorDetailContent({ doctor }: { doctor: Doctor }) {
  const isManager = useCurrentUser().role === 'manager'
  return (
    <ScrollContent>
      {!doctor.active && <InactiveDoctorBanner doctorId={doctor.id} />}
      <DoctorFigures doctor={doctor} />
      <NextPlanBanner doctorId={doctor.id} />
      <DoctorProfile
        doctor={doctor}
        locationRow={<LocationRow table={doctors} record={doctor} title={doctor.clinic} />}
      />
      {isManager && doctor.active && (
        <Row gap='md' align='stretch'>
          <TargetingButtons doctors={[doctor]} isCompact />
        </Row>
      )}
      {isManager && (
        <RowGroup>
          <DoctorAuditRow doctorId={doctor.id} />
        </RowGroup>
      )}
      <DoctorInterests doctor={doctor} />
      <DoctorHistory doctor={doctor} />
    </ScrollContent>
  )
}
