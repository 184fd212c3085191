import { getTableName, is } from 'drizzle-orm'
import { SQLiteTable } from 'drizzle-orm/sqlite-core'
import * as schema from './schema'

export const allTables = Object.values<unknown>(schema).filter(value => is(value, SQLiteTable))

const TABLE_NAME_PATTERN = new RegExp(`\\b(${allTables.map(getTableName).join('|')})\\b`, 'g')
const WRITE_TARGET_PATTERN = /\b(?:into|update|delete from)\s+["`]?(\w+)/i

export function findReferencedTables(sql: string): string[] {
  return sql.match(TABLE_NAME_PATTERN) ?? []
}

export function findWrittenTable(sql: string): string | undefined {
  return WRITE_TARGET_PATTERN.exec(sql)?.[1]
}
