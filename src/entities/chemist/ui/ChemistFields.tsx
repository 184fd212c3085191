import { useMemo } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { joinDetails } from '@/shared/lib'
import { Banner, FormTextField } from '@/shared/ui'
import type { ChemistFormHandle } from '../model/chemistSchema'
import { createDuplicateSearch } from '../model/createDuplicateSearch'
import { useChemists } from '../model/hooks'

type ChemistFieldsProps = Pick<ChemistFormHandle, 'control'> & { editedChemistId?: string }

function DuplicateWarning({ control, editedChemistId }: ChemistFieldsProps) {
  const { t } = useTranslation('chemists')
  const [name, address] = useWatch({ control, name: ['name', 'address'] })
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control })
  const { data: chemists } = useChemists()
  const findDuplicate = useMemo(
    () => createDuplicateSearch(chemists?.filter(({ id }) => id !== editedChemistId) ?? []),
    [chemists, editedChemistId],
  )
  const duplicate = findDuplicate({ name, address })
  // After the insert, the values match their own row.
  if (!duplicate || isSubmitting || isSubmitSuccessful) {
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

export function ChemistFields({ control, editedChemistId }: ChemistFieldsProps) {
  const { t } = useTranslation('chemists')
  // Autofill would offer the user's own details.
  const fieldProps = { control, autoComplete: 'off', autoCapitalize: 'words', autoCorrect: false } as const
  return (
    <>
      <FormTextField {...fieldProps} name='name' label={t('form.name')} />
      <FormTextField {...fieldProps} name='address' label={t('form.address')} />
      <DuplicateWarning control={control} editedChemistId={editedChemistId} />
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
