import type { ReactNode } from 'react'
import { SessionContext, type Session } from '@/entities/session'
import { SyncRunnerContext, type SyncRunner } from '@/features/sync'
import { ApiContext } from '@/shared/api'
import { DatabaseContext } from '@/shared/database'
import { RefreshContext } from '@/shared/ui'
import { QueryProvider } from './QueryProvider'

interface SessionProvidersProps {
  session: Session
  syncRunner: SyncRunner
  children: ReactNode
}

export function SessionProviders({ session, syncRunner, children }: SessionProvidersProps) {
  return (
    <SessionContext value={session}>
      <DatabaseContext value={session.database}>
        <ApiContext value={session.api}>
          <SyncRunnerContext value={syncRunner}>
            <RefreshContext value={syncRunner.requestSync}>
              <QueryProvider database={session.database}>{children}</QueryProvider>
            </RefreshContext>
          </SyncRunnerContext>
        </ApiContext>
      </DatabaseContext>
    </SessionContext>
  )
}
