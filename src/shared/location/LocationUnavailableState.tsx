import { useTranslation } from 'react-i18next'
import { useDeviceServices } from '@/shared/services'
import { Button, EmptyState, Text } from '@/shared/ui'
import type { LocationFailure } from './requestFreshPosition'

interface LocationUnavailableStateProps {
  reason: LocationFailure
  /** Says what the position is needed for. A timeout has its own message. */
  message: string
  onRetry: () => unknown
  isCompact?: boolean
}

export function LocationUnavailableState({
  reason,
  message,
  onRetry,
  isCompact,
}: LocationUnavailableStateProps) {
  const { t } = useTranslation(['location', 'common'])
  const { permissions } = useDeviceServices()
  const isTimeout = reason === 'timeout'
  return (
    <EmptyState
      icon='map-pin'
      tone='warning'
      title={t(`unavailable.${reason}`)}
      message={isTimeout ? t('unavailable.timeoutMessage') : message}
      isCompact={isCompact}
    >
      {!isTimeout && (
        <Button
          label={t('common:actions.openSettings')}
          icon='settings'
          onPress={() => permissions.openSettings(reason === 'denied' ? 'app' : 'location')}
        />
      )}
      {reason === 'denied' ? (
        <Text variant='caption' color='textSecondary' align='center'>
          {t('unavailable.deniedHint')}
        </Text>
      ) : (
        <Button
          label={t('common:actions.retry')}
          icon='refresh-cw'
          variant={isTimeout ? 'primary' : 'secondary'}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  )
}
