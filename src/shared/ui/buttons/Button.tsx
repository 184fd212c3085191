import { use } from 'react'
import { ActivityIndicator } from 'react-native'
import { styled, useTheme } from 'styled-components/native'
import {
  MAX_BAR_FONT_SCALE,
  MaxFontScaleContext,
  radius,
  sizes,
  spacing,
  useIsLargeText,
} from '@/shared/theme'
import { Icon, type IconName } from '../Icon'
import { Text } from '../Text'
import { Touchable } from './Touchable'
import { useExclusiveAction } from './useExclusiveAction'

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'card', border: 'border', foreground: 'primary' },
  danger: { background: 'errorTint', border: 'errorTint', foreground: 'error' },
} as const

const Container = styled(Touchable)<{ $variant: keyof typeof VARIANTS; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: ${({ $isCompact }) => ($isCompact ? sizes.touchTarget : sizes.button)}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border: 1px solid ${({ theme, $variant }) => theme.colors[VARIANTS[$variant].border]};
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $variant }) => theme.colors[VARIANTS[$variant].background]};
  opacity: ${({ disabled }) => (disabled ? 0.5 : 1)};
`

export interface ButtonProps {
  label: string
  /** While a returned promise is pending, the button shows progress and ignores taps. A rejection becomes a toast. */
  onPress: () => unknown
  icon?: IconName
  variant?: keyof typeof VARIANTS
  flex?: number
  isCompact?: boolean
  isDisabled?: boolean
  /** Shows progress for an action that started elsewhere, such as from the return key. */
  isLoading?: boolean
  accessibilityLabel?: string
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    icon,
    variant = 'primary',
    flex,
    isCompact = false,
    isDisabled,
    accessibilityLabel = label,
  } = props
  const { colors } = useTheme()
  const maxFontScale = use(MaxFontScaleContext)
  const { runAction, isPending } = useExclusiveAction(onPress)
  const isBusy = isPending || props.isLoading
  const { foreground } = VARIANTS[variant]
  // A large label needs the icon's width to avoid a break within a word.
  const hidesIcon = useIsLargeText()
  return (
    <Container
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && runAction()}
      style={{ flex }}
      $variant={variant}
      $isCompact={isCompact}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !hidesIcon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={foreground}
        align='center'
        maxFontSizeMultiplier={flex || isCompact ? MAX_BAR_FONT_SCALE : maxFontScale}
      >
        {label}
      </Text>
    </Container>
  )
}
