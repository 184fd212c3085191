import { useTranslation } from 'react-i18next'
import { Badge, Card, Icon, IconTile, ListRow, Row, RowGroup, SectionHeader, Text } from '@/shared/ui'
import { formatDoctorNames } from '../model/notification'
import { listDeliveredGeofenceIds, REQUIRED_PERMISSIONS, type ReminderState } from '../model/reminderState'

const PERMISSION_ICONS = {
  location: 'map-pin',
  backgroundLocation: 'navigation',
  notifications: 'message-square',
} as const

const NOTES = [
  { name: 'privacy', icon: 'shield' },
  { name: 'forceClose', icon: 'x-circle' },
] as const

export function ReminderNotes() {
  const { t } = useTranslation('geofences')
  return (
    <Card>
      {NOTES.map(({ name, icon }) => (
        <Row key={name} gap='md' align='flex-start'>
          <Icon name={icon} color='textSecondary' />
          <Text color='textSecondary' flex={1}>
            {t(`settings.notes.${name}`)}
          </Text>
        </Row>
      ))}
    </Card>
  )
}

export function PermissionSection({ state }: { state: ReminderState }) {
  const { t } = useTranslation('geofences')
  return (
    <>
      <SectionHeader title={t('settings.permissionSection')} />
      <RowGroup>
        {REQUIRED_PERMISSIONS.map(name => {
          const isGranted = state.permissions[name] === 'granted'
          const tone = isGranted ? 'primary' : 'warning'
          return (
            <ListRow
              key={name}
              title={t(`settings.permissions.${name}`)}
              leading={<IconTile icon={PERMISSION_ICONS[name]} tone={tone} />}
              trailing={
                <Badge label={t(isGranted ? 'settings.allowed' : 'settings.notAllowed')} tone={tone} />
              }
            />
          )
        })}
      </RowGroup>
    </>
  )
}

export function TodaySection({ state }: { state: ReminderState }) {
  const { t } = useTranslation(['geofences', 'common'])
  const deliveredIds = listDeliveredGeofenceIds(state)
  return (
    <>
      <SectionHeader title={t('common:dates.today')} />
      <RowGroup>
        {state.reminders.length === 0 && (
          <ListRow
            title={t('settings.noRemindersTitle')}
            subtitle={t('settings.noRemindersMessage')}
            leading={<IconTile icon='target' tone='neutral' />}
          />
        )}
        {state.reminders.map(reminder => (
          <ListRow
            key={reminder.geofence.id}
            title={reminder.geofence.label}
            subtitle={formatDoctorNames(reminder)}
            leading={<IconTile icon='target' />}
            trailing={
              deliveredIds.includes(reminder.geofence.id) && (
                <Badge label={t('settings.delivered')} icon='check' tone='primary' />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  )
}
