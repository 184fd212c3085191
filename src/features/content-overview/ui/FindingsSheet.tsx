import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { Column, Divider, Sheet, Text, type SheetVisibility } from '@/shared/ui'
import { formatGroupTitle, formatOmittedCount, formatSourceFiles, type FindingGroup } from '../model/findings'

export function FindingsSheet({ group, ...visibility }: SheetVisibility & { group: FindingGroup }) {
  const { t } = useTranslation('contentAdmin')
  const omittedText = formatOmittedCount(group)
  return (
    <Sheet {...visibility} title={formatGroupTitle(group)}>
      <Text color='textSecondary'>{t(`findings.${group.kind}.advice`)}</Text>
      {group.findings.map(finding => (
        <Fragment key={finding.target}>
          <Divider />
          <Column accessible gap='xxs'>
            <Text variant='label'>{finding.target}</Text>
            <Text variant='caption' color='textSecondary'>
              {formatSourceFiles(finding)}
            </Text>
          </Column>
        </Fragment>
      ))}
      {omittedText !== undefined && <Text color='textSecondary'>{omittedText}</Text>}
    </Sheet>
  )
}
