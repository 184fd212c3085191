import { useSafeAreaFrame } from 'react-native-safe-area-context'
import type { DefaultTheme } from 'styled-components/native'
import type { ColorScheme } from '@/shared/services'
import { darkColors, lightColors } from './colors'
import { sizes } from './tokens'

declare module 'styled-components/native' {
  export interface DefaultTheme {
    colorScheme: ColorScheme
    colors: typeof lightColors
  }
}

export const themes: Record<ColorScheme, DefaultTheme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
}

/** False for a phone in landscape, so that rotating the presenter does not remount the screens below it. */
export function useIsTablet(): boolean {
  const { width, height } = useSafeAreaFrame()
  return width >= sizes.tabletBreakpoint && height >= sizes.minimumTabletHeight
}
