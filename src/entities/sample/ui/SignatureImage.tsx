import { useTranslation } from 'react-i18next'
import Svg, { Path } from 'react-native-svg'
import styled, { useTheme } from 'styled-components/native'

/** The coordinate space of every stored signature. Changing it distorts those that exist. */
export const SIGNATURE_SIZE = { width: 600, height: 360 }
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`
export const SIGNATURE_STROKE = {
  fill: 'none',
  strokeWidth: 4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const

const Frame = styled.View`
  height: 150px;
`

export function SignatureImage({ pathData }: { pathData: string }) {
  const { t } = useTranslation('samples')
  const { colors } = useTheme()
  return (
    <Frame accessible role='img' aria-label={t('signature.label')}>
      <Svg width='100%' height='100%' viewBox={SIGNATURE_VIEW_BOX}>
        <Path {...SIGNATURE_STROKE} stroke={colors.text} d={pathData} />
      </Svg>
    </Frame>
  )
}
