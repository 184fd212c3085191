import type { Database, Executor, ViewCheckpoint } from '@/shared/database'
import { createId } from '@/shared/lib'
import { clearLikes, finalizeViewEvents, saveViewCheckpoint } from '../api/viewEvents'

// React Native installs this global. Unlike Date.now, it ignores changes of the device's clock.
declare const performance: { now(): number }

export type ViewSubject = Pick<ViewCheckpoint, 'callId' | 'repId' | 'collateralId' | 'collateralVersion'>

/** Measures each slide view of one presentation and stores it as a checkpoint. It starts paused. */
export class ViewTracker {
  private readonly database: Database
  private readonly subject: ViewSubject
  private readonly onWriteResult: (isSaved: boolean) => void
  private readonly checkpointIds: string[] = []
  private view?: ViewCheckpoint
  private elapsedMs = 0
  /** The clock reading up to which `elapsedMs` is counted. Undefined while paused. */
  private measuredUntilMs?: number

  constructor(database: Database, subject: ViewSubject, onWriteResult: (isSaved: boolean) => void) {
    this.database = database
    this.subject = subject
    this.onWriteResult = onWriteResult
  }

  startView(slideIndex: number): void {
    this.saveCheckpoint()
    const startedAt = new Date().toISOString()
    this.view = { ...this.subject, id: createId(), slideIndex, startedAt, seconds: 0, liked: false }
    this.elapsedMs = 0
    this.checkpointIds.push(this.view.id)
    this.saveCheckpoint()
  }

  resumeTiming(): void {
    this.measuredUntilMs ??= performance.now()
  }

  pauseTiming(): void {
    this.saveCheckpoint()
    this.measuredUntilMs = undefined
  }

  setLiked(liked: boolean): void {
    const { view } = this
    if (!view) {
      return
    }
    view.liked = liked
    this.saveCheckpoint()
    if (!liked) {
      this.runWrite(executor => clearLikes(executor, view))
    }
  }

  saveCheckpoint(): void {
    if (this.measuredUntilMs !== undefined) {
      const nowMs = performance.now()
      this.elapsedMs += nowMs - this.measuredUntilMs
      this.measuredUntilMs = nowMs
    }
    if (this.view) {
      // Reports leave out views under one second, so those must not round up.
      const checkpoint = {
        ...this.view,
        seconds: this.elapsedMs < 1000 ? 0 : Math.round(this.elapsedMs / 1000),
      }
      this.runWrite(executor => saveViewCheckpoint(executor, checkpoint))
    }
  }

  finalizeViews(): void {
    this.pauseTiming()
    this.view = undefined
    const checkpointIds = this.checkpointIds.splice(0)
    this.runWrite(executor => finalizeViewEvents(executor, checkpointIds))
  }

  private runWrite(operation: (executor: Executor) => Promise<void>): void {
    this.database.runTransaction(operation).then(
      () => this.onWriteResult(true),
      () => this.onWriteResult(false),
    )
  }
}
