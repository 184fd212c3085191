import { Children, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Row, Text, TextButton } from '@/shared/ui'

/** The number of rows that a report's section displays before the user requests all of them. */
export const PREVIEW_ROW_COUNT = 5

interface ReportCardProps {
  title: string
  /** A legend or a control beside the title. */
  accessory?: ReactNode
  /** Displayed if there are no `children`. */
  emptyMessage?: string
  children?: ReactNode
}

/** Collapses the children after the first PREVIEW_ROW_COUNT. */
export function ReportCard({ title, accessory, emptyMessage, children }: ReportCardProps) {
  const { t } = useTranslation('reports')
  const [isExpanded, setIsExpanded] = useState(false)
  const rows = Children.toArray(children)
  return (
    <Card role='group' aria-label={title} gap='sm'>
      <Row gap='sm' justify='space-between' wrap>
        <Text role='heading' variant='rowTitle'>
          {title}
        </Text>
        {accessory}
      </Row>
      {isExpanded ? rows : rows.slice(0, PREVIEW_ROW_COUNT)}
      {rows.length === 0 && <Text color='textSecondary'>{emptyMessage}</Text>}
      {rows.length > PREVIEW_ROW_COUNT && (
        <Row justify='center' paddingY='xs'>
          <TextButton
            label={isExpanded ? t('showFewer') : t('showAll', { count: rows.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Card>
  )
}
