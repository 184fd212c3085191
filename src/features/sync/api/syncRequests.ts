import { HttpStatusCode, type AxiosRequestConfig } from 'axios'
import { z } from 'zod'
import type { Session } from '@/entities/session'
import type { SyncRecord, SyncScope } from '@/shared/database'
import { AppError, sumBy } from '@/shared/lib'
import { getSyncMeta, type ServerState } from './syncMeta'

// Three full pages download at once, which takes this long at about 50 kbit/s.
const PULL_TIMEOUT_MS = 90_000
const PUSH_TIMEOUT_MS = 30_000
const TIMEOUT_PER_PUSHED_RECORD_MS = 500
// Parsing a page blocks the JavaScript thread, and a call brings about ten child rows.
const PAGE_SIZES: Record<SyncScope, number> = { master: 1000, tx: 500 }

// The fields are not parsed, which would copy every record. The table constraints check them.
const recordSchema = z.custom<SyncRecord>(value => typeof (value as SyncRecord | null)?.id === 'string')

const envelopeSchema = z.object({ serverTime: z.iso.datetime({ offset: true }), databaseId: z.string() })

const databaseChangedSchema = z.object({ code: z.literal('database_changed'), databaseId: z.string() })

const pushResultSchema = z.object({
  type: z.string(),
  id: z.string(),
  status: z.enum(['accepted', 'superseded', 'rejected']),
  record: recordSchema.nullish(),
  supersededFields: z.array(z.string()).nullish(),
  code: z.string().nullish(),
  fieldErrors: z.record(z.string(), z.unknown()).nullish(),
})

const pushResponseSchema = envelopeSchema.extend({ results: z.array(pushResultSchema) })

const pullResponseSchema = envelopeSchema.extend({
  records: z.record(z.string(), z.array(recordSchema)),
  cursor: z.string(),
  prefetchCursor: z.string().nullable(),
  hasMore: z.boolean(),
  isReset: z.boolean(),
  remainingCount: z.number(),
  userSyncTimes: z.array(z.object({ userId: z.string(), lastSyncAt: z.string() })),
})

export type PushResult = z.infer<typeof pushResultSchema>
export type PushResponse = z.infer<typeof pushResponseSchema> & ServerState
export type PullResponse = z.infer<typeof pullResponseSchema> & ServerState

/** The server's database was restored from a backup. */
export class DatabaseChangedError extends AppError {
  readonly databaseId: string

  constructor(databaseId: string) {
    super('database_changed', `The server's databaseId is now ${databaseId}`)
    this.databaseId = databaseId
  }
}

async function sendRequest<Body extends z.infer<typeof envelopeSchema>>(
  { api }: Session,
  databaseId: string | null,
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<Body>,
): Promise<Body & ServerState> {
  const response = await api.http.request({
    ...config,
    headers: { 'X-Database-Id': databaseId },
    validateStatus: status => status === HttpStatusCode.Ok || status === HttpStatusCode.Conflict,
  })
  const { data: conflict } = databaseChangedSchema.safeParse(response.data)
  if (conflict) {
    throw new DatabaseChangedError(conflict.databaseId)
  }
  const { data, error } = responseSchema.safeParse(response.data)
  if (error) {
    throw new AppError('invalid_response', `The response of ${config.url} does not match its schema`, {
      cause: error,
    })
  }
  // A prefetched page is stored later, so the offset is computed on arrival.
  return { ...data, clockOffsetMs: Date.parse(data.serverTime) - Date.now() }
}

export async function requestPush(
  session: Session,
  data: Record<string, SyncRecord[]>,
): Promise<PushResponse> {
  const { databaseId } = await getSyncMeta(session.database.reader)
  const recordCount = sumBy(Object.values(data), records => records.length)
  const timeout = PUSH_TIMEOUT_MS + recordCount * TIMEOUT_PER_PUSHED_RECORD_MS
  return sendRequest(
    session,
    databaseId,
    { method: 'post', url: '/sync/push', data, timeout },
    pushResponseSchema,
  )
}

export interface PullQuery {
  scope: SyncScope
  since: string | undefined
  /** Identifies the database that issued the cursor `since`. */
  databaseId: string | null
  signal: AbortSignal
}

export function requestPull(
  session: Session,
  { scope, since, databaseId, signal }: PullQuery,
): Promise<PullResponse> {
  const params = { scope, since, limit: PAGE_SIZES[scope] }
  const config = { url: '/sync/pull', params, timeout: PULL_TIMEOUT_MS, signal }
  return sendRequest(session, databaseId, config, pullResponseSchema)
}
