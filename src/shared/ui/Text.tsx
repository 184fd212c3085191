import { use } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { useTheme } from 'styled-components/native'
import { MaxFontScaleContext, typography, type ColorName, type TextVariant } from '@/shared/theme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'left' | 'center' | 'right'
  /** Takes the remaining width of a row. */
  flex?: number
}

export function Text({ variant = 'body', color = 'text', align, flex, style, ...props }: TextProps) {
  const { colors } = useTheme()
  const maxFontScale = use(MaxFontScaleContext)
  const textStyle = { color: colors[color], textAlign: align, flex, flexShrink: 1 }
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[typography[variant], textStyle, style]}
    />
  )
}
