import { useFieldArray, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'
import { useCatalog } from '@/entities/catalog'
import { spacing } from '@/shared/theme'
import {
  FormField,
  IconButton,
  IconTile,
  ListRow,
  OptionSheet,
  Row,
  RowGroup,
  SectionHeader,
  Stepper,
  Text,
  TextButton,
  toOptions,
  useSheet,
} from '@/shared/ui'
import { MAX_SAMPLE_QUANTITY, type ReportValues } from '../model/reportSchema'

const LineContainer = styled.View`
  padding: ${spacing.md}px ${spacing.xs}px ${spacing.md}px ${spacing.lg}px;
`

// With a large font, the minimum width moves the stepper to its own line.
const ProductName = styled(Text)`
  flex: 1;
  min-width: 72px;
`

function SampleLineField({
  index,
  product,
  onRemove,
}: {
  index: number
  product: string
  onRemove: () => void
}) {
  const { t } = useTranslation('calls')
  const { control } = useFormContext<ReportValues>()
  return (
    <LineContainer>
      <FormField control={control} name={`sampleLines.${index}.qty`}>
        {input => (
          <Row gap='xs' wrap>
            <ProductName variant='rowTitle'>{product}</ProductName>
            <Stepper
              {...input}
              label={t('report.sampleQuantity', { product })}
              minimum={1}
              maximum={MAX_SAMPLE_QUANTITY}
            />
            <IconButton
              icon='x'
              size={18}
              color='textSecondary'
              label={t('report.removeSample', { product })}
              onPress={onRemove}
            />
          </Row>
        )}
      </FormField>
    </LineContainer>
  )
}

export function SamplesField() {
  const { t } = useTranslation(['calls', 'common'])
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray<ReportValues, 'sampleLines'>({ name: 'sampleLines' })
  const sheet = useSheet()
  const { data: products = [] } = useCatalog('product')
  const remainingNames = products
    .map(({ name }) => name)
    .filter(name => lines.every(line => line.product !== name))
  return (
    <>
      <SectionHeader title={t('report.samples')}>
        <TextButton
          icon='plus'
          label={t('common:actions.add')}
          accessibilityLabel={t('report.addSample')}
          onPress={sheet.open}
        />
      </SectionHeader>
      <RowGroup>
        {lines.map((line, index) => (
          <SampleLineField
            key={line.id}
            index={index}
            product={line.product}
            onRemove={() => remove(index)}
          />
        ))}
        {lines.length === 0 && (
          <ListRow
            title={t('report.noSamples')}
            titleColor='textSecondary'
            leading={<IconTile icon='package' tone='neutral' />}
            onPress={sheet.open}
          />
        )}
      </RowGroup>
      <OptionSheet
        {...sheet.props}
        title={t('report.addSample')}
        options={toOptions(remainingNames)}
        emptyMessage={t('report.noMoreSamples')}
        value={null}
        onChange={(product: string) => append({ product, qty: 1 }, { shouldFocus: false })}
      />
    </>
  )
}
