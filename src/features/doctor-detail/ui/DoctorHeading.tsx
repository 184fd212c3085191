import { ClassBadge, DoctorAvatar } from '@/entities/doctor'
import type { Doctor } from '@/shared/database'
import { PROFILE_AVATAR_SIZE, ProfileHeading, Text } from '@/shared/ui'

export function DoctorHeading({ doctor }: { doctor: Doctor }) {
  return (
    <ProfileHeading name={doctor.name} avatar={<DoctorAvatar doctor={doctor} size={PROFILE_AVATAR_SIZE} />}>
      <ClassBadge doctorClass={doctor.class} />
      <Text color='textSecondary' numberOfLines={2}>
        {doctor.specialty}
      </Text>
    </ProfileHeading>
  )
}
