import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, HeroCard, MenuRow, RowGroup } from '@/shared/ui'
import { useSetupSteps } from '../model/useSetupSteps'

const ICONS = { Catalog: 'package', Territories: 'map', PersonForm: 'user-plus' } as const

/** Displays the setup steps until all are done, and `children` after that. */
export function SetupGuide({ children }: { children: ReactNode }) {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const steps = useSetupSteps()
  if (!steps) {
    return null
  }
  const nextStep = steps.find(step => !step.isDone)
  if (!nextStep) {
    return children
  }
  const doneCount = steps.filter(step => step.isDone).length
  return (
    <>
      <HeroCard
        caption={t('setup.title')}
        headline={t('setup.progress', { doneCount, stepCount: steps.length })}
        detail={t('setup.detail')}
        fraction={doneCount / steps.length}
      />
      <RowGroup>
        {steps.map(({ route, isDone }) => (
          <MenuRow
            key={route}
            icon={isDone ? 'check' : ICONS[route]}
            tone={isDone || route === nextStep.route ? 'primary' : 'neutral'}
            title={t(`setup.${route}.title`)}
            subtitle={isDone ? t('setup.done') : t(`setup.${route}.detail`)}
            trailing={route === nextStep.route && <Badge tone='primary' label={t('setup.next')} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </>
  )
}
