import { createStore } from 'zustand'
import { createAppRuntime, type AppRuntime } from '@/app'
import { createPreviewServices } from '../services/createPreviewServices'
import { startFileServer } from '../services/fileStore'
import { deviceStore } from './deviceStore'

const LOCK_NAME = 'callora-preview'
const LOCK_NOTICE_DELAY_MS = 1000

type LaunchState =
  | { status: 'starting' | 'waitingForLock' | 'failed'; runtime?: undefined }
  | { status: 'running'; runtime: AppRuntime }

export const launchStore = createStore<LaunchState>(() => ({ status: 'starting' }))

/** The SQLite pool permits one tab. The lock is held until this page unloads. */
async function acquireTabLock(): Promise<void> {
  const { promise, resolve, reject } = Promise.withResolvers<void>()
  navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve())).catch(reject)
  const timer = setTimeout(() => launchStore.setState({ status: 'waitingForLock' }), LOCK_NOTICE_DELAY_MS)
  await promise.finally(() => clearTimeout(timer))
}

export async function launchApp(): Promise<void> {
  try {
    await acquireTabLock()
    // The previous holder of the lock may have changed the stored state.
    await deviceStore.persist.rehydrate()
    const services = createPreviewServices()
    await startFileServer()
    launchStore.setState({ status: 'running', runtime: createAppRuntime(services) })
  } catch (error) {
    launchStore.setState({ status: 'failed' })
    throw error
  }
}
