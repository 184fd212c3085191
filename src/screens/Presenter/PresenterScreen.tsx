import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { CollateralPresenter } from '@/features/presenter'
import type { ScreenProps } from '@/shared/navigation'
import { themes } from '@/shared/theme'

/** Not a modal: on iOS a modal, and any screen that a link opens above it, would cover sheets and toasts. */
export const PRESENTER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  // iOS would treat a swipe to the previous slide as a back gesture.
  gestureEnabled: false,
  orientation: 'all',
  statusBarHidden: true,
  statusBarStyle: 'light',
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: themes.dark.colors.background },
}

export function PresenterScreen({ navigation, route }: ScreenProps<'Presenter'>) {
  return (
    <CollateralPresenter
      {...route.params}
      onOpenItem={collateralId => navigation.setParams({ collateralId })}
      onClose={() => navigation.goBack()}
    />
  )
}
