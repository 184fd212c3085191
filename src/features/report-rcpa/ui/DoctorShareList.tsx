import { useTranslation } from 'react-i18next'
import { RecordList, useReportQuery } from '@/entities/report'
import type { ReportScope } from '@/shared/navigation'
import { QueryView } from '@/shared/ui'
import { listDoctorShares, type DoctorOrder, type DoctorShare } from '../api/queries'
import { DoctorShareRow } from './DoctorShareRow'

const getSearchText = (doctor: DoctorShare) => doctor.name

export function DoctorShareList(params: { scope: ReportScope; order: DoctorOrder }) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('doctorShares', params, listDoctorShares)
  return (
    <QueryView query={query}>
      {doctors => (
        <RecordList
          key={params.order}
          items={doctors}
          summary={t('counts.doctors', { count: doctors.length })}
          getKey={doctor => doctor.id}
          getSearchText={getSearchText}
          renderRow={doctor => <DoctorShareRow doctor={doctor} scope={params.scope} />}
        />
      )}
    </QueryView>
  )
}
