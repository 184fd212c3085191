import { ApiError } from '@/shared/api'
import { getErrorMessage, i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import type { ImportRow, RowProblem } from './types'

function formatProblem({ code, field, column, value }: RowProblem): string {
  return i18n.t(`imports:problems.${code}`, {
    column: column ?? (field && i18n.t(`imports:fields.${field}`)),
    value,
  })
}

/** Returns the user's text for each reason that `row` is not new. */
export function listSkipReasons({ problems, duplicateOf }: ImportRow): string[] {
  if (!duplicateOf) {
    return problems.map(formatProblem)
  }
  const { rowNumber, name, clinic, address, active, isExact } = duplicateOf
  const original = joinDetails(name, clinic || address, !active && i18n.t('imports:duplicates.inactive'))
  const source = rowNumber === null ? 'stored' : 'inFile'
  return [i18n.t(`imports:duplicates.${source}.${isExact ? 'exact' : 'likely'}`, { rowNumber, original })]
}

export function formatImportError(error: Error): string {
  const rowNumber = error instanceof ApiError ? error.fieldErrors?.rowNumber?.[0] : undefined
  const message = getErrorMessage(error)
  return rowNumber ? i18n.t('imports:errorInRow', { rowNumber, message }) : message
}
