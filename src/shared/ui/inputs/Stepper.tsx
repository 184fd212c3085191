import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { fonts, radius, sizes, useFontScale } from '@/shared/theme'
import { IconButton } from '../buttons/IconButton'
import { Row } from '../layout/Stack'
import { BareInput } from './BareInput'

const DIGIT_WIDTH = 10

const Container = styled(Row)<{ $hasError?: boolean }>`
  border: 1px solid ${({ theme, $hasError }) => ($hasError ? theme.colors.error : theme.colors.border)};
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.card};
`

const Input = styled(BareInput)`
  min-height: ${sizes.touchTarget}px;
  font-family: ${fonts.medium};
  text-align: center;
`

interface StepperProps {
  label: string
  value: number
  onChange: (value: number) => void
  minimum: number
  maximum: number
  hasError?: boolean
}

/** The buttons stop at the limits. A typed value is passed on unclamped, so that the form can report it. */
export function Stepper({ label, value, onChange, minimum, maximum, hasError }: StepperProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const width = Math.max(4, String(value).length) * DIGIT_WIDTH * fontScale
  return (
    <Container $hasError={hasError}>
      <IconButton
        icon='minus'
        size={18}
        color='primary'
        label={t('form.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.min(value - 1, maximum))}
      />
      <Input
        aria-label={label}
        value={value === 0 ? '' : String(value)}
        placeholder='0'
        onChangeText={text => /^\d*$/.test(text) && onChange(Number(text))}
        inputMode='numeric'
        returnKeyType='done'
        maxLength={String(maximum).length + 1}
        selectTextOnFocus
        style={{ width }}
      />
      <IconButton
        icon='plus'
        size={18}
        color='primary'
        label={t('form.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.max(value + 1, minimum))}
      />
    </Container>
  )
}
