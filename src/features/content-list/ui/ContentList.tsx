import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import {
  WorkingCopyQueryView,
  useUploads,
  useWorkingCopies,
  type WorkingCopySummary,
} from '@/entities/working-copy'
import { useConnectionType } from '@/shared/services'
import {
  Banner,
  Button,
  Card,
  CardGrid,
  CardList,
  EmptyState,
  FloatingButton,
  Header,
  NoResultsState,
  SearchField,
  SegmentedControl,
  type IconName,
} from '@/shared/ui'
import { listEntries, SEGMENTS, type ListEntry, type Segment } from '../model/listEntries'
import { ContentRow } from './ContentRow'

const MIN_TWO_COLUMN_WIDTH = 1000

const styles = StyleSheet.create({ card: { flexGrow: 1 } })

const SEGMENT_ICONS: Record<Segment, IconName> = {
  all: 'layers',
  drafts: 'edit-3',
  published: 'send',
  archived: 'archive',
}

interface ContentListProps {
  headerActions: ReactNode
  /** Displayed below the filters. */
  banner: ReactNode
  onAdd: () => void
}

export function ContentList({ headerActions, banner, onAdd }: ContentListProps) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  const query = useWorkingCopies()
  const uploads = useUploads()
  const isOffline = useConnectionType() === 'none'
  const hasTwoColumns = useSafeAreaFrame().width >= MIN_TWO_COLUMN_WIDTH
  const [segment, setSegment] = useState<Segment>('all')
  const [searchText, setSearchText] = useState('')

  const isUnfiltered = segment === 'all' && searchText === ''
  const isEmpty = isUnfiltered && query.data?.length === 0 && uploads.length === 0

  function clearFilters() {
    setSearchText('')
    setSegment('all')
  }

  const emptyState = searchText ? (
    <NoResultsState>
      <Button label={t('list.clearFilters')} variant='secondary' onPress={clearFilters} />
    </NoResultsState>
  ) : (
    <EmptyState
      icon={SEGMENT_ICONS[segment]}
      title={t(`list.empty.${segment}.title`)}
      message={t(`list.empty.${segment}.message`)}
    >
      {segment === 'all' && !isOffline && <Button icon='plus' label={t('add.title')} onPress={onAdd} />}
    </EmptyState>
  )

  function renderItems(items: WorkingCopySummary[]) {
    const listProps = {
      items: listEntries(items, uploads, { segment, searchText }),
      getKey: ({ item, upload }: ListEntry) => (item ? item.id : upload.id),
      header: isOffline ? (
        <Banner icon='wifi-off' title={t('offline.title')} message={t('offline.banner')} />
      ) : undefined,
      emptyState,
      hasFloatingButton: true,
      scrollResetKey: `${segment} ${searchText}`,
      onRefresh: query.refetch,
    }
    return hasTwoColumns ? (
      <CardGrid
        {...listProps}
        columnCount={2}
        renderCard={entry => (
          <Card padding='none' justify='center' style={styles.card}>
            <ContentRow entry={entry} />
          </Card>
        )}
      />
    ) : (
      <CardList {...listProps} renderRow={entry => <ContentRow entry={entry} />} />
    )
  }

  return (
    <>
      <Header isTab isWide={hasTwoColumns} title={t('common:tabs.Content')} actions={headerActions}>
        {!isEmpty && (
          <>
            <SearchField placeholder={t('list.search')} value={searchText} onChange={setSearchText} />
            <SegmentedControl
              options={SEGMENTS.map(value => ({ value, label: t(`list.segments.${value}`) }))}
              value={segment}
              onChange={setSegment}
            />
          </>
        )}
        {banner}
      </Header>
      <WorkingCopyQueryView query={query}>{renderItems}</WorkingCopyQueryView>
      {query.data && !isEmpty && !isOffline && <FloatingButton label={t('add.title')} onPress={onAdd} />}
    </>
  )
}
