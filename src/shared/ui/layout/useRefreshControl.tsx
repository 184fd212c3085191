import { createContext, use, useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from 'styled-components/native'
import { AppError } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import { showErrorToast } from '../feedback/toastStore'

/** The action of pull-to-refresh. The app supplies a sync run. */
export const RefreshContext = createContext<(() => Promise<unknown>) | null>(null)

/**
 * Returns a function that refreshes, or tells the user that there is no connection.
 * `onRefresh` replaces the action from `RefreshContext`, for data that does not come from sync.
 */
export function useRefreshAction(onRefresh?: () => Promise<unknown>): () => Promise<void> {
  const defaultAction = use(RefreshContext)
  const { network } = useDeviceServices()
  return async () => {
    if ((await network.getConnectionType()) === 'none') {
      showErrorToast(new AppError('offline_refresh', 'The connection type is none'))
    } else {
      await (onRefresh ?? defaultAction)?.()
    }
  }
}

export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const runRefresh = useRefreshAction(onRefresh)
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshData() {
    setIsRefreshing(true)
    try {
      await runRefresh()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.card}
    />
  )
}
