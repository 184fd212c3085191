import { useTranslation } from 'react-i18next'
import { DoctorAvatar, useDoctor } from '@/entities/doctor'
import { joinDetails } from '@/shared/lib'
import { Chip, ChipGroup, Column, ListRow, RowGroup, Text } from '@/shared/ui'

/** Omits the class, because the doctor can see the screen. */
export function DoctorCard({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation('calls')
  const { data: doctor } = useDoctor(doctorId)
  if (!doctor) {
    return null
  }
  return (
    <RowGroup>
      <ListRow
        title={doctor.specialty}
        subtitle={joinDetails(doctor.clinic, doctor.address)}
        leading={<DoctorAvatar doctor={doctor} />}
      />
      {doctor.interests.length > 0 && (
        <Column gap='md' padding='lg'>
          <Text variant='overline' color='textSecondary'>
            {t('open.interests')}
          </Text>
          <ChipGroup>
            {doctor.interests.map(interest => (
              <Chip key={interest} label={interest} />
            ))}
          </ChipGroup>
        </Column>
      )}
    </RowGroup>
  )
}
