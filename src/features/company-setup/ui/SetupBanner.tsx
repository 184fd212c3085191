import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { useSetupSteps } from '../model/useSetupSteps'

/** Links to the setup guide while one of its steps is not done. */
export function SetupBanner() {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const nextStep = useSetupSteps()?.find(step => !step.isDone)
  return (
    nextStep && (
      <Banner
        icon='flag'
        tone='primary'
        title={t('setup.title')}
        message={t('setup.nextStep', { step: t(`setup.${nextStep.route}.title`) })}
        onPress={() => navigation.navigate('Tabs', { screen: 'People' })}
      />
    )
  )
}
