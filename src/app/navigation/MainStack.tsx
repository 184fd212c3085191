import { MainTabs } from './MainTabs'
import { Stack, StackNavigator } from './Stack'

export function MainStack() {
  return (
    <StackNavigator>
      <Stack.Screen name='Tabs' component={MainTabs} />
    </StackNavigator>
  )
}
