import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatNumber } from '@/shared/i18n'
import {
  Button,
  CardList,
  Column,
  OnlineQueryView,
  showErrorToast,
  StaleDataBanner,
  Text,
  useItemSheet,
} from '@/shared/ui'
import type { AuditEvent, AuditEventsQuery } from '../api/auditEvents'
import { AuditEventRow } from './AuditEventRow'
import { AuditEventSheet } from './AuditEventSheet'

interface AuditEventListProps {
  query: AuditEventsQuery
  emptyState: ReactElement
}

export function AuditEventList({ query, emptyState }: AuditEventListProps) {
  const { t } = useTranslation('audit')
  const sheet = useItemSheet<AuditEvent>()
  const loadNextPage = () =>
    query.fetchNextPage({ cancelRefetch: false, throwOnError: true }).catch(showErrorToast)
  return (
    <>
      <OnlineQueryView query={query} offlineMessage={t('offlineMessage')}>
        {({ events, totalCount }) => (
          <CardList
            items={events}
            getKey={event => String(event.id)}
            renderRow={event => <AuditEventRow event={event} onPress={() => sheet.open(event)} />}
            header={
              <Column gap='md'>
                <StaleDataBanner query={query} />
                {totalCount > 0 && (
                  <Text color='textSecondary'>
                    {t('eventCount', { count: totalCount, countText: formatNumber(totalCount) })}
                  </Text>
                )}
              </Column>
            }
            footer={
              query.hasNextPage ? (
                <Button
                  label={t('loadMore')}
                  variant='secondary'
                  isLoading={query.isFetchingNextPage}
                  onPress={loadNextPage}
                />
              ) : undefined
            }
            emptyState={emptyState}
            scrollResetKey={`${events[0]?.id} ${totalCount}`}
            onRefresh={query.refetch}
            onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadNextPage : undefined}
          />
        )}
      </OnlineQueryView>
      {sheet.item && <AuditEventSheet {...sheet.props} event={sheet.item} />}
    </>
  )
}
