import { useTranslation } from 'react-i18next'
import type { Doctor, DoctorClass } from '@/shared/database'
import type { Tone } from '@/shared/theme'
import { Avatar, Badge, IconTile, type Option } from '@/shared/ui'
import { joinDetails } from '@/shared/lib'

export const CLASS_TONES: Record<DoctorClass, Tone> = { A: 'accent', B: 'info', C: 'neutral' }

/** Displays a generic icon for a `doctor` that is not on the device. */
export function DoctorAvatar({
  doctor,
  size = 44,
}: {
  doctor: Pick<Doctor, 'name' | 'class'> | null
  size?: number
}) {
  return doctor ? (
    <Avatar name={doctor.name} tone={CLASS_TONES[doctor.class]} size={size} />
  ) : (
    <IconTile icon='user' tone='neutral' size={size} isRound />
  )
}

export function ClassBadge({ doctorClass }: { doctorClass: DoctorClass }) {
  const { t } = useTranslation('doctors')
  return <Badge label={t('classLabel', { doctorClass })} tone={CLASS_TONES[doctorClass]} />
}

/** Builds the row of a doctor in an `OptionSheet` or `SelectField`. */
export function toDoctorOption(
  doctor: Pick<Doctor, 'id' | 'name' | 'class' | 'specialty' | 'clinic'>,
): Option {
  return {
    value: doctor.id,
    label: doctor.name,
    description: joinDetails(doctor.specialty, doctor.clinic),
    leading: <DoctorAvatar doctor={doctor} />,
  }
}
