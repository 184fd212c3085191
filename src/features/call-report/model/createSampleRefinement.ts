import type { z } from 'zod'
import type { SampleCall } from '@/entities/sample'
import type { Executor } from '@/shared/database'
import { findSampleErrors } from '../api/findSampleErrors'
import type { ReportValues } from './reportSchema'

/** Returns a callback for `superRefine` that adds an issue for each violated sample rule. */
export function createSampleRefinement<Values extends ReportValues>(
  executor: Executor,
  getCall: (values: Values) => SampleCall,
) {
  return async (values: Values, context: z.RefinementCtx<Values>): Promise<void> => {
    for (const error of await findSampleErrors(executor, getCall(values), values)) {
      context.addIssue({ code: 'custom', ...error })
    }
  }
}
