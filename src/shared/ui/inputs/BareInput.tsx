import { use } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { useTheme } from 'styled-components/native'
import { useDeviceServices } from '@/shared/services'
import { fonts, MaxFontScaleContext } from '@/shared/theme'
import { IsInSheetContext } from '../sheets/Sheet'

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})

/** A themed text input without a frame. Its container must indicate focus. */
export function BareInput({ style, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme()
  const { SheetTextInput } = useDeviceServices().views
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput
  const maxFontScale = use(MaxFontScaleContext)
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  )
}
