import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { formatDateTime } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, IconTile, ListRow, Row, Text, type BadgeProps } from '@/shared/ui'
import type { AuthoredAdverseEvent } from '../api/queries'
import type { AdverseEventValues } from '../model/adverseEventSchema'
import { getDeliveryStatus, STATUS_APPEARANCES } from '../model/status'

interface EventSummaryRowProps {
  event: Partial<AdverseEventValues>
  caption: string
  statusBadge: BadgeProps
  onPress: () => void
}

export function EventSummaryRow({ event, caption, statusBadge, onPress }: EventSummaryRowProps) {
  const { t } = useTranslation('adverseEvents')
  return (
    <ListRow
      title={event.product || t('unknownProduct')}
      subtitle={event.description}
      leading={<IconTile icon='activity' tone={event.isSerious ? 'error' : 'neutral'} />}
      hasChevron
      onPress={onPress}
    >
      <Text variant='caption' color='textSecondary'>
        {caption}
      </Text>
      <Row gap='xs' paddingY='xxs' wrap>
        <Badge {...statusBadge} />
        {event.isSerious && <Badge icon='alert-triangle' tone='error' label={t('seriousness.true')} />}
      </Row>
    </ListRow>
  )
}

export function AdverseEventRow({ event }: { event: AuthoredAdverseEvent }) {
  const { t } = useTranslation('adverseEvents')
  const navigation = useAppNavigation()
  const isOwn = event.repId === useCurrentUser().id
  const status = getDeliveryStatus(event)
  return (
    <EventSummaryRow
      event={event}
      caption={joinDetails(formatDateTime(event.reportedAt), !isOwn && event.authorName)}
      statusBadge={{ ...STATUS_APPEARANCES[status], label: t(`statuses.${status}.label`) }}
      onPress={() => navigation.navigate('AdverseEventDetail', { eventId: event.id })}
    />
  )
}
