import { useMemo } from 'react'
import type { User } from '@/shared/database'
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
  /** Restricts the options to the doctors that this user can read. */
  rep?: User
}

export function DoctorPickerSheet({ isOpen, rep, onSelect, ...sheetProps }: DoctorPickerSheetProps) {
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
      value={null}
      onChange={(doctorId: string) => onSelect(doctors!.find(doctor => doctor.id === doctorId)!)}
    />
  )
}
