import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import type { LineGroup } from '@/entities/rcpa'
import type { RcpaLine } from '@/shared/database'
import { Button, FormField, FormTextField, SegmentedControl } from '@/shared/ui'
import { createBrandSchema } from '../model/createBrandSchema'

export type Brand = Pick<RcpaLine, 'brand' | 'isOwn'>

export function BrandForm({ group, onSubmit }: { group: LineGroup; onSubmit: (brand: Brand) => void }) {
  const { t } = useTranslation('rcpa')
  const { data: products = [] } = useCatalog('product')
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createBrandSchema(group, products)),
    defaultValues: { brand: '', isOwn: false },
  })
  const submitForm = handleSubmit(onSubmit)
  return (
    <>
      <FormTextField
        control={control}
        name='brand'
        label={t('brand.name')}
        autoCapitalize='words'
        autoComplete='off'
        autoCorrect={false}
        returnKeyType='done'
        onSubmitEditing={() => submitForm()}
      />
      <FormField control={control} name='isOwn'>
        {input => (
          <SegmentedControl
            options={[
              { value: 'competitor', label: t('competitor') },
              { value: 'own', label: t('own') },
            ]}
            value={input.value ? 'own' : 'competitor'}
            onChange={flag => input.onChange(flag === 'own')}
          />
        )}
      </FormField>
      <Button label={t('brand.add')} onPress={submitForm} />
    </>
  )
}
