import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import { adverseEvents } from '@/shared/database'
import { filterBySearchText } from '@/shared/lib'
import { Banner, FormField, FormTextField, SectionHeader, TextField, type FieldInputProps } from '@/shared/ui'
import { MAX_NAME_LENGTH } from '@/shared/validation'
import type { AdverseEventValues } from '../model/adverseEventSchema'
import { OptionalChoice } from './OptionalChoice'

const MAX_SUGGESTION_COUNT = 8

interface FieldsProps {
  control: Control<AdverseEventValues>
}

/** Free text, because the product may be retired or missing from the catalog. Typing filters a long catalog. */
function ProductInput(input: FieldInputProps<string>) {
  const { t } = useTranslation('adverseEvents')
  const names = useCatalog('product').data?.map(product => product.name) ?? []
  const suggestions =
    names.length > MAX_SUGGESTION_COUNT ? filterBySearchText(names, input.value, name => name) : names
  return (
    <>
      <TextField {...input} label={t('fields.product')} autoCapitalize='words' returnKeyType='done' />
      {suggestions.length > 0 && (
        <OptionalChoice
          {...input}
          label={t('form.catalogProducts')}
          hidesLabel
          options={suggestions.slice(0, MAX_SUGGESTION_COUNT)}
          getOptionLabel={name => name}
          onChange={name => input.onChange(name ?? '')}
        />
      )}
    </>
  )
}

export function EventFields({ control }: FieldsProps) {
  const { t } = useTranslation('adverseEvents')
  return (
    <>
      <SectionHeader title={t('sections.event')} />
      <FormField control={control} name='product'>
        {input => <ProductInput {...input} />}
      </FormField>
      <FormTextField
        control={control}
        name='description'
        label={t('fields.description')}
        hint={t('form.descriptionHint')}
        multiline
      />
      <FormField control={control} name='isSerious' hint={t('form.seriousHint')}>
        {input => (
          <OptionalChoice
            {...input}
            label={t('form.seriousQuestion')}
            options={[true, false]}
            getOptionLabel={isSerious => t(`seriousness.${isSerious}`)}
          />
        )}
      </FormField>
    </>
  )
}

export function PatientFields({ control }: FieldsProps) {
  const { t } = useTranslation('adverseEvents')
  return (
    <>
      <SectionHeader title={t('sections.patient')} />
      <FormField control={control} name='patientAgeGroup'>
        {input => (
          <OptionalChoice
            {...input}
            label={t('fields.patientAgeGroup')}
            options={adverseEvents.patientAgeGroup.enumValues}
            getOptionLabel={ageGroup => t(`ageGroups.${ageGroup}`)}
          />
        )}
      </FormField>
      <FormField control={control} name='patientSex'>
        {input => (
          <OptionalChoice
            {...input}
            label={t('fields.patientSex')}
            options={adverseEvents.patientSex.enumValues}
            getOptionLabel={sex => t(`sexes.${sex}`)}
          />
        )}
      </FormField>
    </>
  )
}

export function ReporterFields({ control }: FieldsProps) {
  const { t } = useTranslation('adverseEvents')
  const isPatient = useWatch({ control, name: 'reporterType' }) === 'patient'
  const textProps = {
    control,
    maxLength: MAX_NAME_LENGTH,
    autoComplete: 'off',
    returnKeyType: 'done',
  } as const
  return (
    <>
      <SectionHeader title={t('sections.reporter')} />
      <FormField control={control} name='reporterType'>
        {input => (
          <OptionalChoice
            {...input}
            label={t('form.reporterQuestion')}
            options={adverseEvents.reporterType.enumValues}
            getOptionLabel={reporterType => t(`reporterTypes.${reporterType}`)}
          />
        )}
      </FormField>
      {isPatient ? (
        <Banner icon='lock' tone='neutral' title={t('form.anonymousPatient')} />
      ) : (
        <>
          <FormTextField
            {...textProps}
            name='reporterName'
            label={t('fields.reporterName')}
            autoCapitalize='words'
          />
          <FormTextField
            {...textProps}
            name='reporterContact'
            label={t('fields.reporterContact')}
            hint={t('form.contactHint')}
            autoCapitalize='none'
            keyboardType='email-address'
          />
        </>
      )}
    </>
  )
}
