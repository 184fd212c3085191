import { createCallStatisticColumns } from '@/entities/doctor'
import { listDoctorTotals, type UnitTotals } from '@/entities/rcpa'
import { calls, isCountedCall, type Executor } from '@/shared/database'

export interface DoctorMetrics extends UnitTotals {
  monthCallCount: number
  averageFeedback: number | null
}

export const EMPTY_METRICS: DoctorMetrics = {
  monthCallCount: 0,
  averageFeedback: null,
  ownUnits: 0,
  totalUnits: 0,
}

/** Maps the ID of each doctor with a call or an RCPA entry to the figures of the doctor's detail. */
export async function readDoctorMetrics(
  executor: Executor,
  today: string,
): Promise<Map<string, DoctorMetrics>> {
  const callRows = await executor
    .select({ doctorId: calls.doctorId, ...createCallStatisticColumns(today) })
    .from(calls)
    .where(isCountedCall)
    .groupBy(calls.doctorId)
  const unitRows = await listDoctorTotals(executor, {})
  const metricsByDoctorId = new Map<string, DoctorMetrics>()
  for (const { doctorId, ...metrics } of [...callRows, ...unitRows]) {
    metricsByDoctorId.set(doctorId, { ...(metricsByDoctorId.get(doctorId) ?? EMPTY_METRICS), ...metrics })
  }
  return metricsByDoctorId
}
