import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { CallSubmittedSheet } from '@/features/call-report'
import { OpenCallBanner, useStartCall } from '@/features/call-session'
import { DayOverview } from '@/features/day-overview'
import { DueDoctorsBanner } from '@/features/planner'
import { RemindersOffBanner } from '@/features/geofence-reminders'
import { SyncIndicator, useSyncStatus } from '@/features/sync'
import { formatLongDate } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import type { TabScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'
import { AddRecordButton } from './AddRecordButton'

export function HomeScreen({ navigation, route }: TabScreenProps<'Home'>) {
  const { t } = useTranslation('home')
  const [firstName] = useCurrentUser().name.split(' ')
  const today = useToday()
  const startCall = useStartCall()
  // Until the first transaction sync completes, every doctor would count as due.
  const hasCallHistory = !!useSyncStatus()?.lastTxSync
  return (
    <Screen>
      <Header
        isTab
        caption={formatLongDate(today)}
        title={t('greeting', { firstName })}
        actions={<SyncIndicator />}
      />
      <DayOverview
        banner={
          <>
            <OpenCallBanner />
            <RemindersOffBanner />
          </>
        }
        alerts={hasCallHistory && <DueDoctorsBanner />}
        onStartCall={startCall}
      />
      <AddRecordButton />
      <CallSubmittedSheet
        callId={route.params?.submittedCallId}
        onClose={() => navigation.setParams({ submittedCallId: undefined })}
      />
    </Screen>
  )
}
