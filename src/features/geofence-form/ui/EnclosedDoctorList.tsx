import { useTranslation } from 'react-i18next'
import { ClassBadge, DoctorAvatar, type TaggedDoctor } from '@/entities/doctor'
import { joinDetails, sortByName } from '@/shared/lib'
import { Column, Divider, ListRow, SectionHeader, Text } from '@/shared/ui'

const MAX_ROW_COUNT = 12

export function EnclosedDoctorList({ doctors }: { doctors: TaggedDoctor[] }) {
  const { t } = useTranslation('geofences')
  if (doctors.length === 0) {
    return null
  }
  return (
    <>
      <Divider $isInset />
      <Column paddingX='lg' paddingY='md'>
        <SectionHeader title={t('form.enclosedTitle')} />
      </Column>
      {sortByName(doctors)
        .slice(0, MAX_ROW_COUNT)
        .map(doctor => (
          <ListRow
            key={doctor.id}
            title={doctor.name}
            subtitle={joinDetails(doctor.specialty, doctor.clinic)}
            leading={<DoctorAvatar doctor={doctor} />}
            trailing={<ClassBadge doctorClass={doctor.class} />}
          />
        ))}
      {doctors.length > MAX_ROW_COUNT && (
        <Column padding='lg'>
          <Text color='textSecondary'>
            {t('form.moreEnclosed', { count: doctors.length - MAX_ROW_COUNT })}
          </Text>
        </Column>
      )}
    </>
  )
}
