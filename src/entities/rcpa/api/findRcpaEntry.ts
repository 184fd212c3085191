import { and, eq, isNull, sql } from 'drizzle-orm'
import { rcpaEntries, rcpaLines, type Executor, type RcpaEntry, type RcpaLine } from '@/shared/database'

export type RcpaEntryWithLines = RcpaEntry & { lines: RcpaLine[] }

/** Returns the entry with its lines in insertion order. */
export async function findRcpaEntry(
  executor: Executor,
  entryId: string,
): Promise<RcpaEntryWithLines | undefined> {
  const rows = await executor
    .select({ entry: rcpaEntries, line: rcpaLines })
    .from(rcpaEntries)
    .leftJoin(rcpaLines, eq(rcpaLines.entryId, rcpaEntries.id))
    .where(and(eq(rcpaEntries.id, entryId), isNull(rcpaEntries.deletedAt)))
    .orderBy(sql`rcpa_lines.rowid`)
  return rows[0] && { ...rows[0].entry, lines: rows.flatMap(row => row.line ?? []) }
}
