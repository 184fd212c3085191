import { createStore } from 'zustand'
import type { Session } from '@/entities/session'
import { ApiError } from '@/shared/api'
import { AppError } from '@/shared/lib'
import type { Network } from '@/shared/services'
import { requeueWritableRows } from '../api/resets'
import { updateSyncMeta } from '../api/syncMeta'
import { DatabaseChangedError } from '../api/syncRequests'
import { pullChanges } from './pullChanges'
import { pushChanges } from './pushChanges'

interface RunnerState {
  isSyncing: boolean
  /** True if the database refused the result of the last run, so that `lastError` is out of date. */
  hasStorageError: boolean
}

function getErrorCode(error: unknown): string {
  if (error instanceof ApiError && (error.statusCode ?? 0) >= 500) {
    return 'server_error'
  }
  return error instanceof AppError ? error.code : 'storage_error'
}

/** Runs one sync at a time for a session. It uses neither React nor React Native. */
export class SyncRunner {
  readonly store = createStore<RunnerState>(() => ({ isSyncing: false, hasStorageError: false }))
  private readonly session: Session
  private readonly network: Pick<Network, 'getConnectionType'>
  private lastRun: Promise<void> = Promise.resolve()
  private isRunQueued = false

  constructor(session: Session, network: Pick<Network, 'getConnectionType'>) {
    this.session = session
    this.network = network
  }

  /**
   * Resolves after a run that starts after this call. Calls during a run share one further run.
   * It never rejects: a failure is stored as `lastError`.
   */
  readonly requestSync = (): Promise<void> => {
    if (!this.isRunQueued) {
      this.isRunQueued = true
      this.lastRun = this.lastRun.then(async () => {
        this.isRunQueued = false
        const hasStorageError = await this.runSync().then(
          () => false,
          () => true,
        )
        this.store.setState(state => ({ isSyncing: state.isSyncing && this.isRunQueued, hasStorageError }))
      })
    }
    return this.lastRun
  }

  private async canSync(): Promise<boolean> {
    return (await this.network.getConnectionType()) !== 'none' && !this.session.signal.aborted
  }

  private async runSync(): Promise<void> {
    if (!(await this.canSync())) {
      return
    }
    this.store.setState({ isSyncing: true })
    const lastError = await this.exchangeChanges().then(() => null, getErrorCode)
    // A run that loses the connection is no failure, like one that has none at its start.
    if (lastError === null || (await this.canSync())) {
      await this.session.database.runTransaction(executor => updateSyncMeta(executor, { lastError }))
    }
  }

  private async exchangeChanges(): Promise<void> {
    const { database, userStore } = this.session
    try {
      await this.pushAndPull()
    } catch (error) {
      if (!(error instanceof DatabaseChangedError)) {
        throw error
      }
      await database.runTransaction(executor =>
        requeueWritableRows(executor, userStore.getState(), error.databaseId),
      )
      await this.pushAndPull()
    }
  }

  private async pushAndPull(): Promise<void> {
    await pushChanges(this.session)
    await pullChanges(this.session)
  }
}
