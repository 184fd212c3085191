import { filterByRange, splitIntoBuckets } from '@/entities/report'
import type { Executor } from '@/shared/database'
import { getToday, sumBy } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'
import { countCallsByProduct, listWorkingDays, sumSamplesByProduct } from './calls'
import { readCoverage } from './coverage'
import { countDuePlansByDate } from './plans'

/** Returns the part of `readMisData` by which team members are compared. */
export async function readMisSummary(executor: Executor, scope: ReportScope) {
  const workingDays = await listWorkingDays(executor, scope)
  const planDays = await countDuePlansByDate(executor, scope)
  // A call from a time zone further east can be dated after today.
  const lastDate = [getToday(), ...workingDays.map(day => day.date)].sort().at(-1)!
  const startedBuckets = splitIntoBuckets(scope.range).filter(bucket => bucket.startDate <= lastDate)
  return {
    callCount: sumBy(workingDays, day => day.callCount),
    unplannedCount: sumBy(workingDays, day => day.unplannedCount),
    workingDayCount: workingDays.length,
    callerCount: new Set(workingDays.map(day => day.repId)).size,
    planCount: sumBy(planDays, day => day.planCount),
    donePlanCount: sumBy(planDays, day => day.doneCount),
    buckets: startedBuckets.map(bucket => ({
      ...bucket,
      planCount: sumBy(filterByRange(planDays, bucket), day => day.planCount),
      callCount: sumBy(filterByRange(workingDays, bucket), day => day.callCount),
    })),
    coverage: await readCoverage(executor, scope),
    samples: await sumSamplesByProduct(executor, scope),
  }
}

export async function readMisData(executor: Executor, scope: ReportScope) {
  return { ...(await readMisSummary(executor, scope)), products: await countCallsByProduct(executor, scope) }
}

export type MisSummary = Awaited<ReturnType<typeof readMisSummary>>
export type MisData = Awaited<ReturnType<typeof readMisData>>
