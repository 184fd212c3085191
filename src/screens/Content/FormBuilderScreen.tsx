import { useTranslation } from 'react-i18next'
import { FormBuilder } from '@/features/content-form-builder'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'
import { WorkingCopyLayout } from './WorkingCopyLayout'

export function FormBuilderScreen({ navigation, route }: ScreenProps<'FormBuilder'>) {
  const { t } = useTranslation('contentAdmin')
  if (route.params) {
    return (
      <WorkingCopyLayout {...route.params} title={t('form.edit')}>
        {item => <FormBuilder item={item} />}
      </WorkingCopyLayout>
    )
  }
  return (
    <Screen>
      <Header title={t('form.create')} />
      <FormBuilder onSaved={collateralId => navigation.replace('ContentItem', { collateralId })} />
    </Screen>
  )
}
