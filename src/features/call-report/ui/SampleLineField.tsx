import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'
import {
  findLineLot,
  formatLot,
  listUnusedLots,
  type LotBalance,
  type SampleRules,
  type SampleValues,
} from '@/entities/sample'
import { formatNumber, i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { spacing } from '@/shared/theme'
import { FormField, Icon, IconButton, Row, Stepper, Text, Touchable } from '@/shared/ui'
import { MAX_SAMPLE_QUANTITY, type ReportValues } from '../model/reportSchema'

const Container = styled.View`
  padding: ${spacing.md}px ${spacing.xs}px ${spacing.md}px ${spacing.lg}px;
`

// With a large font or a narrow screen, the minimum width moves the stepper to its own line.
const Description = styled.View<{ $hasLot: boolean }>`
  flex: 1;
  min-width: ${({ $hasLot }) => ($hasLot ? 140 : 72)}px;
`

export function formatLotBalance({ lotNumber, balance }: LotBalance): string {
  return joinDetails(
    formatLot(lotNumber),
    i18n.t('samples:remaining', { qty: formatNumber(Math.max(0, balance)) }),
  )
}

interface SampleLineFieldProps {
  index: number
  line: SampleValues
  rules: SampleRules
  onChooseLot: () => void
  onRemove: () => void
}

export function SampleLineField({ index, line, rules, onChooseLot, onRemove }: SampleLineFieldProps) {
  const { t } = useTranslation(['calls', 'samples'])
  const { control } = useFormContext<ReportValues>()
  const { product } = line
  const lot = findLineLot(rules, line)
  const hasLot = !!lot || listUnusedLots(rules, product, []).length > 0
  const { yearlyLimit = null, receivedQty } = rules.products.get(product) ?? {}
  const limitHint =
    yearlyLimit === null ? undefined : t('samples:report.limitHint', { receivedQty, yearlyLimit })
  const productName = <Text variant='rowTitle'>{product}</Text>
  return (
    <Container>
      <FormField control={control} name={`sampleLines.${index}.qty`} hint={limitHint}>
        {input => (
          <Row gap='xs' wrap>
            <Description $hasLot={hasLot}>
              {hasLot ? (
                <Touchable accessibilityHint={t('samples:report.chooseLot')} onPress={onChooseLot}>
                  {productName}
                  <Row gap='xxs' paddingY='xxs'>
                    <Text color='textSecondary'>
                      {lot ? formatLotBalance(lot) : t('samples:report.chooseLot')}
                    </Text>
                    <Icon name='chevron-down' size={16} color='textSecondary' />
                  </Row>
                </Touchable>
              ) : (
                productName
              )}
            </Description>
            <Row gap='xs'>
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
          </Row>
        )}
      </FormField>
    </Container>
  )
}
