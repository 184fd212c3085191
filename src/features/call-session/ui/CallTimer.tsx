import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'
import { getCallSeconds } from '@/entities/call'
import type { Call } from '@/shared/database'
import { formatDuration, formatTimer } from '@/shared/i18n'
import { useCurrentTime } from '@/shared/lib'
import { radius, spacing } from '@/shared/theme'
import { Icon, Row, Text } from '@/shared/ui'

const SECONDS_PER_HOUR = 3600

const Pill = styled(Row)`
  padding: 6px ${spacing.md}px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`

const Digits = styled(Text)`
  font-variant: tabular-nums;
`

/** Holds the clock's state, so that a tick re-renders nothing else. */
export function CallTimer({ call }: { call: Pick<Call, 'checkInAt' | 'checkOutAt'> }) {
  const { t } = useTranslation('calls')
  const seconds = getCallSeconds(call, useCurrentTime(1000))
  return (
    <Pill
      accessible
      role='timer'
      aria-label={t('open.timer', { duration: formatDuration(seconds) })}
      gap='xs'
    >
      <Icon name={call.checkOutAt ? 'stop-circle' : 'clock'} size={14} color='primary' />
      <Digits variant='label' color='primary'>
        {seconds < SECONDS_PER_HOUR ? formatTimer(seconds).padStart(5, '0') : formatDuration(seconds)}
      </Digits>
    </Pill>
  )
}
