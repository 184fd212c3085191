import { z } from 'zod'
import { titleSchema, type WorkingCopy } from '@/entities/working-copy'
import { COLLATERAL_TYPES } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { getToday, isExpired } from '@/shared/lib'
import { shortTextSchema } from '@/shared/validation'

export const MAX_PRIORITY = 100

const splitTags = (text: string) =>
  text
    .split(',')
    .map(tag => tag.trim())
    .filter(Boolean)

export const detailsSchema = z
  .object({
    title: titleSchema,
    type: z.enum(COLLATERAL_TYPES),
    products: z.array(z.string()),
    specialties: z.array(z.string()),
    tags: z.array(z.string()),
    newTags: shortTextSchema,
    priority: z.number().max(MAX_PRIORITY, {
      error: () => i18n.t('contentAdmin:details.priorityTooHigh', { maximum: MAX_PRIORITY }),
    }),
    approvalCode: shortTextSchema,
    expiryDate: z
      .string()
      .nullable()
      .refine(date => !isExpired(date, getToday()), {
        error: () => i18n.t('contentAdmin:details.expiryPassed'),
      }),
  })
  .transform(({ newTags, ...details }) => ({
    ...details,
    tags: [...new Set([...details.tags, ...splitTags(newTags)])],
    approvalCode: details.approvalCode || null,
  }))

export function toFormInput(item: WorkingCopy): z.input<typeof detailsSchema> {
  const { title, type, products, specialties, tags, priority, approvalCode, expiryDate } = item
  return {
    title,
    type,
    products,
    specialties,
    tags,
    newTags: '',
    priority,
    approvalCode: approvalCode ?? '',
    expiryDate,
  }
}
