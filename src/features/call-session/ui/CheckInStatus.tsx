import { useTranslation } from 'react-i18next'
import { describeCheckIn } from '@/entities/call'
import type { Call } from '@/shared/database'
import { formatDate, formatTime } from '@/shared/i18n'
import { hasCoordinates, joinDetails, useToday } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import { Icon, Row, Text, TextButton } from '@/shared/ui'
import { useCheckInPosition } from '../model/useCheckInPosition'

export function CheckInStatus({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  const { permissions } = useDeviceServices()
  const today = useToday()
  const requestStatus = useCheckInPosition(call)
  // `call` has no coordinates until its query has read the saved position.
  const isLocating = !hasCoordinates(call) && (requestStatus === 'locating' || requestStatus === 'saved')
  const isLocationOff = !hasCoordinates(call) && (requestStatus === 'denied' || requestStatus === 'disabled')

  function describeLocation(): ReturnType<typeof describeCheckIn> {
    if (isLocating) {
      return { label: t('checkIn.locating'), icon: 'crosshair', tone: 'neutral' }
    }
    if (hasCoordinates(call) && call.distanceM === null) {
      return { label: t('checkIn.saved'), icon: 'map-pin', tone: 'neutral' }
    }
    return isLocationOff
      ? { label: t('checkIn.locationOff'), icon: 'slash', tone: 'neutral' }
      : describeCheckIn(call)
  }

  const { label, icon, tone } = describeLocation()
  const checkInTime = t(call.callDate === today ? 'checkIn.time' : 'checkIn.dateAndTime', {
    date: formatDate(call.callDate),
    time: formatTime(call.checkInAt),
  })
  return (
    <Row gap='sm' aria-live='polite'>
      <Icon name={icon} size={16} color={tone} />
      <Text flex={1} color={tone === 'warning' ? 'warning' : 'textSecondary'}>
        {joinDetails(checkInTime, label)}
      </Text>
      {isLocationOff && (
        <TextButton
          label={t('checkIn.turnOn')}
          onPress={() => permissions.openSettings(requestStatus === 'denied' ? 'app' : 'location')}
        />
      )}
    </Row>
  )
}
