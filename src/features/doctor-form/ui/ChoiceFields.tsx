import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import { DOCTOR_CLASSES } from '@/shared/database'
import { FormField, RadioChips, SelectField, TextField, toOptions } from '@/shared/ui'
import type { DoctorFormHandle } from '../model/doctorSchema'

type ChoiceFieldProps = Pick<DoctorFormHandle, 'control'>

/** Becomes a text field while the catalog has no specialties. */
export function SpecialtyField({ control }: ChoiceFieldProps) {
  const { t } = useTranslation('doctors')
  const names = useCatalog('specialty').data?.map(entry => entry.name)
  const label = t('fields.specialty')
  return (
    <FormField control={control} name='specialty'>
      {input =>
        names?.length === 0 ? (
          <TextField {...input} label={label} autoComplete='off' />
        ) : (
          <SelectField
            {...input}
            label={label}
            options={toOptions([...new Set([...(names ?? []), input.value])].filter(Boolean))}
          />
        )
      }
    </FormField>
  )
}

export function ClassField({ control }: ChoiceFieldProps) {
  const { t } = useTranslation('doctors')
  return (
    <FormField control={control} name='class' hint={t('form.classHint')}>
      {({ value, onChange }) => (
        <RadioChips
          label={t('fields.class')}
          options={DOCTOR_CLASSES.map(doctorClass => ({
            value: doctorClass,
            label: t('classLabel', { doctorClass }),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </FormField>
  )
}

/** `savedInterests` remain options even if they are retired. */
export function InterestsField({ control, savedInterests }: ChoiceFieldProps & { savedInterests: string[] }) {
  const { t } = useTranslation('doctors')
  const products = useCatalog('product').data ?? []
  const topics = useCatalog('topic').data ?? []
  const kindLabels = new Map<string, string>([
    ...products.map(({ name }) => [name, t('form.product')] as const),
    ...topics.map(({ name }) => [name, t('form.topic')] as const),
  ])
  const options = [...new Set([...kindLabels.keys(), ...savedInterests])].map(name => ({
    value: name,
    label: name,
    description: kindLabels.get(name),
  }))
  return (
    <FormField control={control} name='interests' hint={t('form.interestsHint')}>
      {input => (
        <SelectField
          {...input}
          isMultiple
          label={t('fields.interests')}
          options={options}
          emptyMessage={t('form.emptyCatalog')}
        />
      )}
    </FormField>
  )
}
