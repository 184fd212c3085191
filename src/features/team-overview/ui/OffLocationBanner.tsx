import { useTranslation } from 'react-i18next'
import { useCallCounts } from '@/entities/call'
import { addDays, useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'

// The range includes earlier days, because a call may sync long after its check-in.
const RANGE_DAY_COUNT = 7

/** Counts the recent off-location calls of `repId`, or of everyone, and opens their list. */
export function OffLocationBanner({ repId }: { repId?: string }) {
  const { t } = useTranslation('team')
  const navigation = useAppNavigation()
  const today = useToday()
  const range = { startDate: addDays(today, 1 - RANGE_DAY_COUNT), endDate: today }
  const filter = { repId, range, isOffLocation: true }
  const count = useCallCounts(filter).data?.callCount ?? 0
  return (
    count > 0 && (
      <Banner
        icon='map-pin'
        title={t('offLocation.title', { count })}
        message={t('offLocation.message', { dayCount: RANGE_DAY_COUNT })}
        onPress={() => navigation.navigate('CallList', filter)}
      />
    )
  )
}
