import moment from 'moment'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'
import { SampleRow, type SampleValues } from '@/entities/sample'
import { formatLongDate } from '@/shared/i18n'
import { sumBy } from '@/shared/lib'
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '@/shared/theme'
import { Button, Column, Footer, RowGroup, Text, useDiscardGuard } from '@/shared/ui'
import { isSignature } from '../model/signaturePath'
import { SignaturePad } from './SignaturePad'

// Limits the height of the pad on a tablet in landscape.
const NarrowColumn = styled(Column)`
  width: 100%;
  max-width: 520px;
  align-self: center;
`

const Receipt = styled.ScrollView`
  flex-grow: 0;
`

interface SignatureFormProps {
  doctorName: string
  callDate: string
  sampleLines: SampleValues[]
  onConfirm: (pathData: string) => void
}

/**
 * The doctor sees this form, so it displays nothing but their name, the date and the samples.
 * The font scale is limited because the pad does not scroll, and the samples must stay visible above it.
 */
export function SignatureForm({ doctorName, callDate, sampleLines, onConfirm }: SignatureFormProps) {
  const { t } = useTranslation(['samples', 'common'])
  const [pathData, setPathData] = useState('')
  const [clearCount, setClearCount] = useState(0)
  // Android treats a stroke from the edge of the screen as a back gesture, which would display the report.
  useDiscardGuard(pathData !== '')

  function clearPad() {
    setPathData('')
    setClearCount(clearCount + 1)
  }

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Column flex={1}>
        <Receipt persistentScrollbar>
          <NarrowColumn padding='lg' gap='md'>
            <Column gap='xxs'>
              <Text variant='title'>{doctorName}</Text>
              <Text variant='bodyLarge' color='textSecondary'>
                {t('signature.date', { date: formatLongDate(callDate), year: moment(callDate).year() })}
              </Text>
            </Column>
            <RowGroup>
              {sampleLines.map((line, index) => (
                <SampleRow key={index} line={line} />
              ))}
            </RowGroup>
          </NarrowColumn>
        </Receipt>
        <NarrowColumn paddingX='lg' paddingY='md' gap='sm'>
          <Text variant='label'>
            {t('signature.statement', { count: sumBy(sampleLines, line => line.qty) })}
          </Text>
          <SignaturePad key={clearCount} onChange={setPathData} />
        </NarrowColumn>
      </Column>
      <Footer>
        <Button
          label={t('common:actions.clear')}
          variant='secondary'
          flex={1}
          isDisabled={pathData === ''}
          onPress={clearPad}
        />
        <Button
          label={t('signature.confirm')}
          flex={2}
          isDisabled={!isSignature(pathData)}
          onPress={() => onConfirm(pathData)}
        />
      </Footer>
    </MaxFontScaleContext>
  )
}
