import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation, type CompositeScreenProps } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { RootParamList, TabParamList } from './params'

export type * from './params'
export * from './useFocusedQuery'

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation()
}
