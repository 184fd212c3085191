import moment from 'moment'
import { i18n } from '@/shared/i18n'
import { countDaysBetween, isExpired } from '@/shared/lib'

const EXPIRY_WARNING_DAY_COUNT = 30

export interface LotKey {
  product: string
  lotNumber: string
}

/** The stock of one lot that `repId` holds. */
export interface LotBalance extends LotKey {
  repId: string
  expiryDate: string
  issuedQty: number
  returnedQty: number
  givenQty: number
  /** Negative if offline devices together recorded more than was issued. */
  balance: number
}

export type LotState = { balance: number; expiryDate: string | null }

export function getLotStatus(lot: LotState, date: string) {
  if (lot.balance <= 0) {
    return lot.balance < 0 ? 'negative' : 'empty'
  }
  if (isExpired(lot.expiryDate, date)) {
    return 'expired'
  }
  const isExpiring = lot.expiryDate && countDaysBetween(date, lot.expiryDate) <= EXPIRY_WARNING_DAY_COUNT
  return isExpiring ? 'expiring' : 'available'
}

export function formatLot(lotNumber: string): string {
  return i18n.t('samples:lotName', { lotNumber })
}

/** Unlike `formatDate`, this always includes the year: an expiry date can be in the past or the future. */
export function formatExpiryDate(expiryDate: string): string {
  return moment(expiryDate).format('D MMM YYYY')
}

export function formatExpiry(expiryDate: string): string {
  return i18n.t('samples:expiry', { date: formatExpiryDate(expiryDate) })
}
