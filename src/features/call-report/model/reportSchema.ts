import { z } from 'zod'
import type { Call } from '@/shared/database'
import { formatDate, i18n } from '@/shared/i18n'
import { addDays, getToday } from '@/shared/lib'
import { noteSchema } from '@/shared/validation'

const FEEDBACK_SCORES = [1, 2, 3, 4, 5]
export const MAX_SAMPLE_QUANTITY = 999
export const DEFAULT_DURATION_MINUTES = 5
export const MAX_DURATION_MINUTES = 240

/** A next visit is never on the day of its call, whose plan is done, nor in the past, where it reads as missed. */
export function getEarliestNextVisit(): string {
  return addDays(getToday(), 1)
}

const quantityError = { error: () => i18n.t('calls:report.quantityRange') }
const durationError = { error: () => i18n.t('calls:report.minutesRange') }

export const reportSchema = z.object({
  /** Null if the duration is measured from the check-in to the check-out. */
  durationMinutes: z
    .int(durationError)
    .min(1, durationError)
    .max(MAX_DURATION_MINUTES, durationError)
    .nullable(),
  productsDiscussed: z.array(z.string()).min(1, { error: () => i18n.t('calls:report.productsRequired') }),
  feedbackScore: z
    .number()
    .nullable()
    .refine(score => FEEDBACK_SCORES.includes(score ?? 0), {
      error: () => i18n.t('calls:report.feedbackRequired'),
    }),
  note: noteSchema,
  sampleLines: z.array(
    z.object({
      product: z.string(),
      lotNumber: z.string().nullable(),
      qty: z.int(quantityError).min(1, quantityError).max(MAX_SAMPLE_QUANTITY, quantityError),
    }),
  ),
  signature: z.string().nullable(),
  nextVisit: z
    .string()
    .refine(date => date >= getEarliestNextVisit(), {
      error: () => i18n.t('calls:report.nextVisitTooEarly', { date: formatDate(getEarliestNextVisit()) }),
    })
    .nullable(),
})

export type ReportValues = z.infer<typeof reportSchema>

/** In a late call, `doctorId` and `doctorName` are empty until the doctor is chosen. */
export type ReportedCall = Pick<Call, 'repId' | 'doctorId' | 'doctorName' | 'callDate'>

export const EMPTY_REPORT: ReportValues = {
  durationMinutes: null,
  productsDiscussed: [],
  feedbackScore: null,
  note: '',
  sampleLines: [],
  signature: null,
  nextVisit: null,
}
