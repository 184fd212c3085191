import { useTranslation } from 'react-i18next'
import type { WorkingCopy } from '@/entities/working-copy'
import { useDeviceServices } from '@/shared/services'
import { MenuRow, RowGroup, SectionHeader, TextButton, useItemSheet, type IconName } from '@/shared/ui'
import { formatFindingsReport, formatGroupTitle, type FindingGroup } from '../model/findings'
import { FindingsSheet } from './FindingsSheet'

const KIND_ICONS: Record<FindingGroup['kind'], IconName> = {
  missingFile: 'file-minus',
  remoteResource: 'globe',
  unsupportedCall: 'slash',
}

/** The layout and the findings of a package. It renders nothing for a single file or a form. */
export function PackageFindings({ item }: { item: WorkingCopy }) {
  const { t } = useTranslation('contentAdmin')
  const { sharing } = useDeviceServices()
  const sheet = useItemSheet<FindingGroup>()
  const { layout, findingGroups } = item
  if (layout === null) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('findings.heading')}>
        {findingGroups.length > 0 && (
          <TextButton
            icon='share-2'
            label={t('findings.share')}
            accessibilityLabel={t('findings.shareLabel')}
            onPress={() => sharing.shareText(formatFindingsReport(item))}
          />
        )}
      </SectionHeader>
      <RowGroup>
        <MenuRow
          icon='package'
          tone='info'
          title={t(`layouts.${layout}.title`)}
          subtitle={t(`layouts.${layout}.hint`)}
        />
        {findingGroups.map(group => (
          <MenuRow
            key={group.kind}
            icon={KIND_ICONS[group.kind]}
            tone='warning'
            title={formatGroupTitle(group)}
            subtitle={t(`findings.${group.kind}.hint`)}
            onPress={() => sheet.open(group)}
          />
        ))}
        {findingGroups.length === 0 && (
          <MenuRow icon='check-circle' title={t('findings.emptyTitle')} subtitle={t('findings.emptyHint')} />
        )}
      </RowGroup>
      {sheet.item && <FindingsSheet {...sheet.props} group={sheet.item} />}
    </>
  )
}
