import { z } from 'zod'
import { formatNumber, i18n } from '@/shared/i18n'
import { requiredNameSchema, shortTextSchema } from '@/shared/validation'

const MAX_YEARLY_SAMPLE_LIMIT = 1_000_000

/** Ignores a blank `text` and a brand that is already listed. */
export function appendBrand(brands: string[], text: string): string[] {
  const brand = text.trim()
  const isListed = brands.some(other => other.toLowerCase() === brand.toLowerCase())
  return brand === '' || isListed ? brands : [...brands, brand]
}

const isValidLimit = (text: string) =>
  /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_YEARLY_SAMPLE_LIMIT

export const entrySchema = z
  .object({
    name: requiredNameSchema,
    competitorBrands: z.array(z.string()),
    // A brand that was typed but not added is saved too.
    brandText: shortTextSchema,
    yearlySampleLimit: z
      .string()
      .trim()
      .refine(text => text === '' || isValidLimit(text), {
        error: () => i18n.t('admin:catalog.invalidLimit', { limit: formatNumber(MAX_YEARLY_SAMPLE_LIMIT) }),
      })
      .transform(text => (text === '' ? null : Number(text))),
    requiresSignature: z.boolean(),
  })
  .transform(({ brandText, competitorBrands, ...values }) => ({
    ...values,
    competitorBrands: appendBrand(competitorBrands, brandText),
  }))
