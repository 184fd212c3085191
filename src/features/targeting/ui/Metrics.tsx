import { useTranslation } from 'react-i18next'
import { getMonthlyCallTarget } from '@/entities/doctor'
import { formatOwnShare } from '@/entities/rcpa'
import { Icon, Row, Text } from '@/shared/ui'
import type { DoctorWithMetrics } from '../model/selectRows'

const METRICS = [
  { name: 'calls', icon: 'clipboard' },
  { name: 'feedback', icon: 'star' },
  { name: 'share', icon: 'pie-chart' },
] as const

export function MetricLegend() {
  const { t } = useTranslation('team')
  return (
    <Row aria-hidden gap='md' wrap>
      {METRICS.map(({ name, icon }) => (
        <Row key={name} gap='xs'>
          <Icon name={icon} size={12} color='textSecondary' />
          <Text variant='caption' color='textSecondary'>
            {t(`targeting.metrics.${name}`)}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

export function MetricValues({ doctor, metrics }: DoctorWithMetrics) {
  const { t } = useTranslation('team', { keyPrefix: 'targeting' })
  const target = getMonthlyCallTarget(doctor)
  const values = {
    calls: t('calls', { callCount: metrics.monthCallCount, target }),
    feedback: metrics.averageFeedback === null ? t('noValue') : metrics.averageFeedback.toFixed(1),
    share: formatOwnShare(metrics),
  }
  const colors = {
    calls: metrics.monthCallCount >= target ? 'primary' : 'text',
    feedback: metrics.averageFeedback === null ? 'textSecondary' : 'text',
    share: metrics.totalUnits === 0 ? 'textSecondary' : 'text',
  } as const
  return METRICS.map(({ name, icon }) => (
    <Row key={name} role='img' aria-label={`${t(`metrics.${name}`)}: ${values[name]}`} gap='xs'>
      <Icon name={icon} size={14} color='textSecondary' />
      <Text variant='label' color={colors[name]}>
        {values[name]}
      </Text>
    </Row>
  ))
}
