import type { ReactNode } from 'react'
import { SessionContext, type Session } from '@/entities/session'
import { ApiContext } from '@/shared/api'
import { DatabaseContext } from '@/shared/database'
import { QueryProvider } from './QueryProvider'

export function SessionProviders({ session, children }: { session: Session; children: ReactNode }) {
  return (
    <SessionContext value={session}>
      <DatabaseContext value={session.database}>
        <ApiContext value={session.api}>
          <QueryProvider database={session.database}>{children}</QueryProvider>
        </ApiContext>
      </DatabaseContext>
    </SessionContext>
  )
}
