import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import { toggleItem } from '@/shared/lib'
import {
  Chip,
  ChipGroup,
  FormField,
  OptionSheet,
  SectionHeader,
  Text,
  toOptions,
  useSheet,
} from '@/shared/ui'
import type { ReportValues } from '../model/reportSchema'

/** Further products are in a sheet, and become chips when selected. */
const MAX_DEFAULT_CHIP_COUNT = 6

export function ProductsField({ shownProducts }: { shownProducts: string[] }) {
  const { t } = useTranslation('calls')
  const { control } = useFormContext<ReportValues>()
  const sheet = useSheet()
  const catalog = useCatalog('product')
  const catalogNames = catalog.data?.map(entry => entry.name) ?? []
  const isEmpty = catalog.isSuccess && catalogNames.length + shownProducts.length === 0
  return (
    <>
      <SectionHeader title={t('report.products')}>
        {shownProducts.length > 0 && (
          <Text variant='captionMedium' color='textSecondary'>
            {t('report.fromShown')}
          </Text>
        )}
      </SectionHeader>
      <FormField
        control={control}
        name='productsDiscussed'
        hint={isEmpty ? t('report.noProducts') : undefined}
      >
        {({ value, onChange }) => {
          const names = [...new Set([...shownProducts, ...catalogNames, ...value])]
          const chipNames = names.filter(
            (name, index) => index < MAX_DEFAULT_CHIP_COUNT || value.includes(name),
          )
          return (
            <ChipGroup>
              {chipNames.map(name => (
                <Chip
                  key={name}
                  role='checkbox'
                  label={name}
                  isSelected={value.includes(name)}
                  onPress={() => onChange(toggleItem(value, name))}
                />
              ))}
              {chipNames.length < names.length && (
                <Chip
                  icon='plus'
                  label=''
                  accessibilityLabel={t('report.moreProducts')}
                  onPress={sheet.open}
                />
              )}
              <OptionSheet
                {...sheet.props}
                isMultiple
                title={t('report.products')}
                options={toOptions(names)}
                value={value}
                onChange={onChange}
              />
            </ChipGroup>
          )
        }}
      </FormField>
    </>
  )
}
