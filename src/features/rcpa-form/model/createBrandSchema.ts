import { z } from 'zod'
import { cleanBrandName, getBrandKey, type LineGroup } from '@/entities/rcpa'
import type { CatalogEntry } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { shortTextSchema } from '@/shared/validation'

function findBrand(brands: string[], text: string): string | undefined {
  return brands.find(brand => getBrandKey(brand) === getBrandKey(text))
}

/** Validates a brand that is typed into `group`. A competitor from the catalog takes the catalog's spelling. */
export function createBrandSchema(
  group: LineGroup,
  products: Pick<CatalogEntry, 'name' | 'competitorBrands'>[],
) {
  const listedBrands = group.lines.map(line => line.brand)
  const otherProductNames = products.map(product => product.name).filter(name => name !== group.product)
  const competitorBrands = products.flatMap(product => product.competitorBrands)
  return z.object({
    brand: shortTextSchema
      .min(1, { error: () => i18n.t('rcpa:brand.required') })
      .superRefine((text, context) => {
        const listedBrand = findBrand(listedBrands, text)
        const productName = findBrand(otherProductNames, text)
        if (listedBrand) {
          context.addIssue(i18n.t('rcpa:brand.duplicate', { brand: listedBrand }))
        } else if (productName) {
          context.addIssue(i18n.t('rcpa:brand.isProduct', { brand: productName }))
        }
      })
      .transform(text => cleanBrandName(findBrand(competitorBrands, text) ?? text)),
    isOwn: z.boolean(),
  })
}
