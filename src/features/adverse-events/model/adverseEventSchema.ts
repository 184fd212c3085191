import { z } from 'zod'
import { adverseEvents } from '@/shared/database'
import { noteSchema } from '@/shared/validation'

/** No field is required, because an incomplete report must still reach the safety team. */
export const adverseEventSchema = z.object({
  product: noteSchema,
  description: noteSchema,
  isSerious: z.boolean().nullable(),
  reporterType: z.enum(adverseEvents.reporterType.enumValues).nullable(),
  reporterName: z.string().trim(),
  reporterContact: z.string().trim(),
  patientAgeGroup: z.enum(adverseEvents.patientAgeGroup.enumValues).nullable(),
  patientSex: z.enum(adverseEvents.patientSex.enumValues).nullable(),
})

export type AdverseEventValues = z.infer<typeof adverseEventSchema>

export const EMPTY_VALUES: AdverseEventValues = {
  product: '',
  description: '',
  isSerious: null,
  reporterType: null,
  reporterName: '',
  reporterContact: '',
  patientAgeGroup: null,
  patientSex: null,
}
