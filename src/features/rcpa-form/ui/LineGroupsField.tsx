import { useFieldArray, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import {
  FieldError,
  MenuRow,
  OptionSheet,
  RowGroup,
  SectionHeader,
  TextButton,
  useSheet,
  type Option,
} from '@/shared/ui'
import { createLineGroup, type EntryValues } from '../model/entrySchema'
import { LineGroupField } from './LineGroupField'

const OTHER_BRANDS = 'otherBrands'

export function LineGroupsField() {
  const { t } = useTranslation('rcpa')
  const sheet = useSheet()
  const { fields: groups, append, remove } = useFieldArray<EntryValues, 'groups'>({ name: 'groups' })
  const error = useFormState<EntryValues>({ name: 'groups' }).errors.groups
  const { data: products = [] } = useCatalog('product')
  const hasGroup = (product: string | null) => groups.some(group => group.product === product)
  const productOptions: Option[] = products
    .filter(product => !hasGroup(product.name))
    .map(({ id, name, competitorBrands }) => ({
      value: id,
      label: name,
      description:
        competitorBrands.length > 0
          ? t('form.competitors', { brands: competitorBrands.join(', ') })
          : undefined,
    }))
  const otherOption = { value: OTHER_BRANDS, label: t('otherBrands'), description: t('form.otherBrandsHint') }

  function addGroup(productId: string) {
    const product = products.find(({ id }) => id === productId)
    append(product ? createLineGroup(product) : { product: null, lines: [] }, { shouldFocus: false })
  }

  return (
    <>
      <SectionHeader title={t('fields.units')}>
        <TextButton icon='plus' label={t('form.addProduct')} onPress={sheet.open} />
      </SectionHeader>
      <FieldError message={error?.root?.message ?? error?.message} />
      {groups.map((group, index) => (
        <LineGroupField
          key={group.id}
          groupIndex={index}
          product={group.product}
          onRemove={() => remove(index)}
        />
      ))}
      {groups.length === 0 && (
        <RowGroup>
          <MenuRow
            icon='package'
            title={t('form.firstProduct')}
            subtitle={t('form.firstProductHint')}
            onPress={sheet.open}
          />
        </RowGroup>
      )}
      <OptionSheet
        {...sheet.props}
        title={t('form.addProduct')}
        options={hasGroup(null) ? productOptions : [...productOptions, otherOption]}
        emptyMessage={t('form.noMoreProducts')}
        value={null}
        onChange={addGroup}
      />
    </>
  )
}
