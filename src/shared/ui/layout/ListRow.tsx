import type { ReactNode } from 'react'
import { styled } from 'styled-components/native'
import { useIsLargeText, type ColorName } from '@/shared/theme'
import { Touchable } from '../buttons/Touchable'
import { HidesDecorationContext } from '../display/Tiles'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { Column, Row } from './Stack'

const Container = styled(Row)<{ $isHighlighted?: boolean }>`
  min-height: 56px;
  background-color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.colors.primaryTint : 'transparent')};
`

export interface ListRowProps {
  title: string
  titleColor?: ColorName
  subtitle?: string
  /** An `Avatar` or `IconTile` is omitted when the text is large. */
  leading?: ReactNode
  /**
   * Moves below the subtitle when the text is large.
   * Must hold no control if the row has `onPress`: a screen reader cannot reach a nested one.
   */
  trailing?: ReactNode
  /** Badges or a progress bar, below the subtitle. */
  children?: ReactNode
  hasChevron?: boolean
  isHighlighted?: boolean
  /** Makes the row a checkbox or radio button with a mark. */
  selection?: { role: 'checkbox' | 'radio'; isSelected: boolean }
  onPress?: () => unknown
}

function SelectionMark({ role, isSelected }: NonNullable<ListRowProps['selection']>) {
  const shape = role === 'radio' ? 'circle' : 'square'
  return (
    <Icon
      name={isSelected ? `check-${shape}` : shape}
      size={22}
      color={isSelected ? 'primary' : 'textSecondary'}
    />
  )
}

/** Arranges several items in the `trailing` slot of a `ListRow`. */
export function TrailingGroup({ children }: { children: ReactNode }) {
  return useIsLargeText() ? (
    <Row gap='sm' flex={1} wrap>
      {children}
    </Row>
  ) : (
    <Column align='flex-end' gap='xs'>
      {children}
    </Column>
  )
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    titleColor,
    subtitle,
    leading,
    trailing,
    children,
    hasChevron,
    isHighlighted,
    selection,
    onPress,
  } = props
  const isLargeText = useIsLargeText()
  const lineCount = isLargeText ? 4 : 2
  const content = (
    <Container gap='md' paddingX='lg' paddingY='md' $isHighlighted={isHighlighted}>
      <HidesDecorationContext value={isLargeText}>{leading}</HidesDecorationContext>
      <Column flex={1} gap='xxs'>
        <Text variant='rowTitle' color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text color='textSecondary' numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
        {children}
        {isLargeText && !!trailing && <Row gap='md'>{trailing}</Row>}
      </Column>
      {!isLargeText && trailing}
      {selection && <SelectionMark {...selection} />}
      {hasChevron && <Icon name='chevron-right' color='textSecondary' />}
    </Container>
  )
  if (!onPress) {
    return content
  }
  return (
    <Touchable role={selection?.role} aria-checked={selection?.isSelected} onPress={onPress}>
      {content}
    </Touchable>
  )
}
