import { useTranslation } from 'react-i18next'
import { showToast } from '../feedback/toastStore'
import { requestConfirmation } from '../sheets/ConfirmationHost'
import { IconButton } from './IconButton'

interface RecordActionsProps {
  /** The texts of the confirmation sheet, and `done` for the toast. */
  deletionTexts: Record<'title' | 'message' | 'confirm' | 'done', string>
  onEdit: () => void
  onDelete: () => Promise<void>
}

/** The Edit and Delete buttons in the header of a detail screen. */
export function RecordActions({ deletionTexts, onEdit, onDelete }: RecordActionsProps) {
  const { t } = useTranslation()
  const { title, message, confirm, done } = deletionTexts

  async function confirmDeletion() {
    if (
      await requestConfirmation({
        icon: 'trash-2',
        title,
        message,
        confirmLabel: confirm,
        isDestructive: true,
      })
    ) {
      await onDelete()
      showToast(done)
    }
  }

  return (
    <>
      <IconButton icon='edit-2' label={t('actions.edit')} onPress={onEdit} />
      <IconButton icon='trash-2' label={t('actions.delete')} isTrailing onPress={confirmDeletion} />
    </>
  )
}
