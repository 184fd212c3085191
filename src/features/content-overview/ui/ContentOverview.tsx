import { useTranslation } from 'react-i18next'
import type { WorkingCopy } from '@/entities/working-copy'
import { useAppNavigation } from '@/shared/navigation'
import { ScrollContent, SectionHeader, TextButton, TwoColumns } from '@/shared/ui'
import { DetailsCard } from './DetailsCard'
import { EditorLinks } from './EditorLinks'
import { PackageFindings } from './PackageFindings'
import { StatusBanner } from './StatusBanner'
import { SummaryCard } from './SummaryCard'

interface ContentOverviewProps {
  item: WorkingCopy
  onReplaceFile: () => void
  onRefresh: () => Promise<unknown>
}

export function ContentOverview({ item, onReplaceFile, onRefresh }: ContentOverviewProps) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  const navigation = useAppNavigation()
  const hasFindings = item.findingGroups.length > 0
  const secondColumn = (
    <>
      {hasFindings && <PackageFindings item={item} />}
      <SectionHeader title={t('details.heading')}>
        <TextButton
          icon='edit-2'
          label={t('common:actions.edit')}
          accessibilityLabel={t('details.edit')}
          onPress={() => navigation.navigate('ContentDetails', { collateralId: item.id })}
        />
      </SectionHeader>
      <DetailsCard item={item} />
      {!hasFindings && <PackageFindings item={item} />}
    </>
  )
  return (
    <ScrollContent isWide onRefresh={onRefresh}>
      <TwoColumns secondColumn={secondColumn}>
        <SummaryCard item={item} />
        <StatusBanner item={item} />
        <EditorLinks item={item} onReplaceFile={onReplaceFile} />
      </TwoColumns>
    </ScrollContent>
  )
}
