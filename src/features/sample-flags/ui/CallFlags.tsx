import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation, useDatabaseQuery, type SampleFlag } from '@/shared/database'
import { formatDate } from '@/shared/i18n'
import { getDateRange, joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Banner, Button, showToast } from '@/shared/ui'
import { findReview, reviewCall, type FlaggedCall } from '../api/flags'
import { useFlaggedCalls } from '../model/useFlaggedCalls'

function FlagBanner({ call, flag }: { call: FlaggedCall; flag: SampleFlag }) {
  const { t } = useTranslation('samples')
  const navigation = useAppNavigation()

  function openRelatedCalls() {
    if (flag.lotNumber) {
      navigation.navigate('SampleLot', { product: flag.product, lotNumber: flag.lotNumber })
    } else {
      navigation.navigate('CallList', { doctorId: call.doctorId, range: getDateRange(call.callDate, 'year') })
    }
  }

  return (
    <Banner
      icon='flag'
      tone={call.status === 'open' ? 'error' : 'neutral'}
      title={t(`flags.${flag.kind}.title`, flag)}
      message={t(`flags.${flag.kind}.message`, flag)}
      onPress={openRelatedCalls}
    />
  )
}

/** Displays the flags of `callId` and their review. Renders nothing for a call without flags. */
export function CallFlags({ callId }: { callId: string }) {
  const { t } = useTranslation('samples')
  const user = useCurrentUser()
  const call = useFlaggedCalls(callId).data?.[0]
  const { data: review } = useDatabaseQuery(['sampleReview', callId], executor =>
    findReview(executor, callId),
  )
  const { mutate: saveReview } = useDatabaseMutation(
    (executor, flaggedCall: FlaggedCall) => reviewCall(executor, flaggedCall, user.id),
    { onSuccess: () => showToast(t('flags.reviewSaved')) },
  )
  return (
    call && (
      <>
        {call.flags.map(flag => (
          <FlagBanner key={flag.id} call={call} flag={flag} />
        ))}
        {review && (
          <Banner
            icon='check'
            tone='primary'
            title={t('flags.reviewed')}
            message={joinDetails(review.authorName, formatDate(review.createdAt))}
          />
        )}
        {call.status === 'open' && user.role === 'manager' && (
          <Button
            icon='check'
            label={t('flags.review')}
            variant='secondary'
            onPress={() => saveReview(call)}
          />
        )}
      </>
    )
  )
}
