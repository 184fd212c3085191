import { ForgotPasswordScreen } from '@/screens/Password'
import { SignInScreen } from '@/screens/SignIn'
import { NavigationRoot } from './NavigationRoot'
import { Stack, StackNavigator } from './Stack'

export function SignedOutNavigator() {
  return (
    <NavigationRoot>
      <StackNavigator>
        <Stack.Screen name='SignIn' component={SignInScreen} />
        <Stack.Screen name='ForgotPassword' component={ForgotPasswordScreen} />
      </StackNavigator>
    </NavigationRoot>
  )
}
