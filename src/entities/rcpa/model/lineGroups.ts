import type { RcpaLine } from '@/shared/database'
import { groupBy } from '@/shared/lib'

export interface LineGroup {
  /** Null for the brands that are compared with no product. */
  product: string | null
  lines: Pick<RcpaLine, 'brand' | 'isOwn' | 'units'>[]
}

export function groupLinesByProduct(lines: RcpaLine[]): LineGroup[] {
  return [...groupBy(lines, line => line.product)].map(([product, productLines]) => ({
    product,
    lines: productLines.map(({ brand, isOwn, units }) => ({ brand, isOwn, units })),
  }))
}
