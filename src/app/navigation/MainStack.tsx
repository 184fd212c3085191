import { CallScreen } from '@/screens/Call'
import { CallDetailScreen } from '@/screens/CallDetail'
import { CallListScreen } from '@/screens/CallList'
import { CallReportScreen } from '@/screens/CallReport'
import { LateCallScreen } from '@/screens/LateCall'
import { MainTabs } from './MainTabs'
import { Stack, StackNavigator } from './Stack'

export function MainStack() {
  return (
    <StackNavigator>
      <Stack.Screen name='Tabs' component={MainTabs} />
      <Stack.Screen name='Call' component={CallScreen} />
      <Stack.Screen name='CallDetail' component={CallDetailScreen} />
      <Stack.Screen name='CallList' component={CallListScreen} />
      <Stack.Screen name='CallReport' component={CallReportScreen} />
      <Stack.Screen name='LateCall' component={LateCallScreen} />
    </StackNavigator>
  )
}
