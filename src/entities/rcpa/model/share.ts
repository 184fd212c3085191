import type { RcpaLine } from '@/shared/database'
import { formatNumber, formatPercent, i18n } from '@/shared/i18n'
import { sumBy } from '@/shared/lib'

export interface UnitTotals {
  ownUnits: number
  totalUnits: number
}

export function sumUnits(lines: Pick<RcpaLine, 'isOwn' | 'units'>[]): UnitTotals {
  return {
    ownUnits: sumBy(lines, line => (line.isOwn ? line.units : 0)),
    totalUnits: sumBy(lines, line => line.units),
  }
}

/** Returns a fraction from 0 to 1, or null if `totalUnits` is 0. To combine shares, sum their units first. */
export function computeOwnShare({ ownUnits, totalUnits }: UnitTotals): number | null {
  return totalUnits === 0 ? null : ownUnits / totalUnits
}

/** "30%" or "No data". */
export function formatOwnShare(totals: UnitTotals): string {
  const share = computeOwnShare(totals)
  return share === null ? i18n.t('rcpa:share.noData') : formatPercent(share)
}

/** "30 of 100 units". */
export function formatUnitTotals({ ownUnits, totalUnits }: UnitTotals): string {
  return i18n.t('rcpa:share.units', {
    count: totalUnits,
    ownUnits: formatNumber(ownUnits),
    totalUnits: formatNumber(totalUnits),
  })
}
