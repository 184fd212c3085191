import { FirstSyncScreen } from '@/screens/FirstSync'
import { NavigationRoot } from './NavigationRoot'
import { Stack, StackNavigator } from './Stack'

export function FirstSyncNavigator() {
  return (
    <NavigationRoot>
      <StackNavigator>
        <Stack.Screen name='FirstSync' component={FirstSyncScreen} />
      </StackNavigator>
    </NavigationRoot>
  )
}
