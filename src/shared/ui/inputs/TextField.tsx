import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInputProps } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import { styled } from 'styled-components/native'
import { spacing, typography, useFontScale, useIsLargeText } from '@/shared/theme'
import { IconButton } from '../buttons/IconButton'
import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'
import { BareInput } from './BareInput'
import { FieldFrame } from './FieldFrame'

const SINGLE_LINE_HEIGHT = 54
/** The label and three lines of text. */
const MULTILINE_HEIGHT = 92

const Label = styled(Text)<{ $isRaised: boolean }>`
  position: absolute;
  top: ${({ $isRaised }) => ($isRaised ? spacing.sm : 15)}px;
  left: ${spacing.lg}px;
  right: 0;
  pointer-events: none;
`

const Input = styled(BareInput)`
  padding: 0 ${spacing.lg}px ${spacing.sm}px;
`

export interface TextFieldProps extends Omit<TextInputProps, 'onChange' | 'style' | 'placeholder'> {
  label: string
  value: string
  onChange: (value: string) => void
  hasError?: boolean
  isPassword?: boolean
  trailing?: ReactNode
}

const focusNextField = () => KeyboardController.setFocusTo('next')

/** A text input with a floating label. The return key moves to the next field unless `returnKeyType` is set. */
export function TextField({
  label,
  value,
  onChange,
  hasError,
  isPassword,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const [isFocused, setIsFocused] = useState(false)
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)
  const isLargeText = useIsLargeText()
  // At large text sizes, only the raised label fits the width of a phone.
  const isRaised = isFocused || value !== '' || isLargeText
  const stateColor = (hasError && 'error') || (isFocused && 'primary')
  const movesFocus = !inputProps.multiline && !inputProps.returnKeyType
  return (
    <FieldFrame $borderColor={stateColor || 'fieldBorder'}>
      <Column flex={1}>
        <Label
          aria-hidden
          variant={isRaised ? 'caption' : 'bodyLarge'}
          color={stateColor || 'textSecondary'}
          numberOfLines={1}
          $isRaised={isRaised}
        >
          {label}
        </Label>
        <Input
          aria-label={label}
          value={value}
          onChangeText={onChange}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...(movesFocus && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: focusNextField,
          })}
          {...(isPassword && {
            secureTextEntry: !isPasswordVisible,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={{
            minHeight: inputProps.multiline ? MULTILINE_HEIGHT * fontScale : SINGLE_LINE_HEIGHT,
            paddingTop: spacing.sm + typography.caption.lineHeight * fontScale,
          }}
        />
      </Column>
      {isPassword && (
        <IconButton
          icon={isPasswordVisible ? 'eye-off' : 'eye'}
          size={20}
          color='textSecondary'
          label={t(isPasswordVisible ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      )}
      {!!trailing && <Row style={{ paddingRight: spacing.lg }}>{trailing}</Row>}
    </FieldFrame>
  )
}
