import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DoctorShareList, RcpaEntryList } from '@/features/report-rcpa'
import type { ScreenProps } from '@/shared/navigation'
import { SegmentedControl } from '@/shared/ui'
import { DrillDownScreen } from './DrillDownScreen'

const ORDERS = ['competitorUnits', 'highestShare', 'lowestShare'] as const

export function ReportRcpaDoctorsScreen({ route: { params } }: ScreenProps<'ReportRcpaDoctors'>) {
  const { t } = useTranslation('reports')
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('competitorUnits')
  const options = ORDERS.map(value => ({ value, label: t(`rcpa.orders.${value}`) }))
  return (
    <DrillDownScreen
      title={t('rcpa.doctorsTitle')}
      scope={params.scope}
      controls={<SegmentedControl options={options} value={order} onChange={setOrder} />}
    >
      <DoctorShareList scope={params.scope} order={order} />
    </DrillDownScreen>
  )
}

export function ReportRcpaEntriesScreen({ route: { params } }: ScreenProps<'ReportRcpaEntries'>) {
  const { t } = useTranslation('reports')
  return (
    <DrillDownScreen title={params.title ?? t('rcpa.entries')} scope={params.scope}>
      <RcpaEntryList {...params} />
    </DrillDownScreen>
  )
}
