import { z } from 'zod'
import {
  cleanBrandName,
  getBrandKey,
  groupLinesByProduct,
  type LineGroup,
  type RcpaEntryWithLines,
} from '@/entities/rcpa'
import type { CatalogEntry } from '@/shared/database'
import { formatNumber, i18n } from '@/shared/i18n'
import { getToday, groupBy, sumBy } from '@/shared/lib'

export const MAX_UNITS = 99_999
// The server enforces the same limit.
const MAX_LINE_COUNT = 200

const lineSchema = z.object({
  brand: z.string(),
  isOwn: z.boolean(),
  units: z
    .number()
    .max(MAX_UNITS, { error: () => i18n.t('rcpa:form.tooManyUnits', { maximum: formatNumber(MAX_UNITS) }) }),
})

const countLines = (groups: LineGroup[]) => sumBy(groups, group => group.lines.length)

export const entrySchema = z.object({
  chemistId: z.string().min(1, { error: () => i18n.t('rcpa:form.chemistRequired') }),
  doctorId: z.string().min(1, { error: () => i18n.t('rcpa:form.doctorRequired') }),
  date: z.string().refine(date => date <= getToday(), { error: () => i18n.t('rcpa:form.futureDate') }),
  groups: z
    .array(z.object({ product: z.string().nullable(), lines: z.array(lineSchema) }))
    .refine(groups => countLines(groups) > 0, { error: () => i18n.t('rcpa:form.linesRequired') })
    .refine(groups => countLines(groups) <= MAX_LINE_COUNT, {
      error: () => i18n.t('rcpa:form.tooManyLines', { count: MAX_LINE_COUNT }),
    }),
})

export type EntryValues = z.infer<typeof entrySchema>

export function toEntryValues({ chemistId, doctorId, date, lines }: RcpaEntryWithLines): EntryValues {
  return { chemistId, doctorId, date, groups: groupLinesByProduct(lines) }
}

/** Returns the product's own line, then one line for each distinct competitor brand. */
export function createLineGroup({
  name,
  competitorBrands,
}: Pick<CatalogEntry, 'name' | 'competitorBrands'>): LineGroup {
  const spellingsByKey = groupBy([name, ...competitorBrands], getBrandKey)
  const brands = [...spellingsByKey.values()].map(spellings => cleanBrandName(spellings[0]!))
  return { product: name, lines: brands.map((brand, index) => ({ brand, isOwn: index === 0, units: 0 })) }
}
