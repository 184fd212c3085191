import { getAdapter, type InternalAxiosRequestConfig } from 'axios'
import { SessionManager, type Session } from '@/entities/session'
import { listSyncItems } from '@/features/sync/api/syncItems'
import { getSyncMeta } from '@/features/sync/api/syncMeta'
import { SyncRunner } from '@/features/sync/model/SyncRunner'
import type { Executor } from '@/shared/database'
import { createFakeDevice } from '../createFakeDevice'
import type { TestServer, TestUser } from '../server'
import { passRequest, type Fault } from './faults'

const sendWithFetch = getAdapter('fetch')

/** The app's session, database and sync runner against the real server, without triggers or React. */
export class TestDevice {
  readonly fakeDevice = createFakeDevice({ connectionType: 'wifi' })
  /** The requests of the last run. */
  requests: InternalAxiosRequestConfig[] = []
  /** Added to `Date.now` while this device writes or syncs. */
  clockSkewMs = 0
  /** Overrides the number of records per pulled page. */
  pageSize?: number
  sessionManager!: SessionManager
  runner!: SyncRunner
  private fault = passRequest
  private responses: Promise<unknown>[] = []

  static async signIn(server: TestServer, user: TestUser) {
    const device = new TestDevice()
    device.fakeDevice.services.config.apiUrl = server.url
    await device.restartApp()
    await device.signIn(user)
    return device
  }

  get session() {
    const state = this.sessionManager?.store.getState()
    return (state?.status === 'signedIn' ? state.session : undefined)!
  }

  async signIn({ email, password }: TestUser) {
    await this.sessionManager.signIn({ email, password })
    this.attachRunner(this.session)
  }

  /** Discards all state in memory and restores the stored session. */
  async restartApp() {
    await this.session?.close()
    this.sessionManager = new SessionManager(this.fakeDevice.services)
    await this.sessionManager.restoreSession()
    if (this.session) {
      this.attachRunner(this.session)
    }
  }

  async runSync(fault: Fault = passRequest) {
    this.requests = []
    this.fault = fault
    await this.runWithClockSkew(this.runner.requestSync)
    this.fault = passRequest
    // The fault of a canceled prefetch may still be running.
    await Promise.allSettled(this.responses.splice(0))
  }

  runTransaction<Result>(operation: (executor: Executor) => PromiseLike<Result>) {
    return this.runWithClockSkew(() => this.session.database.runTransaction(operation))
  }

  listRows(table, condition?) {
    return this.session.database.reader.select().from(table).where(condition)
  }

  listItems() {
    return listSyncItems(this.session.database.reader)
  }

  getMeta() {
    return getSyncMeta(this.session.database.reader)
  }

  private attachRunner(session: Session) {
    this.runner = new SyncRunner(session, this.fakeDevice.services.network)
    session.api.http.defaults.adapter = config => {
      this.requests.push(config)
      const response = this.fault(config, () =>
        sendWithFetch({
          ...config,
          // `runSync` awaits every response, and an aborted fetch may never settle. axios still rejects it.
          signal: undefined,
          params: { ...config.params, limit: this.pageSize ?? config.params?.limit },
        }),
      )
      this.responses.push(response)
      return response
    }
  }

  private async runWithClockSkew<Result>(operation: () => Promise<Result>) {
    const previousClock = Date.now
    Date.now = () => new Date().getTime() + this.clockSkewMs
    try {
      return await operation()
    } finally {
      Date.now = previousClock
    }
  }
}
