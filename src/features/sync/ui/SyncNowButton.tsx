import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button, useRefreshAction } from '@/shared/ui'
import { useSyncRunner } from '../model/hooks'

export function SyncNowButton() {
  const { t } = useTranslation('sync')
  const { store, requestSync } = useSyncRunner()
  const isSyncing = useStore(store, state => state.isSyncing)
  const refreshData = useRefreshAction(requestSync)
  return (
    <Button label={t('syncNow')} icon='refresh-cw' flex={1} isLoading={isSyncing} onPress={refreshData} />
  )
}
