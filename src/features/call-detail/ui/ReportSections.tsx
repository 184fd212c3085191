import { useTranslation } from 'react-i18next'
import { SampleRow, SignatureImage } from '@/entities/sample'
import type { Call, FormAnswer, SampleLine } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { Chip, ChipGroup, Column, RowGroup, SectionHeader, Text } from '@/shared/ui'

export function DiscussionSection({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  return (
    <>
      <SectionHeader title={t('report.products')} />
      <RowGroup>
        <Column padding='lg'>
          <ChipGroup>
            {call.productsDiscussed.map(product => (
              <Chip key={product} label={product} />
            ))}
          </ChipGroup>
        </Column>
        {!!call.note && (
          <Column gap='xs' padding='lg'>
            <Text variant='overline' color='textSecondary'>
              {t('report.note')}
            </Text>
            <Text variant='bodyLarge' selectable>
              {call.note}
            </Text>
          </Column>
        )}
      </RowGroup>
    </>
  )
}

function GivenSampleRow({ line }: { line: SampleLine }) {
  const navigation = useAppNavigation()
  const { product, lotNumber } = line
  const openLot = lotNumber ? () => navigation.navigate('SampleLot', { product, lotNumber }) : undefined
  return <SampleRow line={line} onPress={openLot} />
}

export function SamplesSection({ call, sampleLines }: { call: Call; sampleLines: SampleLine[] }) {
  const { t } = useTranslation(['calls', 'samples'])
  return (
    <>
      <SectionHeader title={t('report.samples')} />
      <RowGroup>
        {sampleLines.map(line => (
          <GivenSampleRow key={line.id} line={line} />
        ))}
        {!!call.signature && (
          <Column padding='lg' gap='xs'>
            <SignatureImage pathData={call.signature} />
            <Text variant='caption' color='textSecondary' align='center'>
              {t('samples:signature.signedBy', { name: call.doctorName })}
            </Text>
          </Column>
        )}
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
