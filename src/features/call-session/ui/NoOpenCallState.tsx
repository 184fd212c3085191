import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { Button, EmptyState } from '@/shared/ui'

export function NoOpenCallState() {
  const { t } = useTranslation('calls')
  const navigation = useAppNavigation()
  return (
    <EmptyState icon='clock' tone='neutral' title={t('open.noneTitle')} message={t('open.noneMessage')}>
      <Button label={t('open.goHome')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
    </EmptyState>
  )
}
