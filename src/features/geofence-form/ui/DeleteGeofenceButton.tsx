import { useTranslation } from 'react-i18next'
import type { GeofenceSummary } from '@/entities/geofence'
import { deleteRecord, geofences, useDatabaseMutation } from '@/shared/database'
import { IconButton, requestConfirmation } from '@/shared/ui'
import type { GeofenceEditor } from '../model/useGeofenceEditor'

export function DeleteGeofenceButton({
  geofence,
  editor,
}: {
  geofence: GeofenceSummary
  editor: GeofenceEditor
}) {
  const { t } = useTranslation(['geofences', 'common'])
  const { mutate } = useDatabaseMutation(executor => deleteRecord(executor, geofences, geofence.id), {
    onSuccess: () => editor.closeEditor(t('delete.done')),
  })

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('delete.title', { label: geofence.label }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      mutate()
    }
  }

  return (
    <IconButton icon='trash-2' color='error' label={t('delete.label')} isTrailing onPress={confirmDeletion} />
  )
}
