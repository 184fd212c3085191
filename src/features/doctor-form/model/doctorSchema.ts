import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { DOCTOR_CLASSES, type Doctor } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { noteSchema, phoneSchema, shortTextSchema } from '@/shared/validation'

export const doctorSchema = z.object({
  registryId: shortTextSchema,
  name: shortTextSchema.min(1, { error: () => i18n.t('doctors:form.nameRequired') }),
  specialty: shortTextSchema.min(1, { error: () => i18n.t('doctors:form.specialtyRequired') }),
  class: z.string().pipe(z.enum(DOCTOR_CLASSES, { error: () => i18n.t('doctors:form.classRequired') })),
  clinic: shortTextSchema,
  address: noteSchema,
  phone: phoneSchema,
  interests: z.array(z.string()),
})

export type DoctorInput = z.input<typeof doctorSchema>
export type DoctorValues = z.output<typeof doctorSchema>
export type DoctorFormHandle = UseFormReturn<DoctorInput, unknown, DoctorValues>

export function toFormInput(doctor: Partial<Doctor>): DoctorInput {
  return {
    registryId: doctor.registryId ?? '',
    name: doctor.name ?? '',
    specialty: doctor.specialty ?? '',
    class: doctor.class ?? '',
    clinic: doctor.clinic ?? '',
    address: doctor.address?.trim() ?? '',
    phone: doctor.phone ?? '',
    interests: doctor.interests ?? [],
  }
}
