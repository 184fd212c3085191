import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDeviceServices } from '@/shared/services'
import {
  Banner,
  Button,
  ErrorState,
  Footer,
  IconTile,
  RowGroup,
  ScrollContent,
  showErrorToast,
  Skeleton,
  SwitchRow,
} from '@/shared/ui'
import { useReminderBlocker, useReminderMonitor } from '../model/hooks'
import { PermissionSection, ReminderNotes, TodaySection } from './ReminderSections'

export function ReminderSettings() {
  const { t } = useTranslation(['geofences', 'common'])
  const { permissions } = useDeviceServices()
  const monitor = useReminderMonitor()
  const { state, error } = useStore(monitor.store)
  const blocker = useReminderBlocker()

  if (!state) {
    return error ? (
      <ErrorState error={error} onRetry={() => monitor.refreshState()} />
    ) : (
      <Skeleton shape='cards' />
    )
  }
  const { isEnabled } = state.preferences
  const canPrompt = blocker && blocker !== 'locationDisabled' && state.permissions[blocker] === 'requestable'

  async function switchReminders(shouldEnable: boolean) {
    await monitor.setEnabled(shouldEnable)
    if (shouldEnable) {
      await monitor.requestPermissions()
    }
  }

  return (
    <>
      <ScrollContent>
        {blocker && <Banner icon='bell-off' title={t('blocked.title')} message={t(`blocked.${blocker}`)} />}
        <RowGroup>
          <SwitchRow
            title={t('settings.switchTitle')}
            subtitle={t('settings.switchDescription')}
            leading={
              <IconTile icon={isEnabled ? 'bell' : 'bell-off'} tone={isEnabled ? 'primary' : 'neutral'} />
            }
            value={isEnabled}
            onChange={value => switchReminders(value).catch(showErrorToast)}
          />
        </RowGroup>
        <ReminderNotes />
        {isEnabled && <PermissionSection state={state} />}
        {isEnabled && <TodaySection state={state} />}
      </ScrollContent>
      {blocker && (
        <Footer>
          {canPrompt ? (
            <Button label={t('settings.setUp')} flex={1} onPress={() => monitor.requestPermissions()} />
          ) : (
            <Button
              label={t('common:actions.openSettings')}
              icon='settings'
              flex={1}
              onPress={() => permissions.openSettings(blocker === 'locationDisabled' ? 'location' : 'app')}
            />
          )}
        </Footer>
      )}
    </>
  )
}
