import { z } from 'zod'
import { i18n } from '@/shared/i18n'

// The server enforces the same limits.
export const MAX_NAME_LENGTH = 200
export const MAX_NOTE_LENGTH = 4000

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('form.tooLong', { count: maxLength }) })
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH)
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH)
