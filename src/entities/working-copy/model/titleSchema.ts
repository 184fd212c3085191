import { i18n } from '@/shared/i18n'
import { shortTextSchema } from '@/shared/validation'

export const titleSchema = shortTextSchema.min(1, {
  error: () => i18n.t('contentAdmin:details.titleRequired'),
})
