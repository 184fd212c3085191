import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Appearance } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import type { Display } from '@/shared/services'

export function createDisplay(): Display {
  // The library has one flag for all holders.
  const wakeLocks = new Set<symbol>()

  return {
    getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
    setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
    addColorSchemeListener(listener) {
      const subscription = Appearance.addChangeListener(listener)
      return () => subscription.remove()
    },
    acquireWakeLock() {
      const wakeLock = Symbol('wakeLock')
      wakeLocks.add(wakeLock)
      activateKeepAwake()
      return () => {
        wakeLocks.delete(wakeLock)
        if (wakeLocks.size === 0) {
          deactivateKeepAwake()
        }
      }
    },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  }
}
