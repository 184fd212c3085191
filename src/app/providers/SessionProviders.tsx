import type { ReactNode } from 'react'
import { SessionContext, type Session } from '@/entities/session'
import { ReminderMonitorContext, type ReminderMonitor } from '@/features/geofence-reminders'
import { SyncRunnerContext, type SyncRunner } from '@/features/sync'
import { ApiContext } from '@/shared/api'
import { DatabaseContext } from '@/shared/database'
import { RefreshContext } from '@/shared/ui'
import { QueryProvider } from './QueryProvider'

interface SessionProvidersProps {
  session: Session
  syncRunner: SyncRunner
  reminderMonitor: ReminderMonitor
  children: ReactNode
}

export function SessionProviders({ session, syncRunner, reminderMonitor, children }: SessionProvidersProps) {
  return (
    <SessionContext value={session}>
      <DatabaseContext value={session.database}>
        <ApiContext value={session.api}>
          <SyncRunnerContext value={syncRunner}>
            <RefreshContext value={syncRunner.requestSync}>
              <ReminderMonitorContext value={reminderMonitor}>
                <QueryProvider database={session.database}>{children}</QueryProvider>
              </ReminderMonitorContext>
            </RefreshContext>
          </SyncRunnerContext>
        </ApiContext>
      </DatabaseContext>
    </SessionContext>
  )
}
