import type { RcpaLine } from '@/shared/database'
import { groupBy, sumBy } from '@/shared/lib'

type BrandUnits = Pick<RcpaLine, 'brand' | 'units'>

export function cleanBrandName(brand: string): string {
  return brand.trim().replace(/\s+/g, ' ')
}

/** Spellings that differ only in case, spacing or Unicode form have the same key and are one brand. */
export function getBrandKey(brand: string): string {
  return cleanBrandName(brand.normalize('NFKC')).toLowerCase()
}

const compareByUnits = (left: BrandUnits, right: BrandUnits) =>
  right.units - left.units || (left.brand < right.brand ? -1 : 1)

/** Returns one item per brand, most units first, with the spelling of the brand's largest line. */
export function sumUnitsByBrand(lines: BrandUnits[]): BrandUnits[] {
  const linesByKey = groupBy([...lines].sort(compareByUnits), line => getBrandKey(line.brand))
  return [...linesByKey.values()]
    .map(brandLines => ({
      brand: cleanBrandName(brandLines[0]!.brand),
      units: sumBy(brandLines, line => line.units),
    }))
    .sort(compareByUnits)
}
