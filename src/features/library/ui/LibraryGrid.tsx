import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { useOpenCollateral, useStorageUsage, type CollateralSummary } from '@/entities/collateral'
import { formatFileSize } from '@/shared/i18n'
import { spacing, useIsLargeText, useIsTablet } from '@/shared/theme'
import {
  Card,
  Icon,
  Row,
  SkeletonBlock,
  Text,
  useBottomClearance,
  useRefreshControl,
  useSheet,
} from '@/shared/ui'
import { CollateralCard } from './CollateralCard'
import { CollateralSheet } from './CollateralSheet'

const CELL_PADDING = spacing.md / 2
const TABLET_COLUMN_WIDTH = 256

const Cell = styled.View<{ $columnCount: number }>`
  width: ${({ $columnCount }) => 100 / $columnCount}%;
  padding: ${CELL_PADDING}px;
`

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg - CELL_PADDING, alignContent: 'flex-start' },
})

function useColumnCount(): number {
  const { width } = useSafeAreaFrame()
  const columnCount = useIsTablet() ? Math.floor(width / TABLET_COLUMN_WIDTH) : 2
  return useIsLargeText() ? columnCount - 1 : columnCount
}

function StorageSummary() {
  const { t } = useTranslation('library')
  const { data: usage } = useStorageUsage()
  return (
    usage && (
      <Row gap='sm' justify='center' padding='md'>
        <Icon name='hard-drive' size={14} color='textSecondary' />
        <Text variant='caption' color='textSecondary'>
          {t('storage', { count: usage.itemCount, size: formatFileSize(usage.sizeBytes) })}
        </Text>
      </Row>
    )
  )
}

export function LibraryGridSkeleton() {
  const { t } = useTranslation()
  const columnCount = useColumnCount()
  return (
    <Row accessible role='progressbar' aria-label={t('states.loading')} wrap style={styles.content}>
      {[...Array(columnCount * 2).keys()].map(index => (
        <Cell key={index} $columnCount={columnCount}>
          <Card padding='md'>
            <SkeletonBlock $height={112} />
            <SkeletonBlock $height={14} $width='80%' />
            <SkeletonBlock $height={12} $width='50%' />
          </Card>
        </Cell>
      ))}
    </Row>
  )
}

export function LibraryGrid({ items, emptyState }: { items: CollateralSummary[]; emptyState: ReactElement }) {
  const columnCount = useColumnCount()
  const paddingBottom = useBottomClearance() + spacing.sm
  const refreshControl = useRefreshControl()
  const openCollateral = useOpenCollateral()
  const sheet = useSheet()
  const [selectedId, setSelectedId] = useState<string>()
  const selectedItem = items.find(item => item.id === selectedId)

  function showDetails(collateralId: string) {
    setSelectedId(collateralId)
    sheet.open()
  }

  return (
    <>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={items}
        renderItem={({ item }) => (
          <Cell $columnCount={columnCount}>
            <CollateralCard
              item={item}
              onOpen={() => openCollateral(item.id)}
              onShowDetails={() => showDetails(item.id)}
            />
          </Cell>
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={items.length > 0 ? <StorageSummary /> : undefined}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        initialNumToRender={4}
        windowSize={7}
        refreshControl={refreshControl}
      />
      {selectedItem && <CollateralSheet {...sheet.props} item={selectedItem} />}
    </>
  )
}
