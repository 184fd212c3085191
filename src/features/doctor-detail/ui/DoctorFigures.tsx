import { useTranslation } from 'react-i18next'
import { getMonthlyCallTarget } from '@/entities/doctor'
import { formatOwnShare, useUnitTotals } from '@/entities/rcpa'
import { useDatabaseQuery, type Doctor } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { Card, FigureRow, QueryView, SkeletonBlock } from '@/shared/ui'
import { readCallStatistics } from '../api/readCallStatistics'

export function DoctorFigures({ doctor }: { doctor: Doctor }) {
  const { t } = useTranslation('doctors')
  const today = useToday()
  const query = useDatabaseQuery(['doctorCallStatistics', doctor.id, today], executor =>
    readCallStatistics(executor, doctor.id, today),
  )
  const { data: unitTotals } = useUnitTotals({ doctorId: doctor.id })
  return (
    <Card>
      <QueryView query={query} skeleton={<SkeletonBlock $height={42} />}>
        {({ monthCallCount, averageFeedback }) => (
          <FigureRow
            figures={[
              {
                value: t('figures.progress', { monthCallCount, target: getMonthlyCallTarget(doctor) }),
                label: t('figures.monthCalls'),
              },
              {
                value: averageFeedback === null ? t('figures.noValue') : averageFeedback.toFixed(1),
                label: t('figures.averageFeedback'),
              },
              {
                value: unitTotals ? formatOwnShare(unitTotals) : t('figures.noValue'),
                label: t('figures.ownShare'),
              },
            ]}
          />
        )}
      </QueryView>
    </Card>
  )
}
