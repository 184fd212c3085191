import { useTranslation } from 'react-i18next'
import { ReminderSettings } from '@/features/geofence-reminders'
import { Header, Screen } from '@/shared/ui'

export function LocationRemindersScreen() {
  const { t } = useTranslation('geofences')
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ReminderSettings />
    </Screen>
  )
}
