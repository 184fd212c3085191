import { z } from 'zod'
import { users } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { emailSchema, requiredNameSchema } from '@/shared/validation'

export const personSchema = z
  .object({
    name: requiredNameSchema,
    email: emailSchema,
    role: z.enum(users.role.enumValues),
    managerId: z.string().nullable(),
    territoryId: z.string().nullable(),
  })
  .refine(({ role, territoryId }) => role === 'admin' || territoryId !== null, {
    path: ['territoryId'],
    error: () => i18n.t('admin:personForm.territoryRequired'),
  })
