import { ApiError } from '@/shared/api'
import { AppError } from '@/shared/lib'
import { en } from './en'
import { i18n } from './i18n'

const hasErrorText = (code: string): code is keyof typeof en.errors => code in en.errors

/** Returns the user's text for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AppError && hasErrorText(error.code)) {
    return i18n.t(error.code, { ns: 'errors' })
  }
  const isServerError = error instanceof ApiError && (error.statusCode ?? 0) >= 500
  return i18n.t(isServerError ? 'errors:server_error' : 'errors:unknown')
}
