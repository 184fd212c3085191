import { useTranslation } from 'react-i18next'
import { VersionList } from '@/features/content-publishing'
import type { ScreenProps } from '@/shared/navigation'
import { WorkingCopyLayout } from './WorkingCopyLayout'

export function ContentVersionsScreen({ route }: ScreenProps<'ContentVersions'>) {
  const { t } = useTranslation('contentAdmin')
  return (
    <WorkingCopyLayout {...route.params} title={t('versions.title')}>
      {(item, refetchItem) => <VersionList item={item} onRefresh={refetchItem} />}
    </WorkingCopyLayout>
  )
}
