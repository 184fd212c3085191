import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { User } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { OptionSheet, type SheetVisibility } from '@/shared/ui'
import type { DoctorSummary } from '../api/queries'
import { canReadDoctor } from '../model/canReadDoctor'
import { useDoctors } from '../model/hooks'
import { toDoctorOption } from './DoctorIdentity'

export interface DoctorPicker {
  title: string
  onSelect: (doctor: DoctorSummary) => void
}

interface DoctorPickerSheetProps extends SheetVisibility, DoctorPicker {
  emptyMessage: string
  /** Restricts the options to the doctors that this user can read. A new doctor would not be one of them. */
  rep?: User
}

export function DoctorPickerSheet({ isOpen, rep, onSelect, ...sheetProps }: DoctorPickerSheetProps) {
  const { t } = useTranslation('doctors')
  const navigation = useAppNavigation()
  const { data: doctors, isPending } = useDoctors()
  const options = useMemo(
    () => doctors?.filter(doctor => !rep || canReadDoctor(rep, doctor)).map(toDoctorOption) ?? [],
    [doctors, rep],
  )
  return (
    <OptionSheet
      {...sheetProps}
      isOpen={isOpen && !isPending}
      options={options}
      addAction={
        rep
          ? undefined
          : { label: t('actions.add'), onPress: name => navigation.navigate('DoctorForm', { name }) }
      }
      value={null}
      onChange={(doctorId: string) => onSelect(doctors!.find(doctor => doctor.id === doctorId)!)}
    />
  )
}
