import { and, desc, inArray, sql, type SQL } from 'drizzle-orm'
import { createRcpaCondition, isLineOfEntry, unitTotalColumns } from '@/entities/rcpa'
import { rcpaEntries, rcpaLines, type Executor } from '@/shared/database'
import type { ReportScope, RootParamList } from '@/shared/navigation'

export function isEntryInScope({ range, repIds }: ReportScope, doctorId?: string): SQL | undefined {
  return and(inArray(rcpaEntries.repId, repIds), createRcpaCondition({ range, doctorId }))
}

/** With `product`, each entry's totals include only the lines of that product. */
export function listEntryShares(
  executor: Executor,
  { scope, doctorId, product }: RootParamList['ReportRcpaEntries'],
) {
  const { id, date, doctorName, chemistName } = rcpaEntries
  return executor
    .select({ id, date, doctorName, chemistName, ...unitTotalColumns })
    .from(rcpaEntries)
    .innerJoin(rcpaLines, isLineOfEntry)
    .where(
      and(
        isEntryInScope(scope, doctorId),
        product === undefined ? undefined : sql`${rcpaLines.product} is ${product}`,
      ),
    )
    .groupBy(date, id)
    .orderBy(desc(date), doctorName)
}
