import { useTranslation } from 'react-i18next'
import { formatDateTime, formatTime } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import {
  Banner,
  Button,
  CardList,
  Column,
  EmptyState,
  OnlineQueryView,
  Sheet,
  StaleDataBanner,
  useItemSheet,
} from '@/shared/ui'
import {
  useUnforwardedEvents,
  type UnforwardedEvent,
  type UnforwardedEvents,
} from '../api/useUnforwardedEvents'
import { formatReportText } from '../model/listFacts'
import { AdverseEventFacts } from './AdverseEventFacts'
import { EventSummaryRow } from './AdverseEventRow'

function DeliveryBanner({ safetyEmail, items }: UnforwardedEvents) {
  const { t } = useTranslation('adverseEvents', { keyPrefix: 'admin' })
  if (!safetyEmail) {
    return <Banner icon='mail' tone='error' title={t('noAddressTitle')} message={t('noAddressMessage')} />
  }
  if (items.some(item => item.hasFailed)) {
    return (
      <Banner
        icon='mail'
        tone='error'
        title={t('failureTitle', { safetyEmail })}
        message={t('failureMessage')}
      />
    )
  }
  return <Banner icon='mail' tone='info' title={t('recipient', { safetyEmail })} />
}

function UnforwardedEventRow({ item, onPress }: { item: UnforwardedEvent; onPress: () => void }) {
  const { t } = useTranslation('adverseEvents', { keyPrefix: 'admin' })
  return (
    <EventSummaryRow
      event={item.event}
      caption={joinDetails(formatDateTime(item.event.reportedAt!), item.authorName)}
      statusBadge={
        item.hasFailed
          ? {
              icon: 'refresh-cw',
              tone: 'warning',
              label: t('attempts', { count: item.attemptCount, time: formatTime(item.nextAttemptAt!) }),
            }
          : { icon: 'clock', tone: 'warning', label: t('queued') }
      }
      onPress={onPress}
    />
  )
}

export function UnforwardedEventList() {
  const { t } = useTranslation('adverseEvents')
  const query = useUnforwardedEvents()
  const { sharing } = useDeviceServices()
  const sheet = useItemSheet<UnforwardedEvent>()
  const selectedItem = sheet.item
  return (
    <>
      <OnlineQueryView query={query} offlineMessage={t('admin.offlineMessage')}>
        {data => (
          <CardList
            items={data.items}
            getKey={item => item.event.id}
            renderRow={item => <UnforwardedEventRow item={item} onPress={() => sheet.open(item)} />}
            header={
              <Column gap='md'>
                <StaleDataBanner query={query} />
                <DeliveryBanner {...data} />
              </Column>
            }
            emptyState={
              <EmptyState
                icon='check-circle'
                title={t('admin.emptyTitle')}
                message={t('admin.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </OnlineQueryView>
      {selectedItem && (
        <Sheet {...sheet.props} title={t('detail.title')}>
          <AdverseEventFacts {...selectedItem} />
          <Button
            icon='share-2'
            label={t('admin.share')}
            onPress={() => sharing.shareText(formatReportText(selectedItem))}
          />
        </Sheet>
      )}
    </>
  )
}
