import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { DoctorAvatar, type TaggedDoctor } from '@/entities/doctor'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, ListRow, Text, TrailingGroup } from '@/shared/ui'

const STATUS_TONES = { planned: 'primary', visited: 'neutral', due: 'warning' } as const

export type VisitStatus = keyof typeof STATUS_TONES

interface NearbyDoctorRowProps {
  doctor: TaggedDoctor
  distanceText: string
  status: VisitStatus | null
}

export const NearbyDoctorRow = memo(({ doctor, distanceText, status }: NearbyDoctorRowProps) => {
  const { t } = useTranslation(['map', 'doctors'])
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={doctor.name}
      subtitle={joinDetails(doctor.specialty, t('doctors:classLabel', { doctorClass: doctor.class }))}
      leading={<DoctorAvatar doctor={doctor} />}
      trailing={
        <TrailingGroup>
          <Text variant='rowTitle' maxFontSizeMultiplier={1.5}>
            {distanceText}
          </Text>
          {status && <Badge label={t(`badges.${status}`)} tone={STATUS_TONES[status]} />}
        </TrailingGroup>
      }
      onPress={() => navigation.navigate('DoctorDetail', { doctorId: doctor.id })}
    />
  )
})
