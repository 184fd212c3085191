import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { WorkingCopyQueryView, useUploads, useWorkingCopies } from '@/entities/working-copy'
import { useConnectionType } from '@/shared/services'
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  FloatingButton,
  Header,
  NoResultsState,
  SearchField,
  SegmentedControl,
  type IconName,
} from '@/shared/ui'
import { listEntries, SEGMENTS, type Segment } from '../model/listEntries'
import { ContentRow } from './ContentRow'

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
  const [segment, setSegment] = useState<Segment>('all')
  const [searchText, setSearchText] = useState('')

  const emptyState = searchText ? (
    <NoResultsState />
  ) : (
    <EmptyState
      icon={SEGMENT_ICONS[segment]}
      title={t(`list.empty.${segment}.title`)}
      message={t(`list.empty.${segment}.message`)}
    >
      {segment === 'all' && !isOffline && <Button icon='plus' label={t('list.addFirst')} onPress={onAdd} />}
    </EmptyState>
  )

  return (
    <>
      <Header isTab title={t('common:tabs.Content')} actions={headerActions}>
        <SearchField placeholder={t('list.search')} value={searchText} onChange={setSearchText} />
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`list.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        {banner}
      </Header>
      <WorkingCopyQueryView query={query}>
        {items => (
          <CardList
            items={listEntries(items, uploads, { segment, searchText })}
            getKey={({ item, upload }) => (item ? item.id : upload.id)}
            renderRow={entry => <ContentRow entry={entry} />}
            header={
              isOffline ? (
                <Banner icon='wifi-off' title={t('offline.title')} message={t('offline.banner')} />
              ) : undefined
            }
            emptyState={emptyState}
            hasFloatingButton
            scrollResetKey={`${segment} ${searchText}`}
            onRefresh={query.refetch}
          />
        )}
      </WorkingCopyQueryView>
      {query.data && !isOffline && <FloatingButton label={t('add.title')} onPress={onAdd} />}
    </>
  )
}
