import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { useReminderBlocker, useReminderMonitor } from '../model/hooks'
import { listUndeliveredReminders } from '../model/reminderState'

/** Appears only while a device setting prevents one of today's reminders. */
export function RemindersOffBanner() {
  const { t } = useTranslation('geofences')
  const navigation = useAppNavigation()
  const blocker = useReminderBlocker()
  const hasReminders = useStore(
    useReminderMonitor().store,
    ({ state }) => !!state && listUndeliveredReminders(state).length > 0,
  )
  if (!blocker || !hasReminders) {
    return null
  }
  return (
    <Banner
      icon='bell-off'
      title={t('blocked.title')}
      message={t(`blocked.${blocker}`)}
      onPress={() => navigation.navigate('LocationReminders')}
    />
  )
}
