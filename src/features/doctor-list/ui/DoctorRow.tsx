import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ClassBadge, DoctorAvatar, type DoctorSummary } from '@/entities/doctor'
import { formatRelativeDay } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { ListRow, Text, TrailingGroup } from '@/shared/ui'

interface DoctorRowProps {
  doctor: DoctorSummary
  distanceText: string | null
  isSelected: boolean
  onSelect: (doctorId: string) => void
}

export const DoctorRow = memo(({ doctor, distanceText, isSelected, onSelect }: DoctorRowProps) => {
  const { t } = useTranslation('doctors')
  return (
    <ListRow
      title={doctor.name}
      subtitle={joinDetails(doctor.specialty, distanceText)}
      leading={<DoctorAvatar doctor={doctor} />}
      trailing={
        <TrailingGroup>
          <ClassBadge doctorClass={doctor.class} />
          <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={1.5}>
            {doctor.lastCallDate ? formatRelativeDay(doctor.lastCallDate) : t('noCalls')}
          </Text>
        </TrailingGroup>
      }
      isHighlighted={isSelected}
      onPress={() => onSelect(doctor.id)}
    />
  )
})
