import { memo } from 'react'
import { styled } from 'styled-components/native'
import { ClassBadge, type DoctorSummary } from '@/entities/doctor'
import { joinDetails } from '@/shared/lib'
import { spacing } from '@/shared/theme'
import { ListRow, SkeletonBlock } from '@/shared/ui'
import type { DoctorMetrics } from '../api/readDoctorMetrics'
import { MetricValues } from './Metrics'

const MetricLine = styled.View`
  flex-flow: row wrap;
  align-items: center;
  row-gap: ${spacing.xs}px;
  column-gap: ${spacing.md}px;
  margin-top: ${spacing.xs}px;
`

interface DoctorTargetRowProps {
  doctor: DoctorSummary
  /** Undefined while the metrics load. */
  metrics?: DoctorMetrics
  ownerName?: string
  isSelected: boolean
  onToggle: (doctorId: string) => void
}

export const DoctorTargetRow = memo(
  ({ doctor, metrics, ownerName, isSelected, onToggle }: DoctorTargetRowProps) => (
    <ListRow
      title={doctor.name}
      subtitle={joinDetails(doctor.specialty, ownerName)}
      selection={{ role: 'checkbox', isSelected }}
      isHighlighted={isSelected}
      onPress={() => onToggle(doctor.id)}
    >
      <MetricLine>
        <ClassBadge doctorClass={doctor.class} />
        {metrics ? (
          <MetricValues doctor={doctor} metrics={metrics} />
        ) : (
          <SkeletonBlock $height={14} $width={140} />
        )}
      </MetricLine>
    </ListRow>
  ),
)
