import { z } from 'zod'
import { i18n } from '@/shared/i18n'
import { extractPhoneNumber } from '@/shared/lib'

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
export const requiredNameSchema = shortTextSchema.min(1, { error: () => i18n.t('form.nameRequired') })
export const emailSchema = shortTextSchema.pipe(z.email({ error: () => i18n.t('form.invalidEmail') }))
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH)

const MIN_PHONE_DIGIT_COUNT = 6

/** Accepts an empty text. */
export const phoneSchema = shortTextSchema.refine(
  text => text === '' || extractPhoneNumber(text).length >= MIN_PHONE_DIGIT_COUNT,
  { error: () => i18n.t('form.invalidPhone', { count: MIN_PHONE_DIGIT_COUNT }) },
)
