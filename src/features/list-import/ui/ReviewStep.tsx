import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatNumber } from '@/shared/i18n'
import { groupBy, toggleItem } from '@/shared/lib'
import { Banner, Button, CardList, Column, EmptyState, Footer, Text } from '@/shared/ui'
import type { RowStatus } from '../model/types'
import type { ImportDraft, ImportFlow } from '../model/useImportFlow'
import { PreviewRow } from './PreviewRow'
import { RequestBanner } from './RequestBanner'
import { StatusTabs } from './StatusTabs'

// The first status that has rows is selected initially.
const STATUS_PRIORITY: RowStatus[] = ['invalid', 'new', 'duplicate']

export function ReviewStep({ flow, draft }: { flow: ImportFlow; draft: ImportDraft }) {
  const { t } = useTranslation('imports')
  const { request, preview } = draft
  const rowsByStatus = useMemo(() => groupBy(preview.rows, row => row.status), [preview])
  const [status, setStatus] = useState(STATUS_PRIORITY.find(key => rowsByStatus.has(key)) ?? 'new')
  const [includedRowNumbers, setIncludedRowNumbers] = useState<number[]>([])
  const getCount = (key: RowStatus) => rowsByStatus.get(key)?.length ?? 0
  const rows = rowsByStatus.get(status) ?? []
  const hasSelectableRows = rows.some(row => row.duplicateOf?.isExact === false)
  const importCount = getCount('new') + includedRowNumbers.length

  return (
    <>
      <CardList
        items={rows}
        getKey={row => String(row.rowNumber)}
        renderRow={row => (
          <PreviewRow
            row={row}
            isIncluded={includedRowNumbers.includes(row.rowNumber)}
            onToggle={() => setIncludedRowNumbers(toggleItem(includedRowNumbers, row.rowNumber))}
          />
        )}
        header={
          <Column gap='md'>
            <StatusTabs getCount={getCount} value={status} onChange={setStatus} />
            {rows.length > 0 && (
              <Text color='textSecondary'>
                {t(`review.hints.${hasSelectableRows ? 'selectable' : status}`)}
              </Text>
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon={status === 'new' ? 'inbox' : 'check-circle'}
            tone={status === 'new' ? 'neutral' : 'primary'}
            title={t(`review.empty.${status}.title`)}
            message={t(`review.empty.${status}.message`)}
          />
        }
      />
      <RequestBanner
        flow={flow}
        errorTitle={t('review.failed')}
        notice={
          flow.isPending && (
            <Banner
              icon='upload-cloud'
              tone='info'
              title={t('review.importing')}
              message={t('review.importingHint')}
            />
          )
        }
      />
      <Footer>
        <Button
          label={
            importCount > 0
              ? t(`${request.kind}.confirm`, { count: importCount, value: formatNumber(importCount) })
              : t('review.nothingToImport')
          }
          flex={1}
          isDisabled={flow.isOffline || importCount === 0}
          isLoading={flow.isPending}
          onPress={() => flow.commitDraft(draft, includedRowNumbers)}
        />
      </Footer>
    </>
  )
}
