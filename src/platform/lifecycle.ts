import { AppState } from 'react-native'
import type { Lifecycle } from '@/shared/services'

/** iOS reports `inactive` while a permission prompt or Control Center covers the visible app. */
const isInForeground = () => AppState.currentState === 'active' || AppState.currentState === 'inactive'

export const lifecycle: Lifecycle = {
  isInForeground,
  addForegroundListener(listener) {
    let wasInForeground = isInForeground()
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = isInForeground()
        listener(wasInForeground)
      }
    })
    return () => subscription.remove()
  },
}
