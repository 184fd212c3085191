import { useTranslation } from 'react-i18next'
import { type WorkingCopy } from '@/entities/working-copy'
import { formatDate, formatDateTime } from '@/shared/i18n'
import { isExpired, joinDetails, useToday } from '@/shared/lib'
import { Badge, Button, CardList, ListRow, Text } from '@/shared/ui'
import { usePublishing } from '../model/usePublishing'

export function VersionList({ item, onRefresh }: { item: WorkingCopy; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation('contentAdmin')
  const today = useToday()
  const { republishVersion, isPending } = usePublishing(item)

  function renderAction({ version, details: { expiryDate } }: WorkingCopy['versions'][number]) {
    if (expiryDate && isExpired(expiryDate, today)) {
      return <Badge label={t('status.expired', { date: formatDate(expiryDate) })} />
    }
    if (version === item.version && item.status === 'published') {
      return <Badge label={t('versions.current')} tone='primary' icon='check' />
    }
    return (
      <Button
        label={t('versions.republish')}
        accessibilityLabel={t('versions.republishLabel', { version })}
        variant='secondary'
        isCompact
        isDisabled={isPending}
        onPress={() => republishVersion(version)}
      />
    )
  }

  return (
    <CardList
      items={item.versions}
      getKey={entry => String(entry.version)}
      renderRow={entry => (
        <ListRow
          title={t('versions.version', { version: entry.version })}
          subtitle={joinDetails(formatDateTime(entry.publishedAt), entry.publisherName)}
          trailing={renderAction(entry)}
        >
          <Text variant='caption' color='textSecondary'>
            {joinDetails(
              entry.details.title !== item.title && entry.details.title,
              entry.fileName,
              entry.details.approvalCode,
            )}
          </Text>
        </ListRow>
      )}
      footer={
        <Text variant='caption' color='textSecondary' align='center'>
          {t('versions.hint')}
        </Text>
      }
      onRefresh={onRefresh}
    />
  )
}
