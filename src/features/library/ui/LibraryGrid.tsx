import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpenCollateral, useStorageUsage, type CollateralSummary } from '@/entities/collateral'
import { formatFileSize } from '@/shared/i18n'
import {
  Card,
  CardGrid,
  Column,
  Icon,
  Row,
  SkeletonBlock,
  Text,
  useSheet,
  useThumbnailColumnCount,
} from '@/shared/ui'
import { CollateralCard } from './CollateralCard'
import { CollateralSheet } from './CollateralSheet'

const SKELETON_ROW_INDEXES = [0, 1]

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
  const columnIndexes = [...Array(useThumbnailColumnCount()).keys()]
  return (
    <Column accessible role='progressbar' aria-label={t('states.loading')} gap='md' padding='lg'>
      {SKELETON_ROW_INDEXES.map(rowIndex => (
        <Row key={rowIndex} gap='md'>
          {columnIndexes.map(columnIndex => (
            <Card key={columnIndex} flex={1} padding='md'>
              <SkeletonBlock $height={112} />
              <SkeletonBlock $height={14} $width='80%' />
              <SkeletonBlock $height={12} $width='50%' />
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  )
}

export function LibraryGrid({ items, emptyState }: { items: CollateralSummary[]; emptyState: ReactElement }) {
  const columnCount = useThumbnailColumnCount()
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
      <CardGrid
        items={items}
        columnCount={columnCount}
        getKey={item => item.id}
        renderCard={item => (
          <CollateralCard
            item={item}
            onOpen={() => openCollateral(item.id)}
            onShowDetails={() => showDetails(item.id)}
          />
        )}
        emptyState={emptyState}
        footer={items.length > 0 ? <StorageSummary /> : undefined}
      />
      {selectedItem && <CollateralSheet {...sheet.props} item={selectedItem} />}
    </>
  )
}
