import { MainStack } from './MainStack'
import { NavigationRoot } from './NavigationRoot'

export function SignedInNavigator() {
  return (
    <NavigationRoot>
      <MainStack />
    </NavigationRoot>
  )
}
