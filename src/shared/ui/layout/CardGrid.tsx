import { type ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { spacing, useIsLargeText, useIsTablet } from '@/shared/theme'
import { useBottomClearance } from './ScrollContent'
import { useRefreshControl } from './useRefreshControl'
import { useScrollReset } from './useScrollReset'

const CELL_PADDING = spacing.md / 2
const TABLET_COLUMN_WIDTH = 256

const Cell = styled.View<{ $columnCount: number }>`
  width: ${({ $columnCount }) => 100 / $columnCount}%;
  padding: ${CELL_PADDING}px;
`

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg - CELL_PADDING },
  fullWidthCell: { padding: CELL_PADDING },
})

/** Returns the number of columns for cards that have a thumbnail above their text. */
export function useThumbnailColumnCount(): number {
  const { width } = useSafeAreaFrame()
  const columnCount = useIsTablet() ? Math.floor(width / TABLET_COLUMN_WIDTH) : 2
  return useIsLargeText() ? columnCount - 1 : columnCount
}

interface CardGridProps<Item> {
  items: Item[]
  columnCount: number
  getKey: (item: Item) => string
  renderCard: (item: Item) => ReactElement
  header?: ReactElement
  footer?: ReactElement
  emptyState?: ReactElement
  hasFloatingButton?: boolean
  /** The grid scrolls to the top when this changes. */
  scrollResetKey?: string
  onRefresh?: () => Promise<unknown>
}

/** A virtualized grid that uses the full width of the screen. */
export function CardGrid<Item>(props: CardGridProps<Item>) {
  const { items, columnCount, getKey, renderCard, header, footer, emptyState } = props
  const paddingBottom = useBottomClearance(props.hasFloatingButton) + spacing.sm
  const refreshControl = useRefreshControl(props.onRefresh)
  const listRef = useScrollReset<Item>(props.scrollResetKey)
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={listRef}
      numColumns={columnCount}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <Cell $columnCount={columnCount}>{renderCard(item)}</Cell>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.fullWidthCell}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      initialNumToRender={8}
      windowSize={7}
      refreshControl={refreshControl}
    />
  )
}
