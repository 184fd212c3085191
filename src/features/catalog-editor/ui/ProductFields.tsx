import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { toggleItem } from '@/shared/lib'
import {
  Chip,
  ChipGroup,
  FormField,
  FormTextField,
  RowGroup,
  SectionHeader,
  SwitchRow,
  TextButton,
} from '@/shared/ui'
import { MAX_NAME_LENGTH } from '@/shared/validation'
import { appendBrand, type entrySchema } from '../model/entrySchema'

interface ProductFieldsProps {
  form: UseFormReturn<z.input<typeof entrySchema>, unknown, z.output<typeof entrySchema>>
}

export function ProductFields({ form: { control, getValues, setValue } }: ProductFieldsProps) {
  const { t } = useTranslation(['admin', 'common'])
  const brands = useWatch({ control, name: 'competitorBrands' })
  const setBrands = (value: string[]) => setValue('competitorBrands', value, { shouldDirty: true })

  function addBrand() {
    setBrands(appendBrand(brands, getValues('brandText')))
    setValue('brandText', '', { shouldDirty: true })
  }

  return (
    <>
      <SectionHeader title={t('catalog.brands')} />
      {brands.length > 0 && (
        <ChipGroup>
          {brands.map(brand => (
            <Chip
              key={brand}
              label={brand}
              accessibilityLabel={t('catalog.removeBrand', { brand })}
              trailingIcon='x'
              isSelected
              onPress={() => setBrands(toggleItem(brands, brand))}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={control}
        name='brandText'
        label={t('catalog.brand')}
        hint={t('catalog.brandHint')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize='words'
        autoCorrect={false}
        returnKeyType='done'
        submitBehavior='submit'
        onSubmitEditing={addBrand}
        trailing={<TextButton label={t('common:actions.add')} onPress={addBrand} />}
      />
      <SectionHeader title={t('catalog.samples')} />
      <FormTextField
        control={control}
        name='yearlySampleLimit'
        label={t('catalog.limit')}
        hint={t('catalog.limitHint')}
        inputMode='numeric'
        returnKeyType='done'
      />
      <RowGroup>
        <FormField control={control} name='requiresSignature'>
          {input => (
            <SwitchRow {...input} title={t('catalog.signature')} subtitle={t('catalog.signatureHint')} />
          )}
        </FormField>
      </RowGroup>
    </>
  )
}
