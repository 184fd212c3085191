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

export function useIsTablet(): boolean {
  return useSafeAreaFrame().width >= sizes.tabletBreakpoint
}
