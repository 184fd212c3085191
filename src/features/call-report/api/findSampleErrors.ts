import { readSampleRules, validateSamples, type SampleCall, type SampleError } from '@/entities/sample'
import type { Executor } from '@/shared/database'
import type { ReportValues } from '../model/reportSchema'

/** Checks `report` against the stock and the product rules. A report without samples runs no query. */
export async function findSampleErrors(
  executor: Executor,
  call: SampleCall,
  report: ReportValues,
): Promise<SampleError[]> {
  return report.sampleLines.length === 0 ? [] : validateSamples(await readSampleRules(executor, call), report)
}
