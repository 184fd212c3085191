import { type ReactElement } from 'react'
import { FlatList, Keyboard, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import { radius, sizes, spacing } from '@/shared/theme'
import { Divider } from './Card'
import { useBottomClearance } from './ScrollContent'
import { useRefreshControl } from './useRefreshControl'
import { useScrollReset } from './useScrollReset'

const Cell = styled.View<{ $isFirst: boolean; $isLast: boolean }>(({ theme, $isFirst, $isLast }) => ({
  backgroundColor: theme.colors.card,
  borderTopLeftRadius: $isFirst ? radius.card : 0,
  borderTopRightRadius: $isFirst ? radius.card : 0,
  borderBottomLeftRadius: $isLast ? radius.card : 0,
  borderBottomRightRadius: $isLast ? radius.card : 0,
  overflow: 'hidden',
}))

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    padding: spacing.lg,
  },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
})

interface CardListProps<Item> {
  items: Item[]
  getKey: (item: Item) => string
  renderRow: (item: Item, index: number) => ReactElement
  header?: ReactElement
  footer?: ReactElement
  emptyState?: ReactElement
  /** Uses the full width on a tablet. */
  isWide?: boolean
  hasFloatingButton?: boolean
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string
  onRefresh?: () => Promise<unknown>
  onEndReached?: () => void
}

/** A virtualized list whose rows form one card. */
export function CardList<Item>(props: CardListProps<Item>) {
  const { items, getKey, renderRow, header, footer, emptyState, hasFloatingButton, onRefresh, onEndReached } =
    props
  const paddingBottom = useBottomClearance(hasFloatingButton) + spacing.lg
  const maxWidth = props.isWide ? undefined : sizes.readableWidth
  const refreshControl = useRefreshControl(onRefresh)
  const listRef = useScrollReset<Item>(props.scrollResetKey)
  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <Cell $isFirst={index === 0} $isLast={index === items.length - 1}>
          {index > 0 && <Divider $isInset />}
          {renderRow(item, index)}
        </Cell>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { maxWidth, paddingBottom }]}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps='handled'
      tabIndex={0}
      initialNumToRender={14}
      windowSize={7}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  )
}
