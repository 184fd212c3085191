import { useTranslation } from 'react-i18next'
import { formatCollateralType } from '@/entities/collateral'
import { WorkingCopyQueryView, useWorkingCopy } from '@/entities/working-copy'
import { ContentOverview } from '@/features/content-overview'
import { ContentMenu, PublishFooter } from '@/features/content-publishing'
import { ReplaceFileSheet } from '@/features/content-upload'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen, Skeleton, useSheet } from '@/shared/ui'

export function ContentItemScreen({ navigation, route }: ScreenProps<'ContentItem'>) {
  const { t } = useTranslation()
  const query = useWorkingCopy(route.params.collateralId)
  const replaceSheet = useSheet()
  return (
    <Screen>
      <Header
        title={query.data ? formatCollateralType(query.data.type) : t('tabs.Content')}
        actions={query.data && <ContentMenu item={query.data} onDeleted={() => navigation.goBack()} />}
      />
      <WorkingCopyQueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {item => (
          <>
            <ContentOverview item={item} onReplaceFile={replaceSheet.open} onRefresh={query.refetch} />
            <PublishFooter
              item={item}
              onPreview={() => navigation.navigate('ContentPreview', route.params)}
            />
            <ReplaceFileSheet {...replaceSheet.props} item={item} />
          </>
        )}
      </WorkingCopyQueryView>
    </Screen>
  )
}
