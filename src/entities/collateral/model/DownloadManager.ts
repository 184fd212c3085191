import { Mutex } from 'async-mutex'
import type { Database, LocalCopy } from '@/shared/database'
import { AppError } from '@/shared/lib'
import { downloadContent, type DownloadDependencies } from '../api/downloadContent'
import {
  deleteDownloadRequest,
  deleteLocalCopy,
  findReusableCopy,
  getContentSource,
  listAutomaticDownloadIds,
  saveDownloadRequests,
  saveLocalCopy,
} from '../api/localCopies'
import { findAvailableCollateral } from '../api/queries'
import { ContentStorage } from './ContentStorage'
import { setTransfer, useTransferStore } from './transferStore'

export interface DownloadManagerOptions extends DownloadDependencies {
  database: Database
  userId: string
  contentDirectory: string
  /** Pulls the collateral records. It runs when the server reports that the device's records are stale. */
  refreshCollateral(): Promise<unknown>
}

interface DownloadTask {
  collateralId: string
  /** An automatic task runs only on Wi-Fi. */
  isAutomatic: boolean
  controller: AbortController
  completion?: Promise<void>
}

const isStaleRecordError = (error: unknown) =>
  error instanceof AppError && (error.code === 'download_superseded' || error.code === 'not_found')

/** Schedules the downloads of one session. Progress and failures appear in `useTransferStore`. */
export class DownloadManager {
  readonly storage: ContentStorage
  private readonly options: DownloadManagerOptions
  private readonly tasks = new Map<string, DownloadTask>()
  private readonly queue = new Mutex()
  /** Items that the user canceled or removed. They are not downloaded automatically until the next launch. */
  private readonly excludedIds = new Set<string>()

  constructor(options: DownloadManagerOptions) {
    this.options = options
    this.storage = new ContentStorage(options.database, options.services.fileSystem, options.contentDirectory)
  }

  /** Downloads one item ahead of the queue, on any connection. */
  async downloadItem(collateralId: string): Promise<void> {
    const task = this.addTask(collateralId, false)
    await Promise.all([this.saveRequests([collateralId]), this.startTask(task)])
  }

  /** Downloads the items one at a time, on any connection. */
  async queueItems(collateralIds: string[]): Promise<void> {
    await Promise.all([this.saveRequests(collateralIds), this.queueTasks(collateralIds, false)])
  }

  /** On Wi-Fi, queues the items that download automatically. On any other connection, aborts them. */
  async runAutomaticDownloads(): Promise<void> {
    const { database, userId } = this.options
    if (await this.isOnWifi()) {
      const collateralIds = await listAutomaticDownloadIds(database.reader, userId)
      await this.queueTasks(
        collateralIds.filter(collateralId => !this.excludedIds.has(collateralId)),
        true,
      )
    } else {
      this.tasks.forEach(task => task.isAutomatic && this.abortTask(task.collateralId))
    }
  }

  async cancelDownload(collateralId: string): Promise<void> {
    this.excludedIds.add(collateralId)
    this.abortTask(collateralId)
    await this.options.database.runTransaction(executor => deleteDownloadRequest(executor, collateralId))
  }

  async removeLocalCopy(collateralId: string): Promise<void> {
    await this.cancelDownload(collateralId)
    await this.options.database.runTransaction(executor => deleteLocalCopy(executor, collateralId))
    await this.storage.deleteUnusedContent()
  }

  /** Aborts every transfer. The user's requests stay stored for the next session. */
  abortDownloads(): void {
    this.tasks.forEach(task => this.abortTask(task.collateralId))
    useTransferStore.setState({}, true)
  }

  private async isOnWifi(): Promise<boolean> {
    return (await this.options.services.network.getConnectionType()) === 'wifi'
  }

  private saveRequests(collateralIds: string[]): Promise<void> {
    collateralIds.forEach(collateralId => this.excludedIds.delete(collateralId))
    return this.options.database.runTransaction(executor => saveDownloadRequests(executor, collateralIds))
  }

  private addTask(collateralId: string, isAutomatic: boolean): DownloadTask {
    const existingTask = this.tasks.get(collateralId)
    if (existingTask) {
      existingTask.isAutomatic &&= isAutomatic
      return existingTask
    }
    const task = { collateralId, isAutomatic, controller: new AbortController() }
    this.tasks.set(collateralId, task)
    setTransfer(collateralId, { status: 'queued' })
    return task
  }

  private abortTask(collateralId: string): void {
    this.tasks.get(collateralId)?.controller.abort()
    this.tasks.delete(collateralId)
    setTransfer(collateralId, undefined)
  }

  private async queueTasks(collateralIds: string[], isAutomatic: boolean): Promise<void> {
    const tasks = collateralIds.map(collateralId => this.addTask(collateralId, isAutomatic))
    await Promise.all(tasks.map(task => this.queue.runExclusive(() => this.startTask(task))))
  }

  private startTask(task: DownloadTask): Promise<void> {
    task.completion ??= this.runTask(task)
    return task.completion
  }

  private async runTask(task: DownloadTask): Promise<void> {
    const { collateralId, controller } = task
    const isOnWifi = await this.isOnWifi()
    if (task.isAutomatic && !isOnWifi && !controller.signal.aborted) {
      this.abortTask(collateralId)
    }
    if (controller.signal.aborted) {
      return
    }
    setTransfer(collateralId, { status: 'downloading', receivedBytes: 0 })
    const failure = await this.installWithRefresh(collateralId, controller.signal).then(
      () => undefined,
      (error: unknown) => ({ status: 'failed', error }) as const,
    )
    if (!controller.signal.aborted) {
      this.tasks.delete(collateralId)
      setTransfer(collateralId, failure)
    }
  }

  private async installWithRefresh(collateralId: string, signal: AbortSignal): Promise<void> {
    try {
      await this.installPublishedVersion(collateralId, signal)
    } catch (error) {
      if (!isStaleRecordError(error)) {
        throw error
      }
      await this.options.refreshCollateral()
      await this.installPublishedVersion(collateralId, signal)
    }
  }

  private async installPublishedVersion(collateralId: string, signal: AbortSignal): Promise<void> {
    const { database } = this.options
    const item = await findAvailableCollateral(database.reader, collateralId)
    if (!item) {
      throw new AppError('not_found', `Collateral ${collateralId} is not available`)
    }
    const source = await getContentSource(database.reader, collateralId, item.version)
    const switchLocalCopy = async ({ path, sizeBytes }: Pick<LocalCopy, 'path' | 'sizeBytes'>) => {
      if (!signal.aborted) {
        await database.runTransaction(executor =>
          saveLocalCopy(executor, { collateralId, version: item.version, path, sizeBytes }),
        )
      }
    }
    const reportProgress = (receivedBytes: number) => {
      if (!signal.aborted) {
        setTransfer(collateralId, { status: 'downloading', receivedBytes })
      }
    }

    const reusableCopy = await findReusableCopy(database.reader, collateralId, source)
    if (reusableCopy) {
      await switchLocalCopy(reusableCopy)
      return
    }
    await this.storage.writeDirectory(async directory => {
      const sizeBytes = await downloadContent(this.options, source, directory, {
        signal,
        onProgress: reportProgress,
      })
      await switchLocalCopy({ path: directory, sizeBytes })
    })
  }
}
