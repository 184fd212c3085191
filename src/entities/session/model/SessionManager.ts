import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import type { ApiSchemas, SessionEndReason } from '@/shared/api'
import type { DeviceServices } from '@/shared/services'
import { requestLogin, requestLogout } from '../api/authRequests'
import { deleteCredentials, loadCredentials, saveCredentials, type Credentials } from '../api/credentials'
import { deleteUserData, hasUnsentWork } from '../api/userData'
import { openSession, type ClosableSession } from './openSession'

export type SessionState =
  | { status: 'restoring' }
  /** `userId` is absent if the credentials could not be read. */
  | { status: 'restoreFailed'; error: unknown; userId?: string }
  | { status: 'signedOut'; endReason?: SessionEndReason }
  | { status: 'signedIn'; session: ClosableSession }

/** Owns the session. It does not use React, so a headless task can share it. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }))
  private readonly services: DeviceServices
  private readonly mutex = new Mutex()

  constructor(services: DeviceServices) {
    this.services = services
  }

  /** Opens the stored session without a request. Does nothing once that has succeeded. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { status } = this.store.getState()
      if (status === 'signedIn' || status === 'signedOut') {
        return
      }
      let credentials: Credentials | null = null
      try {
        credentials = await loadCredentials(this.services.secureStorage)
        const session =
          credentials && (await openSession(this.services, { credentials, onSessionEnd: this.endSession }))
        this.store.setState(session ? { status: 'signedIn', session } : { status: 'signedOut' }, true)
      } catch (error) {
        this.store.setState({ status: 'restoreFailed', error, userId: credentials?.userId }, true)
      }
    })
  }

  signIn(request: ApiSchemas['LoginRequest']): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().status === 'signedIn') {
        return
      }
      const { user, accessToken, refreshToken } = await requestLogin(this.services, request)
      const credentials = { userId: user.id, accessToken, refreshToken }
      let session: ClosableSession | undefined
      try {
        session = await openSession(this.services, {
          credentials,
          profile: user,
          onSessionEnd: this.endSession,
        })
        await saveCredentials(this.services.secureStorage, credentials)
        this.store.setState({ status: 'signedIn', session }, true)
      } catch (error) {
        await session?.close()
        this.store.setState({ status: 'restoreFailed', error, userId: user.id }, true)
      }
    })
  }

  /** Signs out after a failed restore. With `deletesUserData`, unsent work is deleted too. */
  abandonRestore({ deletesUserData }: { deletesUserData: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = this.store.getState()
      if (state.status !== 'restoreFailed') {
        return
      }
      await deleteCredentials(this.services.secureStorage)
      if (deletesUserData && state.userId) {
        await deleteUserData(this.services, state.userId)
      }
      this.store.setState({ status: 'signedOut' }, true)
    })
  }

  /** Deletes the user's data, unless it holds unsent work, which waits for their next sign-in. */
  signOut(): Promise<void> {
    return this.runWithSession(async session => {
      const credentials = await loadCredentials(this.services.secureStorage)
      await this.closeSession(session)
      if (credentials) {
        // Sign-out works offline. A token that is not revoked expires on the server.
        requestLogout(this.services, credentials.refreshToken).catch(() => undefined)
      }
      if (!(await hasUnsentWork(this.services, session.userId))) {
        await deleteUserData(this.services, session.userId)
      }
    })
  }

  /** Handles the server's refusal of the session. The user's data stays on the device. */
  private readonly endSession = (endReason: SessionEndReason): void => {
    void this.runWithSession(session => this.closeSession(session, endReason))
  }

  private async closeSession(session: ClosableSession, endReason?: SessionEndReason): Promise<void> {
    await deleteCredentials(this.services.secureStorage)
    this.store.setState({ status: 'signedOut', endReason }, true)
    await session.close()
  }

  private runWithSession(operation: (session: ClosableSession) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = this.store.getState()
      if (state.status === 'signedIn') {
        await operation(state.session)
      }
    })
  }
}
