import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import type { Chemist } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { noteSchema, phoneSchema, shortTextSchema } from '@/shared/validation'

const chemistSchema = z.object({
  name: shortTextSchema.min(1, { error: () => i18n.t('chemists:form.nameRequired') }),
  address: noteSchema,
  phone: phoneSchema.transform(phone => phone || null),
})

export type ChemistValues = z.output<typeof chemistSchema>
export type ChemistFormHandle = UseFormReturn<z.input<typeof chemistSchema>, unknown, ChemistValues>

export function useChemistForm(chemist?: Partial<Chemist>): ChemistFormHandle {
  return useForm({
    resolver: zodResolver(chemistSchema),
    defaultValues: {
      name: chemist?.name ?? '',
      address: chemist?.address ?? '',
      phone: chemist?.phone ?? '',
    },
  })
}
