import { useTranslation } from 'react-i18next'
import { ClassBadge, DoctorAvatar } from '@/entities/doctor'
import { RecordList, useReportQuery } from '@/entities/report'
import { formatDay } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { spacing, useIsLargeText } from '@/shared/theme'
import { Badge, Column, EmptyState, ListRow, QueryView, Row, TextButton } from '@/shared/ui'
import {
  listCalledDoctors,
  listUncalledDoctors,
  type CoverageFilter,
  type UncalledDoctor,
} from '../api/coverage'
import { useOpenCalls } from '../model/useOpenCalls'

const getSearchText = (doctor: { name: string; specialty: string; ownerName?: string | null }) =>
  joinDetails(doctor.name, doctor.specialty, doctor.ownerName)

interface UncalledDoctorRowProps {
  doctor: UncalledDoctor
  showsOwner: boolean
  onPlan: (doctor: UncalledDoctor) => void
}

function UncalledDoctorRow({ doctor, showsOwner, onPlan }: UncalledDoctorRowProps) {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const isLargeText = useIsLargeText()
  const Layout = isLargeText ? Column : Row
  return (
    <Layout>
      <Column flex={isLargeText ? undefined : 1}>
        <ListRow
          title={doctor.name}
          subtitle={joinDetails(doctor.specialty, showsOwner ? doctor.ownerName : doctor.clinic)}
          leading={<DoctorAvatar doctor={doctor} />}
          onPress={() => navigation.navigate('DoctorDetail', { doctorId: doctor.id })}
        >
          <Row gap='xs' wrap>
            <ClassBadge doctorClass={doctor.class} />
            {!!doctor.nextPlanDate && (
              <Badge icon='calendar' tone='primary' label={formatDay(doctor.nextPlanDate)} />
            )}
          </Row>
        </ListRow>
      </Column>
      <Row justify='flex-end' paddingY='sm' style={{ paddingRight: spacing.lg }}>
        <TextButton
          label={t('coverage.plan')}
          icon='plus'
          accessibilityLabel={t('coverage.planDoctor', { name: doctor.name })}
          onPress={() => onPlan(doctor)}
        />
      </Row>
    </Layout>
  )
}

export function UncalledDoctorList({
  onPlan,
  ...filter
}: CoverageFilter & Pick<UncalledDoctorRowProps, 'onPlan'>) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('uncalledDoctors', filter, listUncalledDoctors)
  return (
    <QueryView query={query}>
      {doctors => (
        <RecordList
          items={doctors}
          summary={t('coverage.uncalledCount', { count: doctors.length })}
          getKey={doctor => doctor.id}
          getSearchText={getSearchText}
          renderRow={doctor => (
            <UncalledDoctorRow doctor={doctor} showsOwner={filter.scope.repIds.length > 1} onPlan={onPlan} />
          )}
          emptyState={
            <EmptyState
              icon='check-circle'
              title={t('coverage.completeTitle')}
              message={t('coverage.completeMessage')}
            />
          }
        />
      )}
    </QueryView>
  )
}

export function CalledDoctorList(filter: CoverageFilter) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('calledDoctors', filter, listCalledDoctors)
  const openCalls = useOpenCalls(filter.scope)
  return (
    <QueryView query={query}>
      {doctors => (
        <RecordList
          items={doctors}
          summary={t('coverage.calledCount', { count: doctors.length })}
          getKey={doctor => doctor.id}
          getSearchText={getSearchText}
          renderRow={doctor => (
            <ListRow
              title={doctor.name}
              subtitle={joinDetails(doctor.specialty, formatDay(doctor.lastCallDate))}
              leading={<DoctorAvatar doctor={doctor} />}
              trailing={<Badge tone='primary' label={t('counts.calls', { count: doctor.callCount })} />}
              onPress={() => openCalls({ doctorId: doctor.id })}
            />
          )}
        />
      )}
    </QueryView>
  )
}
