import { useTranslation } from 'react-i18next'
import { sumBy } from '@/shared/lib'
import { HeroCard } from '@/shared/ui'
import type { MemberDay } from '../api/listMemberDays'

export function ProgressHero({ days, ...texts }: { days: MemberDay[]; caption: string; detail: string }) {
  const { t } = useTranslation('home')
  const planCount = sumBy(days, day => day.planCount)
  const donePlanCount = sumBy(days, day => day.donePlanCount)
  if (planCount === 0) {
    return (
      <HeroCard {...texts} headline={t('hero.callsMade', { count: sumBy(days, day => day.callCount) })} />
    )
  }
  return (
    <HeroCard
      {...texts}
      headline={t('hero.progress', { donePlanCount, planCount })}
      fraction={donePlanCount / planCount}
    />
  )
}
