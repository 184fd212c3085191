import { and } from 'drizzle-orm'
import type { Session } from '@/entities/session'
import {
  loadRecords,
  matchIds,
  matchPushable,
  pushedTypes,
  type LocalRecord,
  type PushedType,
} from '@/entities/sync-record'
import { ApiError } from '@/shared/api'
import type { Executor } from '@/shared/database'
import { AppError, groupBy } from '@/shared/lib'
import { storePushResults, restampRow, type PushOutcome } from '../api/storePushResults'
import { getSyncMeta, storeServerState } from '../api/syncMeta'
import { requestPush, type PushResponse } from '../api/syncRequests'

const MAX_BATCH_SIZE = 200

interface QueueEntry {
  type: PushedType
  id: string
}

type Batch = (LocalRecord & { type: PushedType })[]

/** Lists the unsent rows in one transaction, so that no row is listed without a new row that it refers to. */
async function loadQueue(executor: Executor): Promise<QueueEntry[]> {
  const queue: QueueEntry[] = []
  for (const type of pushedTypes) {
    const rows = await executor.select({ id: type.table.id }).from(type.table).where(matchPushable(type))
    rows.forEach(row => queue.push({ type, id: row.id as string }))
  }
  return queue
}

async function loadBatch(executor: Executor, entries: QueueEntry[]): Promise<Batch> {
  const batch: Batch = []
  for (const [type, typeEntries] of groupBy(entries, entry => entry.type)) {
    const ids = typeEntries.map(entry => entry.id)
    const rows = await loadRecords(executor, type, and(matchIds(type.table.id, ids), matchPushable(type)))
    batch.push(...rows.map(row => ({ ...row, type })))
  }
  return batch
}

function matchResults(batch: Batch, { results }: PushResponse): (PushOutcome & { type: PushedType })[] {
  const resultsByKey = new Map(results.map(result => [`${result.type}/${result.id}`, result]))
  return batch.map(item => {
    const key = `${item.type.name}/${item.record.id}`
    const result = resultsByKey.get(key)
    if (!result) {
      throw new AppError('invalid_response', `results has no entry for ${key}`)
    }
    return { ...item, result }
  })
}

/** Sends `batch` in halves after a 413. A record that is too large on its own is rejected. */
async function pushOversizedBatch(
  session: Session,
  batch: Batch,
  previousServerTime: string | null,
): Promise<void> {
  if (batch.length > 1) {
    const middleIndex = Math.ceil(batch.length / 2)
    await pushBatch(session, batch.slice(0, middleIndex), previousServerTime)
    await pushBatch(session, batch.slice(middleIndex), previousServerTime)
    return
  }
  const { type, ...item } = batch[0]!
  const result = { type: type.name, id: item.record.id, status: 'rejected', code: 'too_large' } as const
  await session.database.runTransaction(executor => storePushResults(executor, type, [{ ...item, result }]))
}

/** With a `previousServerTime`, edits rejected as `clock_ahead` are restamped and sent once more. */
async function pushBatch(session: Session, batch: Batch, previousServerTime: string | null): Promise<void> {
  if (batch.length === 0) {
    return
  }
  const body = Object.fromEntries(
    [...groupBy(batch, item => item.type.name)].map(([name, items]) => [
      name,
      items.map(item => item.record),
    ]),
  )
  let response: PushResponse
  try {
    response = await requestPush(session, body)
  } catch (error) {
    if (error instanceof ApiError && error.statusCode === 413) {
      return pushOversizedBatch(session, batch, previousServerTime)
    }
    throw error
  }

  const restampedBatch = await session.database.runTransaction(async executor => {
    const restampedEntries: QueueEntry[] = []
    const finalOutcomes = []
    for (const outcome of matchResults(batch, response)) {
      const { type, result } = outcome
      if (previousServerTime && result.code === 'clock_ahead') {
        await restampRow(executor, type, result.id, { serverTime: response.serverTime, previousServerTime })
        restampedEntries.push({ type, id: result.id })
      } else {
        finalOutcomes.push(outcome)
      }
    }
    for (const [type, outcomes] of groupBy(finalOutcomes, outcome => outcome.type)) {
      await storePushResults(executor, type, outcomes)
    }
    await storeServerState(executor, response)
    return loadBatch(executor, restampedEntries)
  })
  await pushBatch(session, restampedBatch, null)
}

/** Sends every pending and failed row, parents first. */
export async function pushChanges(session: Session): Promise<void> {
  const { database } = session
  const { serverTime: previousServerTime } = await getSyncMeta(database.reader)
  const queue = await database.runTransaction(loadQueue)
  for (let index = 0; index < queue.length; index += MAX_BATCH_SIZE) {
    const entries = queue.slice(index, index + MAX_BATCH_SIZE)
    const batch = await database.runTransaction(executor => loadBatch(executor, entries))
    await pushBatch(session, batch, previousServerTime)
  }
}
