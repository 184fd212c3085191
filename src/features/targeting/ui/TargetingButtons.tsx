import { useTranslation } from 'react-i18next'
import { formatNumber, i18n } from '@/shared/i18n'
import { Button, Sheet, showToast, useItemSheet } from '@/shared/ui'
import { assertDoctorCount } from '../api/editDoctors'
import type { TargetedDoctor } from '../model/targetSchema'
import { ReassignForm } from './ReassignForm'
import { TargetForm } from './TargetForm'

interface TargetingButtonsProps {
  doctors: TargetedDoctor[]
  /** For a screen that has another primary action. */
  isCompact?: boolean
  onSaved?: () => void
}

type FormName = 'target' | 'reassign'

function formatSubject(doctors: TargetedDoctor[]): string {
  const count = doctors.length
  return count === 1
    ? doctors[0]!.name
    : i18n.t('team:targeting.doctorCount', { count, value: formatNumber(count) })
}

/** A manager's Reassign and Set target buttons, for a `Row` or `Footer`. */
export function TargetingButtons({ doctors, isCompact, onSaved }: TargetingButtonsProps) {
  const { t } = useTranslation('team')
  // The sheet keeps the doctors with which it opened, because saving clears the selection.
  const sheet = useItemSheet<{ formName: FormName; editedDoctors: TargetedDoctor[] }>()
  const { formName, editedDoctors = [] } = sheet.item ?? {}
  const subject = formatSubject(editedDoctors)
  const buttonProps = { flex: 1, isCompact, isDisabled: doctors.length === 0 }

  // `Button` displays the rejection of an async action as a toast.
  async function openForm(name: FormName) {
    assertDoctorCount(doctors.length)
    sheet.open({ formName: name, editedDoctors: doctors })
  }

  function finishEdit(message: string) {
    sheet.props.onClose()
    showToast(message)
    onSaved?.()
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={t('reassign.action')}
        icon='repeat'
        variant='secondary'
        onPress={() => openForm('reassign')}
      />
      <Button
        {...buttonProps}
        label={t('target.action')}
        icon='target'
        variant={isCompact ? 'secondary' : 'primary'}
        onPress={() => openForm('target')}
      />
      {formName && (
        <Sheet {...sheet.props} title={t(`${formName}.title`, { subject })}>
          {formName === 'target' ? (
            <TargetForm doctors={editedDoctors} onSaved={() => finishEdit(t('target.saved', { subject }))} />
          ) : (
            <ReassignForm
              doctorIds={editedDoctors.map(doctor => doctor.id)}
              onSaved={name => finishEdit(t('reassign.done', { subject, name }))}
            />
          )}
        </Sheet>
      )}
    </>
  )
}
