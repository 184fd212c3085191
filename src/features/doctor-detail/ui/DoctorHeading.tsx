import { ClassBadge, DoctorAvatar } from '@/entities/doctor'
import type { Doctor } from '@/shared/database'
import { Column, Row, Text } from '@/shared/ui'

const MAX_TITLE_LENGTH = 28

export function DoctorHeading({ doctor }: { doctor: Doctor }) {
  return (
    <Row gap='lg'>
      <DoctorAvatar doctor={doctor} size={64} />
      <Column flex={1} gap='xs'>
        <Text
          role='heading'
          variant={doctor.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {doctor.name}
        </Text>
        <Row gap='sm' wrap>
          <ClassBadge doctorClass={doctor.class} />
          <Text color='textSecondary' numberOfLines={2}>
            {doctor.specialty}
          </Text>
        </Row>
      </Column>
    </Row>
  )
}
