import { useTranslation } from 'react-i18next'
import { formatDistance } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { HeroCard } from '@/shared/ui'
import type { DaySummary } from '../model/summarizeDay'

const MIN_DISPLAYED_DISTANCE_M = 50

export function DayHero({ summary }: { summary: DaySummary }) {
  const { t } = useTranslation('home')
  const { pendingPlans, missedPlans, planCount, donePlanCount, unplannedCallCount, remainingDistanceM } =
    summary
  if (planCount === 0) {
    return (
      <HeroCard
        caption={t('hero.caption')}
        headline={t('hero.callsMade', { count: unplannedCallCount })}
        detail={t('hero.noPlans')}
      />
    )
  }
  return (
    <HeroCard
      caption={t('hero.caption')}
      headline={t('hero.progress', { donePlanCount, planCount })}
      detail={joinDetails(
        t('hero.pending', { count: pendingPlans.length }),
        missedPlans.length > 0 && t('hero.missed', { count: missedPlans.length }),
        unplannedCallCount > 0 && t('hero.unplanned', { count: unplannedCallCount }),
        remainingDistanceM >= MIN_DISPLAYED_DISTANCE_M &&
          t('hero.remainingDistance', { distance: formatDistance(remainingDistanceM) }),
      )}
      fraction={donePlanCount / planCount}
    />
  )
}
