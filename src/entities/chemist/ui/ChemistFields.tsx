import { useMemo } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { groupBy, joinDetails, normalizeText } from '@/shared/lib'
import { Banner, FormTextField } from '@/shared/ui'
import type { ChemistFormHandle } from '../model/chemistSchema'
import { useChemists } from '../model/hooks'

type ChemistFieldsProps = Pick<ChemistFormHandle, 'control'>

function DuplicateNameWarning({ control }: ChemistFieldsProps) {
  const { t } = useTranslation('chemists')
  const name = useWatch({ control, name: 'name' })
  const { defaultValues, isSubmitting, isSubmitSuccessful } = useFormState({ control })
  const { data: chemists } = useChemists()
  const chemistsByName = useMemo(
    () => groupBy(chemists ?? [], chemist => normalizeText(chemist.name)),
    [chemists],
  )
  const duplicate = chemistsByName.get(normalizeText(name))?.[0]
  const matchesOwnRow =
    isSubmitting || isSubmitSuccessful || normalizeText(name) === normalizeText(defaultValues?.name ?? '')
  if (!duplicate || matchesOwnRow) {
    return null
  }
  return (
    <Banner
      icon='copy'
      title={t('form.duplicate')}
      message={joinDetails(duplicate.name, duplicate.address)}
    />
  )
}

export function ChemistFields({ control }: ChemistFieldsProps) {
  const { t } = useTranslation('chemists')
  // Autofill would offer the user's own details.
  const fieldProps = { control, autoComplete: 'off', autoCapitalize: 'words', autoCorrect: false } as const
  return (
    <>
      <FormTextField {...fieldProps} name='name' label={t('form.name')} />
      <DuplicateNameWarning control={control} />
      <FormTextField {...fieldProps} name='address' label={t('form.address')} />
      <FormTextField
        {...fieldProps}
        name='phone'
        label={t('form.phone')}
        inputMode='tel'
        returnKeyType='done'
      />
    </>
  )
}
