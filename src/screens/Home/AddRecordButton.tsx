import { useTranslation } from 'react-i18next'
import { DoctorPickerSheet, type DoctorPicker, type DoctorSummary } from '@/entities/doctor'
import { useStartCall } from '@/features/call-session'
import { PlanDoctorSheet } from '@/features/planner'
import { useAppNavigation } from '@/shared/navigation'
import { ActionSheet, FloatingButton, useItemSheet, useSheet, type SheetAction } from '@/shared/ui'

export function AddRecordButton() {
  const { t } = useTranslation('home', { keyPrefix: 'addRecord' })
  const navigation = useAppNavigation()
  const startCall = useStartCall()
  const actionSheet = useSheet()
  const pickerSheet = useItemSheet<DoctorPicker>()
  const planSheet = useItemSheet<DoctorSummary>()

  const actions: SheetAction[] = [
    {
      icon: 'play',
      label: t('call.label'),
      description: t('call.description'),
      onPress: () =>
        pickerSheet.open({ title: t('call.pickerTitle'), onSelect: doctor => startCall(doctor.id) }),
    },
    {
      icon: 'clock',
      label: t('lateCall.label'),
      description: t('lateCall.description'),
      onPress: () => navigation.navigate('LateCall'),
    },
    {
      icon: 'calendar',
      label: t('plan.label'),
      description: t('plan.description'),
      onPress: () => pickerSheet.open({ title: t('plan.pickerTitle'), onSelect: planSheet.open }),
    },
    {
      icon: 'pie-chart',
      label: t('rcpaEntry.label'),
      description: t('rcpaEntry.description'),
      onPress: () => navigation.navigate('RcpaEntry'),
    },
    {
      icon: 'alert-triangle',
      label: t('adverseEvent.label'),
      description: t('adverseEvent.description'),
      onPress: () => navigation.navigate('AdverseEventForm'),
    },
    {
      icon: 'user-plus',
      label: t('doctor.label'),
      description: t('doctor.description'),
      onPress: () => navigation.navigate('DoctorForm'),
    },
    {
      icon: 'shopping-bag',
      label: t('chemist.label'),
      description: t('chemist.description'),
      onPress: () => navigation.navigate('ChemistForm'),
    },
  ]

  return (
    <>
      <FloatingButton label={t('title')} onPress={actionSheet.open} />
      <ActionSheet {...actionSheet.props} title={t('title')} actions={actions} />
      {pickerSheet.item && (
        <DoctorPickerSheet {...pickerSheet.props} {...pickerSheet.item} emptyMessage={t('noDoctors')} />
      )}
      {planSheet.item && <PlanDoctorSheet {...planSheet.props} doctor={planSheet.item} />}
    </>
  )
}
