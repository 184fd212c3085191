import { SignInScreen } from '@/screens/SignIn'
import { NavigationRoot } from './NavigationRoot'
import { Stack, StackNavigator } from './Stack'

export function SignedOutNavigator() {
  return (
    <NavigationRoot>
      <StackNavigator>
        <Stack.Screen name='SignIn' component={SignInScreen} />
      </StackNavigator>
    </NavigationRoot>
  )
}
