import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useTheme } from 'styled-components/native'
import { formatNumber, getErrorMessage } from '@/shared/i18n'
import { LocationUnavailableState, usePermission, type LocationFailure } from '@/shared/location'
import { useDeviceServices } from '@/shared/services'
import { Button, EmptyState } from '@/shared/ui'
import { REQUIRED_ACCURACY_M, type TaggingState } from '../model/useLocationTagging'

interface TaggingProgressProps {
  state: TaggingState
  onRetry: () => void
  onClose: () => void
}

// Rounding up keeps a refused accuracy of 100.4 m from reading as 100 m.
const getAccuracyValues = (accuracyM: number) => ({
  accuracy: formatNumber(Math.ceil(accuracyM)),
  limit: REQUIRED_ACCURACY_M,
})

/** After the permission is granted in the settings, tagging waits for a tap, because the user may have moved. */
function UnavailableState({ reason, onRetry }: { reason: LocationFailure; onRetry: () => void }) {
  const { t } = useTranslation('location')
  const permission = usePermission('location')
  if (reason === 'denied' && permission.status === 'granted') {
    return (
      <EmptyState
        icon='map-pin'
        title={t('tagging.readyTitle')}
        message={t('tagging.readyMessage')}
        isCompact
      >
        <Button label={t('tagging.tagLocation')} icon='crosshair' onPress={onRetry} />
      </EmptyState>
    )
  }
  return (
    <LocationUnavailableState reason={reason} message={t('tagging.purpose')} onRetry={onRetry} isCompact />
  )
}

export function TaggingProgress({ state, onRetry, onClose }: TaggingProgressProps) {
  const { t } = useTranslation(['location', 'common'])
  const { colors } = useTheme()
  const { permissions } = useDeviceServices()
  const retryButton = <Button label={t('common:actions.retry')} icon='refresh-cw' onPress={onRetry} />
  switch (state.status) {
    case 'locating':
      return (
        <EmptyState
          icon='crosshair'
          title={t('locating')}
          message={
            state.accuracyM
              ? t('tagging.progress', getAccuracyValues(state.accuracyM))
              : t('tagging.locatingMessage')
          }
          isCompact
        >
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Button label={t('common:actions.cancel')} variant='secondary' onPress={onClose} />
        </EmptyState>
      )
    case 'coarse':
      return (
        <EmptyState
          icon='crosshair'
          tone='warning'
          title={t('tagging.coarseTitle')}
          message={t('tagging.coarseMessage', getAccuracyValues(state.accuracyM))}
          isCompact
        >
          {retryButton}
          <Button
            label={t('common:actions.openSettings')}
            icon='settings'
            variant='secondary'
            onPress={() => permissions.openSettings('app')}
          />
        </EmptyState>
      )
    case 'unavailable':
      return <UnavailableState reason={state.reason} onRetry={onRetry} />
    case 'failed':
      return (
        <EmptyState
          icon='alert-circle'
          tone='error'
          title={t('tagging.failedTitle')}
          message={getErrorMessage(state.error)}
          isCompact
        >
          {retryButton}
        </EmptyState>
      )
  }
}
