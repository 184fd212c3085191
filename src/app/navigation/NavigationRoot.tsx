import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { useMemo, type ComponentProps } from 'react'
import { useTheme } from 'styled-components/native'
import type { RootParamList } from '@/shared/navigation'
import { ConfirmationHost, ToastHost } from '@/shared/ui'

type NavigationRootProps = ComponentProps<typeof NavigationContainer<RootParamList>>

/** The navigation container, with the hosts that draw sheets and toasts above every screen. */
export function NavigationRoot({ children, ...containerProps }: NavigationRootProps) {
  const { colors, colorScheme } = useTheme()
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...colors, notification: colors.error },
    }),
    [colors, colorScheme],
  )
  return (
    <NavigationContainer theme={theme} {...containerProps}>
      <BottomSheetModalProvider>
        {children}
        <ConfirmationHost />
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  )
}
