import { useTranslation } from 'react-i18next'
import { formatNumber } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Button, Card, EmptyState, FigureRow, Footer, ScrollContent } from '@/shared/ui'
import type { ImportResult } from '../model/types'
import type { ImportDraft } from '../model/useImportFlow'
import { ShareSkippedButton } from './ShareSkippedButton'

const COUNT_KEYS = ['importedCount', 'duplicateCount', 'invalidCount'] as const

export function ResultStep({ draft, result }: { draft: ImportDraft; result: ImportResult }) {
  const { t } = useTranslation(['imports', 'common'])
  const navigation = useAppNavigation()
  const count = result.importedCount
  return (
    <>
      <ScrollContent>
        {count > 0 ? (
          <EmptyState
            icon='check'
            title={t(`${draft.request.kind}.imported`, { count, value: formatNumber(count) })}
            message={t('result.message')}
          />
        ) : (
          <EmptyState
            icon='check'
            title={t('result.unchangedTitle')}
            message={t('result.unchangedMessage')}
          />
        )}
        <Card>
          <FigureRow
            figures={COUNT_KEYS.map(key => ({ value: formatNumber(result[key]), label: t(`result.${key}`) }))}
          />
        </Card>
        <ShareSkippedButton draft={draft} />
      </ScrollContent>
      <Footer>
        <Button label={t('common:actions.done')} flex={1} onPress={() => navigation.goBack()} />
      </Footer>
    </>
  )
}
