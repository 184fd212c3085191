import { useTranslation } from 'react-i18next'
import { DoctorPickerSheet, type DoctorSummary } from '@/entities/doctor'
import { PlanDoctorSheet } from '@/features/planner'
import type { User } from '@/shared/database'
import { Button, useItemSheet, useSheet } from '@/shared/ui'

export function AddPlanButton({ rep }: { rep: User }) {
  const { t } = useTranslation('team')
  const pickerSheet = useSheet()
  const planSheet = useItemSheet<DoctorSummary>()
  return (
    <>
      <Button label={t('member.addCall')} icon='plus' flex={1} onPress={pickerSheet.open} />
      <DoctorPickerSheet
        {...pickerSheet.props}
        title={t('member.pickerTitle')}
        emptyMessage={t('member.noDoctors', { name: rep.name })}
        rep={rep}
        onSelect={planSheet.open}
      />
      {planSheet.item && (
        <PlanDoctorSheet {...planSheet.props} doctor={planSheet.item} initialRepId={rep.id} />
      )}
    </>
  )
}
