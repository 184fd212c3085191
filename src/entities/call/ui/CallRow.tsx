import { useTranslation } from 'react-i18next'
import { formatDuration, formatTime } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, DateTile, ListRow, Row } from '@/shared/ui'
import type { CallSummary } from '../api/callList'
import { getCallSeconds } from '../model/callValues'
import { CallBadges } from './CallBadges'

interface CallRowProps {
  call: CallSummary
  /** For a list that spans doctors. Otherwise the title is the discussed products. */
  showsDoctor?: boolean
  showsRep?: boolean
}

/** Opens the call's detail when pressed. */
export function CallRow({ call, showsDoctor, showsRep }: CallRowProps) {
  const { t } = useTranslation('calls')
  const navigation = useAppNavigation()
  const products = call.productsDiscussed.join(', ')
  const figures = joinDetails(
    call.sampleCount > 0 && t('sampleCount', { count: call.sampleCount }),
    formatDuration(getCallSeconds(call)),
  )
  const details = showsDoctor ? joinDetails(formatTime(call.checkInAt), products) : call.note || figures
  return (
    <ListRow
      title={showsDoctor ? call.doctorName : products}
      subtitle={joinDetails(showsRep && call.repName, details)}
      leading={<DateTile date={call.callDate} />}
      trailing={
        <Row role='img' aria-label={t('feedbackOutOfFive', { score: call.feedbackScore })}>
          <Badge
            icon='star'
            label={String(call.feedbackScore)}
            tone={call.isVoided ? 'neutral' : 'primary'}
          />
        </Row>
      }
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
    >
      <CallBadges call={call} />
    </ListRow>
  )
}
