import { useTranslation } from 'react-i18next'
import { useDatabaseQuery } from '@/shared/database'
import { formatDateTime } from '@/shared/i18n'
import { Badge, CardList, Column, IconTile, ListRow, QueryView, SectionHeader, Skeleton } from '@/shared/ui'
import { listSyncItems, type SyncItem } from '../api/syncItems'
import { useSyncStatus } from '../model/hooks'
import { AttentionList } from './AttentionList'
import { ITEM_APPEARANCES } from './itemAppearances'
import { SyncSummary } from './SyncSummary'
import { getItemTitle } from './texts'

function PendingRow({ item }: { item: SyncItem }) {
  const { t } = useTranslation('sync', { keyPrefix: 'pending' })
  const time = formatDateTime(item.time)
  return (
    <ListRow
      title={getItemTitle(item)}
      subtitle={item.isDeleted ? t('deletedAt', { time }) : time}
      leading={<IconTile icon={ITEM_APPEARANCES[item.typeName].icon} tone='warning' />}
      trailing={<Badge label={t('badge')} tone='warning' />}
    />
  )
}

export function SyncOverview() {
  const { t } = useTranslation('sync')
  const status = useSyncStatus()
  const query = useDatabaseQuery(['sync', 'items'], listSyncItems)
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' count={2} />}>
      {({ pending, rejected, superseded }) => (
        <CardList
          items={pending}
          getKey={item => item.id}
          renderRow={item => <PendingRow item={item} />}
          header={
            <Column gap='md'>
              {status && <SyncSummary status={status} />}
              <AttentionList items={[...rejected, ...superseded]} />
              {pending.length > 0 && <SectionHeader title={t('pending.title', { count: pending.length })} />}
            </Column>
          }
        />
      )}
    </QueryView>
  )
}
