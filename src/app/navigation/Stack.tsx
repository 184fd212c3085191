import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useTheme } from 'styled-components/native'
import type { RootParamList } from '@/shared/navigation'
import { sizes } from '@/shared/theme'

export const Stack = createNativeStackNavigator<RootParamList>()

/** Screens draw their own `Header`. A phone stays in portrait unless a screen overrides `orientation`. */
export function StackNavigator({ children }: { children: ReactNode }) {
  const { colorScheme } = useTheme()
  const { width, height } = useSafeAreaFrame()
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        orientation: Math.min(width, height) >= sizes.minimumRotatableWidth ? 'all' : 'portrait_up',
        statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark',
      }}
    >
      {children}
    </Stack.Navigator>
  )
}
