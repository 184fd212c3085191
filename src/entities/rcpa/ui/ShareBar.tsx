import { Column, ProgressBar, Row, Text } from '@/shared/ui'
import { computeOwnShare, formatOwnShare, type UnitTotals } from '../model/share'

interface ShareBarProps {
  label: string
  /** Secondary text after `label`. */
  detail?: string
  totals: UnitTotals
}

export function ShareBar({ label, detail, totals }: ShareBarProps) {
  const share = computeOwnShare(totals)
  const shareText = formatOwnShare(totals)
  return (
    <Column gap='xs'>
      <Row gap='sm'>
        <Text flex={1}>
          {label}
          {!!detail && <Text color='textSecondary'>{` · ${detail}`}</Text>}
        </Text>
        <Text variant='label' color={share === null ? 'textSecondary' : 'text'}>
          {shareText}
        </Text>
      </Row>
      <ProgressBar fraction={share ?? 0} accessibilityLabel={`${label}: ${shareText}`} />
    </Column>
  )
}
