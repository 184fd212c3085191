import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Tone } from '@/shared/theme'
import { IconTile, ListRow, RowGroup, SectionHeader, Text, useItemSheet } from '@/shared/ui'
import type { RejectedItem, SupersededItem } from '../api/syncItems'
import { RejectedItemSheet } from './RejectedItemSheet'
import { SupersededItemSheet } from './SupersededItemSheet'
import { getItemTitle, getRejectionText } from './texts'

const PAGE_SIZE = 20

type AttentionItem = RejectedItem | SupersededItem

const isRejected = (item: AttentionItem): item is RejectedItem => 'code' in item

/** The rejected records and superseded edits. A row opens the sheet that resolves it. */
export function AttentionList({ items }: { items: AttentionItem[] }) {
  const { t } = useTranslation('sync')
  const sheet = useItemSheet<AttentionItem>()
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE)

  function renderRow(item: AttentionItem) {
    const tone: Tone = isRejected(item) ? 'error' : 'warning'
    return (
      <ListRow
        key={`${tone}/${item.id}`}
        title={getItemTitle(item)}
        subtitle={isRejected(item) ? getRejectionText(item) : t('superseded.summary')}
        leading={<IconTile icon='alert-circle' tone={tone} />}
        trailing={
          <Text variant='label' color='primary'>
            {t('attention.review')}
          </Text>
        }
        onPress={() => sheet.open(item)}
      />
    )
  }

  return (
    <>
      {items.length > 0 && (
        <>
          <SectionHeader title={t('attention.title', { count: items.length })} />
          <RowGroup>
            {items.slice(0, rowLimit).map(renderRow)}
            {items.length > rowLimit && (
              <ListRow
                title={t('attention.showMore')}
                titleColor='primary'
                onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
              />
            )}
          </RowGroup>
        </>
      )}
      {sheet.item && isRejected(sheet.item) && <RejectedItemSheet item={sheet.item} {...sheet.props} />}
      {sheet.item && !isRejected(sheet.item) && <SupersededItemSheet item={sheet.item} {...sheet.props} />}
    </>
  )
}
