import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import { adverseEvents } from '@/shared/database'
import { Banner, FormField, FormTextField, SectionHeader, TextField } from '@/shared/ui'
import { MAX_NAME_LENGTH } from '@/shared/validation'
import type { AdverseEventValues } from '../model/adverseEventSchema'
import { OptionalChoice } from './OptionalChoice'

interface FieldsProps {
  control: Control<AdverseEventValues>
}

export function EventFields({ control }: FieldsProps) {
  const { t } = useTranslation('adverseEvents')
  const productNames = useCatalog('product').data?.map(product => product.name) ?? []
  return (
    <>
      <SectionHeader title={t('sections.event')} />
      <FormField control={control} name='product'>
        {input => (
          <>
            <TextField {...input} label={t('fields.product')} autoCapitalize='words' returnKeyType='done' />
            {productNames.length > 0 && (
              <OptionalChoice
                {...input}
                label={t('form.catalogProducts')}
                hidesLabel
                options={productNames}
                getOptionLabel={name => name}
                onChange={name => input.onChange(name ?? '')}
              />
            )}
          </>
        )}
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
