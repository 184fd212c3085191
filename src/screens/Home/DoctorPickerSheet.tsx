import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { toDoctorOption, useDoctors, type DoctorSummary } from '@/entities/doctor'
import { OptionSheet, type SheetVisibility } from '@/shared/ui'

export interface DoctorPicker {
  title: string
  onSelect: (doctor: DoctorSummary) => void
}

export function DoctorPickerSheet({ isOpen, onClose, title, onSelect }: SheetVisibility & DoctorPicker) {
  const { t } = useTranslation('home')
  const { data: doctors, isPending } = useDoctors()
  const options = useMemo(() => doctors?.map(toDoctorOption) ?? [], [doctors])
  return (
    <OptionSheet
      isOpen={isOpen && !isPending}
      onClose={onClose}
      title={title}
      options={options}
      emptyMessage={t('addRecord.noDoctors')}
      value={null}
      onChange={(doctorId: string) => onSelect(doctors!.find(doctor => doctor.id === doctorId)!)}
    />
  )
}
