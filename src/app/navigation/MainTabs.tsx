import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useMemo, type ReactNode } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCurrentUser } from '@/entities/session'
import { ContentScreen } from '@/screens/Content'
import { DoctorsScreen } from '@/screens/Doctors'
import { HomeScreen } from '@/screens/Home'
import { LibraryScreen } from '@/screens/Library'
import { MapScreen } from '@/screens/Map'
import { MoreScreen } from '@/screens/More'
import { PeopleScreen } from '@/screens/People'
import { ReportsScreen } from '@/screens/Reports'
import type { TabParamList } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import { usePendingLinkNavigation } from './PendingLinkProvider'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParamList>()

/** Removes the bottom inset for a tab's content on a phone, where the tab bar covers it. */
function TabInsets({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets()
  const isTablet = useIsTablet()
  const contentInsets = useMemo(() => (isTablet ? insets : { ...insets, bottom: 0 }), [insets, isTablet])
  return <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
}

export function MainTabs() {
  usePendingLinkNavigation()
  const { role } = useCurrentUser()
  const isTablet = useIsTablet()
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} isRail={isTablet} />}
      screenLayout={({ children }) => <TabInsets>{children}</TabInsets>}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      {role === 'admin' ? (
        <>
          <Tab.Screen name='Content' component={ContentScreen} />
          <Tab.Screen name='Library' component={LibraryScreen} />
          <Tab.Screen name='People' component={PeopleScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name='Home' component={HomeScreen} />
          <Tab.Screen name='Doctors' component={DoctorsScreen} />
          <Tab.Screen name='Library' component={LibraryScreen} />
          <Tab.Screen name='Map' component={MapScreen} />
          <Tab.Screen name='Reports' component={ReportsScreen} />
        </>
      )}
      <Tab.Screen name='More' component={MoreScreen} />
    </Tab.Navigator>
  )
}
