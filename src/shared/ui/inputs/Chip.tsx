import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import { radius, spacing } from '@/shared/theme'
import { Touchable } from '../buttons/Touchable'
import { Icon, type IconName } from '../Icon'
import { Row } from '../layout/Stack'
import { Text } from '../Text'

// The vertical margin extends the 36-point pill to a full touch target.
const Pill = styled(Row)<{ $isSelected: boolean }>`
  min-height: 36px;
  max-width: 256px;
  margin: ${spacing.xs}px 0;
  padding: ${spacing.xs}px 14px;
  border: 1px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.border)};
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primaryTint : theme.colors.card)};
`

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})

interface ChipProps {
  label: string
  accessibilityLabel?: string
  icon?: IconName
  trailingIcon?: IconName
  role?: 'button' | 'checkbox' | 'radio'
  isSelected?: boolean
  onPress?: () => void
}

export function Chip(props: ChipProps) {
  const { label, accessibilityLabel = label, icon, role = 'button', isSelected = false, onPress } = props
  const trailingIcon = role === 'checkbox' && isSelected ? 'check' : props.trailingIcon
  const color = isSelected ? 'primary' : 'text'
  const pill = (
    <Pill gap='xs' $isSelected={isSelected}>
      {icon && <Icon name={icon} size={16} color={color} />}
      {!!label && (
        <Text variant='label' color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pill>
  )
  if (!onPress) {
    return pill
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
    >
      {pill}
    </Touchable>
  )
}

/** Wraps chips onto as many lines as they need. */
export const ChipGroup = styled.View`
  flex-flow: row wrap;
  column-gap: ${spacing.sm}px;
  margin: -${spacing.xs}px 0;
`

/** Keeps chips on one line that scrolls across the screen gutter. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  )
}
