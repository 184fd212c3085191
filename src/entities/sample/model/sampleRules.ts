import type { SampleLine } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { isExpired, sumBy } from '@/shared/lib'
import { formatExpiryDate, type LotBalance } from './lots'

const t = i18n.getFixedT(null, 'samples')

export type SampleValues = Pick<SampleLine, 'product' | 'lotNumber' | 'qty'>

interface ProductRule {
  yearlyLimit: number | null
  requiresSignature: boolean
  /** The units that the doctor received in other calls of the calendar year. */
  receivedQty: number
}

/** The data that the samples of one call are checked against. */
export interface SampleRules {
  callDate: string
  /** Every lot that the representative was issued, earliest expiry first. */
  lots: LotBalance[]
  products: Map<string, ProductRule>
}

export interface SampleError {
  path: (string | number)[]
  message: string
}

/** A product needs a lot once the representative has been issued one. */
export function requiresLot(rules: SampleRules, product: string): boolean {
  return rules.lots.some(lot => lot.product === product)
}

export function requiresSignature(rules: SampleRules, lines: SampleValues[]): boolean {
  return lines.some(line => rules.products.get(line.product)?.requiresSignature)
}

export function findLineLot(rules: SampleRules, line: SampleValues): LotBalance | undefined {
  return rules.lots.find(lot => lot.product === line.product && lot.lotNumber === line.lotNumber)
}

/** Returns the lots of `product` that have units left and are not in `lines`, including expired ones. */
export function listUnusedLots(rules: SampleRules, product: string, lines: SampleValues[]): LotBalance[] {
  const usedLots = lines.map(line => findLineLot(rules, line))
  return rules.lots.filter(lot => lot.product === product && lot.balance > 0 && !usedLots.includes(lot))
}

/** Returns the valid lot that expires first among `listUnusedLots`. */
export function findNextLot(
  rules: SampleRules,
  product: string,
  lines: SampleValues[],
): LotBalance | undefined {
  return listUnusedLots(rules, product, lines).find(lot => !isExpired(lot.expiryDate, rules.callDate))
}

function findStockError(rules: SampleRules, line: SampleValues): string | undefined {
  const { product } = line
  if (!requiresLot(rules, product)) {
    return undefined
  }
  const lot = findLineLot(rules, line)
  if (!lot) {
    return findNextLot(rules, product, []) ? t('errors.lotRequired') : t('errors.noStock', { product })
  }
  if (isExpired(lot.expiryDate, rules.callDate)) {
    return t('errors.expired', { date: formatExpiryDate(lot.expiryDate) })
  }
  return line.qty > lot.balance ? t('errors.balance', { count: Math.max(0, lot.balance) }) : undefined
}

function findLimitError(rules: SampleRules, product: string, lines: SampleValues[]): string | undefined {
  const rule = rules.products.get(product)
  if (!rule || rule.yearlyLimit === null) {
    return undefined
  }
  const remainingQty = Math.max(0, rule.yearlyLimit - rule.receivedQty)
  const qty = sumBy(lines, line => (line.product === product ? line.qty : 0))
  return qty > remainingQty
    ? t('errors.yearlyLimit', { count: remainingQty, limit: rule.yearlyLimit })
    : undefined
}

export function validateSamples(
  rules: SampleRules,
  { sampleLines, signature }: { sampleLines: SampleValues[]; signature: string | null },
): SampleError[] {
  const errors: SampleError[] = sampleLines.flatMap((line, index) => {
    const message = findStockError(rules, line) ?? findLimitError(rules, line.product, sampleLines)
    return message ? { path: ['sampleLines', index, 'qty'], message } : []
  })
  if (!signature && requiresSignature(rules, sampleLines)) {
    errors.push({ path: ['signature'], message: t('errors.signatureRequired') })
  }
  return errors
}
