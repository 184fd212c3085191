import { useFieldArray, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import {
  findNextLot,
  formatExpiry,
  listUnusedLots,
  LotBadge,
  requiresLot,
  requiresSignature,
  type SampleRules,
  type SampleValues,
} from '@/entities/sample'
import { i18n } from '@/shared/i18n'
import {
  IconTile,
  ListRow,
  OptionSheet,
  QueryView,
  RowGroup,
  SectionHeader,
  TextButton,
  useItemSheet,
  useSheet,
  type Option,
} from '@/shared/ui'
import type { ReportedCall, ReportValues } from '../model/reportSchema'
import { useSampleRules } from '../model/useSampleRules'
import { formatLotBalance, SampleLineField } from './SampleLineField'
import { SignatureField } from './SignatureField'

/** Offers a product that is already in `lines` only if it has another valid lot. */
function listProductOptions(rules: SampleRules, products: string[], lines: SampleValues[]): Option[] {
  return products.flatMap((product): Option[] => {
    const option = { value: product, label: product }
    const lot = findNextLot(rules, product, lines)
    if (lot) {
      return [{ ...option, description: formatLotBalance(lot) }]
    }
    if (lines.some(line => line.product === product)) {
      return []
    }
    return [
      requiresLot(rules, product) ? { ...option, description: i18n.t('samples:report.noStock') } : option,
    ]
  })
}

function listLotOptions(rules: SampleRules, line: SampleValues, lines: SampleValues[]): Option[] {
  const otherLines = lines.filter(other => other !== line)
  return listUnusedLots(rules, line.product, otherLines).map(lot => ({
    value: lot.lotNumber,
    label: formatLotBalance(lot),
    description: formatExpiry(lot.expiryDate),
    trailing: <LotBadge lot={lot} date={rules.callDate} />,
  }))
}

function SampleLines({ call, rules }: { call: ReportedCall; rules: SampleRules }) {
  const { t } = useTranslation(['calls', 'common', 'samples'])
  const { control, getValues } = useFormContext<ReportValues>()
  const { fields: lines, append, remove, update } = useFieldArray({ control, name: 'sampleLines' })
  const [signature, productsDiscussed] = useWatch({ control, name: ['signature', 'productsDiscussed'] })
  const catalogNames = useCatalog('product').data?.map(entry => entry.name) ?? []
  const products = [
    ...new Set([...catalogNames.filter(name => productsDiscussed.includes(name)), ...catalogNames]),
  ]
  const productSheet = useSheet()
  const lotSheet = useItemSheet<number>()
  const selectedIndex = lotSheet.item ?? -1
  const selectedLine = lines[selectedIndex]

  function addLine(product: string) {
    const lotNumber = findNextLot(rules, product, lines)?.lotNumber ?? null
    append({ product, lotNumber, qty: 1 }, { shouldFocus: false })
  }

  function changeLot(lotNumber: string) {
    update(selectedIndex, { ...getValues(`sampleLines.${selectedIndex}`), lotNumber })
  }

  return (
    <>
      <SectionHeader title={t('report.samples')}>
        <TextButton
          icon='plus'
          label={t('common:actions.add')}
          accessibilityLabel={t('report.addSample')}
          onPress={productSheet.open}
        />
      </SectionHeader>
      <RowGroup>
        {lines.map((line, index) => (
          <SampleLineField
            key={line.id}
            index={index}
            line={line}
            rules={rules}
            onChooseLot={() => lotSheet.open(index)}
            onRemove={() => remove(index)}
          />
        ))}
        {lines.length === 0 && (
          <ListRow
            title={t('report.noSamples')}
            titleColor='textSecondary'
            leading={<IconTile icon='package' tone='neutral' />}
            onPress={productSheet.open}
          />
        )}
        {(signature !== null || requiresSignature(rules, lines)) && <SignatureField call={call} />}
      </RowGroup>
      <OptionSheet
        {...productSheet.props}
        title={t('report.addSample')}
        options={listProductOptions(rules, products, lines)}
        emptyMessage={t('report.noMoreSamples')}
        value={null}
        onChange={addLine}
      />
      <OptionSheet
        {...lotSheet.props}
        title={t('samples:report.chooseLot')}
        options={selectedLine ? listLotOptions(rules, selectedLine, lines) : []}
        emptyMessage={t('samples:report.noOtherLots')}
        value={selectedLine?.lotNumber}
        onChange={changeLot}
      />
    </>
  )
}

export function SamplesField({ call }: { call: ReportedCall }) {
  const { t } = useTranslation('calls')
  return (
    <QueryView query={useSampleRules(call)} skeleton={<SectionHeader title={t('report.samples')} />}>
      {rules => <SampleLines call={call} rules={rules} />}
    </QueryView>
  )
}
