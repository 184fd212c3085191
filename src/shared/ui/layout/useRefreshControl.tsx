import { createContext, use, useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from 'styled-components/native'

/** The action of pull-to-refresh. The app supplies a sync run. */
export const RefreshContext = createContext<(() => Promise<unknown>) | null>(null)

/** `onRefresh` replaces the action from `RefreshContext`, for data that does not come from sync. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const defaultAction = use(RefreshContext)
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshData() {
    setIsRefreshing(true)
    try {
      await (onRefresh ?? defaultAction)?.()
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
