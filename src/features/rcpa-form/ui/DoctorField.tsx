import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { toDoctorOption, useDoctors } from '@/entities/doctor'
import type { RcpaEntry } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { SelectField, type FieldInputProps } from '@/shared/ui'

export function DoctorField({
  initialEntry,
  ...input
}: FieldInputProps<string> & { initialEntry?: RcpaEntry }) {
  const { t } = useTranslation(['rcpa', 'doctors'])
  const navigation = useAppNavigation()
  const { data: doctors } = useDoctors()
  const options = useMemo(() => {
    const activeOptions = doctors?.map(toDoctorOption) ?? []
    const hasInactiveDoctor = initialEntry && !doctors?.some(doctor => doctor.id === initialEntry.doctorId)
    return hasInactiveDoctor
      ? [{ value: initialEntry.doctorId, label: initialEntry.doctorName }, ...activeOptions]
      : activeOptions
  }, [doctors, initialEntry])
  return (
    <SelectField
      {...input}
      label={t('fields.doctor')}
      options={options}
      emptyMessage={t('form.noDoctors')}
      addAction={{
        label: t('doctors:actions.add'),
        onPress: name => navigation.navigate('DoctorForm', { name, closesOnSave: true }),
      }}
    />
  )
}
