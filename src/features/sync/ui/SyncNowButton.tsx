import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useConnectionType } from '@/shared/services'
import { Button } from '@/shared/ui'
import { useSyncRunner } from '../model/hooks'

export function SyncNowButton() {
  const { t } = useTranslation('sync')
  const { store, requestSync } = useSyncRunner()
  const isSyncing = useStore(store, state => state.isSyncing)
  const isOffline = useConnectionType() === 'none'
  return (
    <Button
      label={t(isOffline ? 'waitingForConnection' : 'syncNow')}
      icon={isOffline ? 'wifi-off' : 'refresh-cw'}
      flex={1}
      isDisabled={isOffline}
      isLoading={isSyncing}
      onPress={requestSync}
    />
  )
}
