import { useTranslation } from 'react-i18next'
import { DetailsForm } from '@/features/content-details'
import type { ScreenProps } from '@/shared/navigation'
import { WorkingCopyLayout } from './WorkingCopyLayout'

export function ContentDetailsScreen({ route }: ScreenProps<'ContentDetails'>) {
  const { t } = useTranslation('contentAdmin')
  return (
    <WorkingCopyLayout {...route.params} title={t('details.edit')}>
      {item => <DetailsForm item={item} />}
    </WorkingCopyLayout>
  )
}
