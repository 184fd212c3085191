import type { StoreApi } from 'zustand'
import type { ApiClient } from '@/shared/api'
import type { Database, User } from '@/shared/database'

/** The resources of the signed-in user. */
export interface Session {
  userId: string
  /** Follows the user's row, so a change of role or territory applies after the next pull. */
  userStore: StoreApi<User>
  database: Database
  api: ApiClient
  /** The `FileSystem` directory for this user's downloads. */
  contentDirectory: string
  /** Aborts when the session closes, before its database does. */
  signal: AbortSignal
}
