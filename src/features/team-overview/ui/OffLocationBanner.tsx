import { useTranslation } from 'react-i18next'
import { useCallCounts } from '@/entities/call'
import { getDateRange, useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'

/** Counts today's off-location calls of `repId`, or of everyone, and opens their list. */
export function OffLocationBanner({ repId }: { repId?: string }) {
  const { t } = useTranslation('team')
  const navigation = useAppNavigation()
  const filter = { repId, range: getDateRange(useToday(), 'day'), isOffLocation: true }
  const count = useCallCounts(filter).data?.callCount ?? 0
  return (
    count > 0 && (
      <Banner
        icon='map-pin'
        title={t('offLocation.title', { count })}
        message={t('offLocation.message')}
        onPress={() => navigation.navigate('CallList', filter)}
      />
    )
  )
}
