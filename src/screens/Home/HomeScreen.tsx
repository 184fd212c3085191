import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpenCall } from '@/entities/call'
import { useHasCallHistory } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { CallSubmittedSheet } from '@/features/call-report'
import { OpenCallCard, useStartCall } from '@/features/call-session'
import { DayOverview } from '@/features/day-overview'
import { DueDoctorsBanner, MissedPlansBanner, TodayMissedPlans } from '@/features/planner'
import { RemindersOffBanner } from '@/features/geofence-reminders'
import { SampleFlagsBanner } from '@/features/sample-flags'
import { SyncIndicator } from '@/features/sync'
import { TeamOverview, useIsManagerInField } from '@/features/team-overview'
import { formatLongDate } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import type { TabScreenProps } from '@/shared/navigation'
import { Header, Screen, SegmentedControl } from '@/shared/ui'
import { AddRecordButton } from './AddRecordButton'
import { UnavailableDoctorSheet } from './UnavailableDoctorSheet'

const MANAGER_SEGMENTS = ['team', 'own'] as const

export function HomeScreen({ navigation, route }: TabScreenProps<'Home'>) {
  const { t } = useTranslation(['home', 'team'])
  const user = useCurrentUser()
  const [firstName] = user.name.split(' ')
  const today = useToday()
  const startCall = useStartCall()
  const { data: hasCallHistory } = useHasCallHistory()
  const [segment, setSegment] = useState<(typeof MANAGER_SEGMENTS)[number]>('team')
  const hasSegments = useIsManagerInField()
  const showsTeam = hasSegments ? segment === 'team' : user.role === 'manager'
  const { data: openCall } = useOpenCall()
  const openCallCard = openCall && <OpenCallCard call={openCall} />
  const sharedAlerts = (
    <>
      <RemindersOffBanner />
      {user.role === 'manager' && <SampleFlagsBanner />}
    </>
  )
  const dayAlerts = (
    <>
      {hasCallHistory && <MissedPlansBanner />}
      {hasCallHistory && <DueDoctorsBanner />}
      {sharedAlerts}
    </>
  )
  return (
    <Screen>
      <Header
        isWide
        isTab
        caption={formatLongDate(today)}
        title={t('greeting', { firstName })}
        actions={<SyncIndicator />}
      >
        {hasSegments && (
          <SegmentedControl
            options={MANAGER_SEGMENTS.map(value => ({ value, label: t(`team:segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        )}
      </Header>
      {showsTeam ? (
        <TeamOverview banner={openCallCard} alerts={sharedAlerts} />
      ) : (
        <DayOverview
          openCallCard={openCallCard}
          alerts={dayAlerts}
          renderMissedPlans={plans => <TodayMissedPlans plans={plans} />}
          onStartCall={startCall}
        />
      )}
      <AddRecordButton />
      <CallSubmittedSheet
        callId={route.params?.submittedCallId}
        onClose={() => navigation.setParams({ submittedCallId: undefined })}
      />
      <UnavailableDoctorSheet
        doctorId={route.params?.replanDoctorId}
        onClose={() => navigation.setParams({ replanDoctorId: undefined })}
      />
    </Screen>
  )
}
