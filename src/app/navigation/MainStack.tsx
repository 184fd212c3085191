import { CallScreen } from '@/screens/Call'
import { CallDetailScreen } from '@/screens/CallDetail'
import { CallListScreen } from '@/screens/CallList'
import { CallReportScreen } from '@/screens/CallReport'
import { DoctorFormScreen } from '@/screens/DoctorForm'
import { DoctorDetailScreen } from '@/screens/Doctors'
import { LateCallScreen } from '@/screens/LateCall'
import { SyncScreen } from '@/screens/Sync'
import { MainTabs } from './MainTabs'
import { Stack, StackNavigator } from './Stack'

export function MainStack() {
  return (
    <StackNavigator>
      <Stack.Screen name='Tabs' component={MainTabs} />
      <Stack.Screen name='Sync' component={SyncScreen} />
      <Stack.Screen name='Call' component={CallScreen} />
      <Stack.Screen name='CallDetail' component={CallDetailScreen} />
      <Stack.Screen name='CallList' component={CallListScreen} />
      <Stack.Screen name='CallReport' component={CallReportScreen} />
      <Stack.Screen name='LateCall' component={LateCallScreen} />
      <Stack.Screen name='DoctorDetail' component={DoctorDetailScreen} />
      <Stack.Screen name='DoctorForm' component={DoctorFormScreen} />
    </StackNavigator>
  )
}
