import { z } from 'zod'
import { formatNumber, i18n } from '@/shared/i18n'
import { getToday } from '@/shared/lib'
import { shortTextSchema } from '@/shared/validation'

/** The server enforces the same limit. */
export const MAX_MOVEMENT_QUANTITY = 99_999

export function createQuantitySchema(maximum: number) {
  const rangeError = {
    error: () => i18n.t('samples:issue.quantityRange', { maximum: formatNumber(maximum) }),
  }
  return z.int().min(1, rangeError).max(maximum, rangeError)
}

/** Makes " t2611" and "T2611" the same lot. */
export function normalizeLotNumber(text: string): string {
  return text.trim().toUpperCase()
}

export const issueSchema = z.object({
  repIds: z.array(z.string()).min(1, { error: () => i18n.t('samples:issue.repsRequired') }),
  product: z.string().min(1, { error: () => i18n.t('samples:issue.productRequired') }),
  lotNumber: shortTextSchema
    .min(1, { error: () => i18n.t('samples:issue.lotNumberRequired') })
    .overwrite(normalizeLotNumber),
  expiryDate: z
    .string()
    .min(1, { error: () => i18n.t('samples:issue.expiryRequired') })
    .refine(date => date >= getToday(), { error: () => i18n.t('samples:issue.expiryPassed') }),
  qty: createQuantitySchema(MAX_MOVEMENT_QUANTITY),
})

export type IssueValues = z.infer<typeof issueSchema>
