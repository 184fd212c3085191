import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { User } from '@/shared/database'
import type { Session } from './Session'
import type { SessionManager, SessionState } from './SessionManager'

export const SessionManagerContext = createContext<SessionManager | null>(null)
export const SessionContext = createContext<Session | null>(null)

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext)
  if (!sessionManager) {
    throw new Error('useSessionManager was called outside SessionManagerContext')
  }
  return sessionManager
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store)
}

export function useSession(): Session {
  const session = use(SessionContext)
  if (!session) {
    throw new Error('useSession was called outside SessionContext')
  }
  return session
}

export function useCurrentUser(): User {
  return useStore(useSession().userStore)
}
