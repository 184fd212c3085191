import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { BrandLabel } from '@/entities/rcpa'
import { sizes } from '@/shared/theme'
import { ActionSheet, Column, FormField, Row, Stepper, Touchable, useSheet } from '@/shared/ui'
import { MAX_UNITS, type EntryValues } from '../model/entrySchema'

// With a large font, the minimum width moves the stepper to its own line.
const LabelArea = styled.View`
  flex: 1;
  min-width: 104px;
`

const LabelButton = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`

interface LineFieldProps {
  linePath: `groups.${number}.lines.${number}`
  brand: string
  /** The line of the group's product is always own and cannot be removed. */
  isProduct: boolean
  onRemove: () => void
}

export function LineField({ linePath, brand, isProduct, onRemove }: LineFieldProps) {
  const { t } = useTranslation('rcpa')
  const sheet = useSheet()
  const { control } = useFormContext<EntryValues>()
  const { value: isOwn, onChange: setIsOwn } = useController({ control, name: `${linePath}.isOwn` }).field
  const label = <BrandLabel brand={brand} isOwn={isOwn} hasMenu={!isProduct} />
  return (
    <Column paddingX='lg' paddingY='sm'>
      <FormField control={control} name={`${linePath}.units`}>
        {input => (
          <Row gap='sm' wrap>
            <LabelArea>
              {isProduct ? (
                label
              ) : (
                <LabelButton
                  aria-label={t('form.lineOptions', { brand, flag: t(isOwn ? 'own' : 'competitor') })}
                  onPress={sheet.open}
                >
                  {label}
                </LabelButton>
              )}
            </LabelArea>
            <Stepper {...input} label={t('form.units', { brand })} minimum={0} maximum={MAX_UNITS} />
          </Row>
        )}
      </FormField>
      <ActionSheet
        {...sheet.props}
        title={brand}
        actions={[
          {
            icon: 'repeat',
            label: t(isOwn ? 'form.markCompetitor' : 'form.markOwn'),
            onPress: () => setIsOwn(!isOwn),
          },
          {
            icon: 'trash-2',
            label: t('form.remove', { name: brand }),
            isDestructive: true,
            onPress: onRemove,
          },
        ]}
      />
    </Column>
  )
}
