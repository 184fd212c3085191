import type { SqlValue } from '@/shared/services'

export type SqliteCommand =
  | { type: 'open' | 'close' | 'delete'; name: string }
  | { type: 'execute'; name: string; sql: string; params: SqlValue[] }

/** The worker sends one response per command, in the order of the commands. */
export type SqliteResponse = { rows: SqlValue[][] } | { errorMessage: string }
