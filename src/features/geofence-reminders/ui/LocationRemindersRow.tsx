import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, MenuRow } from '@/shared/ui'
import { useReminderBlocker, useReminderMonitor } from '../model/hooks'

export function LocationRemindersRow() {
  const { t } = useTranslation('geofences')
  const navigation = useAppNavigation()
  const preferences = useStore(useReminderMonitor().store, ({ state }) => state?.preferences)
  const blocker = useReminderBlocker()
  return (
    <MenuRow
      icon='bell'
      tone='neutral'
      title={t('settings.title')}
      valueText={
        preferences && !blocker ? t(preferences.isEnabled ? 'settings.on' : 'settings.off') : undefined
      }
      trailing={blocker && <Badge label={t('settings.off')} icon='alert-triangle' tone='warning' />}
      onPress={() => navigation.navigate('LocationReminders')}
    />
  )
}
