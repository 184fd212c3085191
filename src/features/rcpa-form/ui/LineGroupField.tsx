import { useFieldArray, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { formatOwnShare, sumUnits } from '@/entities/rcpa'
import { spacing } from '@/shared/theme'
import {
  IconButton,
  requestConfirmation,
  Row,
  RowGroup,
  Sheet,
  Text,
  TextButton,
  useSheet,
} from '@/shared/ui'
import type { EntryValues } from '../model/entrySchema'
import { BrandForm, type Brand } from './BrandForm'
import { LineField } from './LineField'

const TitleRow = styled(Row)`
  padding: ${spacing.xxs}px ${spacing.xs}px ${spacing.xxs}px ${spacing.lg}px;
`

interface LineGroupFieldProps {
  groupIndex: number
  product: string | null
  onRemove: () => void
}

export function LineGroupField({ groupIndex, product, onRemove }: LineGroupFieldProps) {
  const { t } = useTranslation(['rcpa', 'common'])
  const brandSheet = useSheet()
  const linesPath = `groups.${groupIndex}.lines` as const
  const { fields, append, remove } = useFieldArray<EntryValues, typeof linesPath>({ name: linesPath })
  const totals = sumUnits(useWatch<EntryValues, typeof linesPath>({ name: linesPath }) ?? [])
  const name = product ?? t('otherBrands')

  const confirmRemoval = () =>
    requestConfirmation({
      icon: 'trash-2',
      title: t('form.removeTitle', { name }),
      message: t('form.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    })

  async function removeGroup() {
    if (totals.totalUnits === 0 || (await confirmRemoval())) {
      onRemove()
    }
  }

  function addLine(brand: Brand) {
    brandSheet.close()
    append({ ...brand, units: 0 }, { shouldFocus: false })
  }

  return (
    <>
      <RowGroup>
        <TitleRow gap='xs'>
          <Text role='heading' variant='overline' color='textSecondary' flex={1}>
            {product ? t('groupTitle', { product }) : name}
          </Text>
          {totals.totalUnits > 0 && (
            <Text
              variant='label'
              color='primary'
              aria-label={t('share.badge', { share: formatOwnShare(totals) })}
            >
              {formatOwnShare(totals)}
            </Text>
          )}
          <IconButton
            icon='trash-2'
            size={18}
            color='textSecondary'
            label={t('form.remove', { name })}
            onPress={removeGroup}
          />
        </TitleRow>
        {fields.map((line, index) => (
          <LineField
            key={line.id}
            linePath={`${linesPath}.${index}`}
            brand={line.brand}
            isProduct={line.brand === product}
            onRemove={() => remove(index)}
          />
        ))}
        <Row paddingX='lg' paddingY='md'>
          <TextButton
            icon='plus'
            label={t('brand.add')}
            accessibilityLabel={t('brand.addTo', { name })}
            onPress={brandSheet.open}
          />
        </Row>
      </RowGroup>
      <Sheet {...brandSheet.props} title={t('brand.add')}>
        <BrandForm group={{ product, lines: fields }} onSubmit={addLine} />
      </Sheet>
    </>
  )
}
