import { useTranslation } from 'react-i18next'
import { Badge, Row, type BadgeProps } from '@/shared/ui'
import type { CallSummary } from '../api/callList'

type CallFlags = Pick<CallSummary, 'isVoided' | 'offLocation' | 'lacksPosition' | 'isLate' | 'syncState'>

/** Renders nothing for a synced call without flags. */
export function CallBadges({ call }: { call: CallFlags }) {
  const { t } = useTranslation('calls')
  const candidates: (BadgeProps | false)[] = [
    call.isVoided && { label: t('flags.voided'), tone: 'error' },
    call.offLocation === true && { label: t('flags.offLocation'), tone: 'warning' },
    call.lacksPosition && { label: t('flags.noPosition'), tone: 'neutral' },
    call.isLate && { label: t('flags.late'), tone: 'info' },
    call.syncState === 'pending' && { label: t('syncState.pending'), tone: 'warning', icon: 'upload-cloud' },
    call.syncState === 'failed' && { label: t('syncState.failed'), tone: 'error', icon: 'alert-circle' },
  ]
  const badges = candidates.filter(badge => badge !== false)
  return (
    badges.length > 0 && (
      <Row gap='xs' wrap>
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    )
  )
}
