import type { Display } from '@/shared/services'
import { deviceStore, processStore, subscribeToField } from '../device/deviceStore'

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)')

function changeWakeLockCount(difference: number): void {
  processStore.setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount + difference }))
}

export const display: Display = {
  getColorScheme() {
    const overrides = [processStore.getState().appColorScheme, deviceStore.getState().colorScheme]
    return overrides.find(scheme => scheme !== 'system') ?? (darkSchemeQuery.matches ? 'dark' : 'light')
  },
  setColorScheme: appColorScheme => processStore.setState({ appColorScheme }),
  addColorSchemeListener(listener) {
    darkSchemeQuery.addEventListener('change', listener)
    const subscriptions = [
      () => darkSchemeQuery.removeEventListener('change', listener),
      subscribeToField(deviceStore, 'colorScheme', listener),
      subscribeToField(processStore, 'appColorScheme', listener),
    ]
    return () => subscriptions.forEach(unsubscribe => unsubscribe())
  },
  acquireWakeLock() {
    changeWakeLockCount(1)
    return () => changeWakeLockCount(-1)
  },
  hideSplashScreen: async () => processStore.setState({ isSplashVisible: false }),
}
