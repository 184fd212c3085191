import { useTranslation } from 'react-i18next'
import type { Call, FormAnswer, SampleLine } from '@/shared/database'
import { Card, Chip, ChipGroup, Column, IconTile, ListRow, RowGroup, SectionHeader, Text } from '@/shared/ui'

export function DiscussionSection({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  return (
    <>
      <SectionHeader title={t('report.products')} />
      <ChipGroup>
        {call.productsDiscussed.map(product => (
          <Chip key={product} label={product} />
        ))}
      </ChipGroup>
      {!!call.note && (
        <Card gap='xs'>
          <Text variant='overline' color='textSecondary'>
            {t('report.note')}
          </Text>
          <Text variant='bodyLarge' selectable>
            {call.note}
          </Text>
        </Card>
      )}
    </>
  )
}

export function SamplesSection({ sampleLines }: { sampleLines: SampleLine[] }) {
  const { t } = useTranslation('calls')
  return (
    <>
      <SectionHeader title={t('report.samples')} />
      <RowGroup>
        {sampleLines.map(line => (
          <ListRow
            key={line.id}
            title={line.product}
            leading={<IconTile icon='package' />}
            trailing={<Text variant='label'>{t('sampleCount', { count: line.qty })}</Text>}
          />
        ))}
        {sampleLines.length === 0 && (
          <Column padding='lg'>
            <Text color='textSecondary'>{t('report.noSamples')}</Text>
          </Column>
        )}
      </RowGroup>
    </>
  )
}

export function AnswersSection({ formAnswers }: { formAnswers: FormAnswer[] }) {
  const { t } = useTranslation('calls')
  return (
    <>
      <SectionHeader title={t('detail.answers')} />
      <RowGroup>
        {formAnswers.map(({ id, question, answers }) => (
          <Column key={id} accessible gap='xxs' paddingX='lg' paddingY='md'>
            <Text color='textSecondary'>{question}</Text>
            <Text variant='rowTitle'>{answers.join(', ') || t('detail.noAnswer')}</Text>
          </Column>
        ))}
      </RowGroup>
    </>
  )
}
