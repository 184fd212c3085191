import { useTranslation } from 'react-i18next'
import type { AdverseEvent } from '@/shared/database'
import { formatDateTime } from '@/shared/i18n'
import { useIsLargeText } from '@/shared/theme'
import {
  Banner,
  Card,
  Column,
  EmptyState,
  IconTile,
  QueryView,
  Row,
  ScrollContent,
  Skeleton,
  Text,
} from '@/shared/ui'
import { getDeliveryStatus, STATUS_APPEARANCES } from '../model/status'
import { useAdverseEvents } from '../model/useAdverseEvents'
import { AdverseEventFacts } from './AdverseEventFacts'

interface DeliveryStepProps {
  label: string
  isDone: boolean
  time: string | null
}

function DeliveryStep({ label, isDone, time }: DeliveryStepProps) {
  const { t } = useTranslation('adverseEvents')
  const isLargeText = useIsLargeText()
  const Container = isLargeText ? Row : Column
  const textAlign = isLargeText ? undefined : 'center'
  return (
    <Container accessible flex={isLargeText ? undefined : 1} gap='sm' align='center'>
      <IconTile icon={isDone ? 'check' : 'clock'} tone={isDone ? 'primary' : 'neutral'} isRound />
      <Column gap='xxs'>
        <Text variant='label' align={textAlign}>
          {label}
        </Text>
        <Text variant='caption' color='textSecondary' align={textAlign}>
          {isDone ? time && formatDateTime(time) : t('detail.notYet')}
        </Text>
      </Column>
    </Container>
  )
}

function DeliveryProgress({ event }: { event: AdverseEvent }) {
  const { t } = useTranslation('adverseEvents')
  const Steps = useIsLargeText() ? Column : Row
  const status = getDeliveryStatus(event)
  const steps = [
    { label: t('detail.saved'), isDone: true, time: event.reportedAt },
    { label: t('statuses.received.label'), isDone: status !== 'pending', time: event.receivedAt },
    { label: t('statuses.forwarded.label'), isDone: status === 'forwarded', time: event.forwardedAt },
  ]
  return (
    <Card gap='lg'>
      <Steps gap='sm' align='flex-start'>
        {steps.map(step => (
          <DeliveryStep key={step.label} {...step} />
        ))}
      </Steps>
      <Banner {...STATUS_APPEARANCES[status]} title={t(`statuses.${status}.message`)} />
    </Card>
  )
}

export function AdverseEventDetail({ eventId }: { eventId: string }) {
  const { t } = useTranslation('adverseEvents', { keyPrefix: 'detail' })
  return (
    <QueryView query={useAdverseEvents({ id: eventId })} skeleton={<Skeleton shape='cards' />}>
      {([event]) =>
        event ? (
          <ScrollContent>
            <DeliveryProgress event={event} />
            <Card>
              <AdverseEventFacts event={event} authorName={event.authorName} />
            </Card>
            <Text variant='caption' color='textSecondary' align='center'>
              {t('followUpHint')}
            </Text>
          </ScrollContent>
        ) : (
          <EmptyState
            icon='activity'
            tone='neutral'
            title={t('notFoundTitle')}
            message={t('notFoundMessage')}
          />
        )
      }
    </QueryView>
  )
}
