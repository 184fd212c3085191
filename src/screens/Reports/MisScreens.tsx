import { useState, type ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { PlanDoctorSheet } from '@/features/planner'
import {
  CalledDoctorList,
  PlanList,
  SampleList,
  UncalledDoctorList,
  WorkingDayList,
} from '@/features/report-mis'
import type { ScreenProps } from '@/shared/navigation'
import { SegmentedControl, useItemSheet } from '@/shared/ui'
import { DrillDownScreen } from './DrillDownScreen'

const COVERAGE_SEGMENTS = ['uncalled', 'called'] as const
const PLAN_SEGMENTS = ['all', 'done', 'missed', 'planned'] as const

export function ReportCoverageScreen({ route: { params } }: ScreenProps<'ReportCoverage'>) {
  const { t } = useTranslation('reports')
  const { scope, doctorClass } = params
  const [segment, setSegment] = useState<(typeof COVERAGE_SEGMENTS)[number]>('uncalled')
  const planSheet = useItemSheet<ComponentProps<typeof PlanDoctorSheet>['doctor']>()
  const options = COVERAGE_SEGMENTS.map(value => ({ value, label: t(`coverage.${value}`) }))
  return (
    <DrillDownScreen
      title={doctorClass ? t('coverage.classTitle', { doctorClass }) : t('mis.coverage')}
      scope={scope}
      controls={<SegmentedControl options={options} value={segment} onChange={setSegment} />}
    >
      {segment === 'called' ? (
        <CalledDoctorList {...params} />
      ) : (
        <UncalledDoctorList {...params} onPlan={planSheet.open} />
      )}
      {planSheet.item && <PlanDoctorSheet {...planSheet.props} doctor={planSheet.item} />}
    </DrillDownScreen>
  )
}

export function ReportPlansScreen({ route: { params } }: ScreenProps<'ReportPlans'>) {
  const { t } = useTranslation('reports')
  const [segment, setSegment] = useState<(typeof PLAN_SEGMENTS)[number]>('all')
  const options = PLAN_SEGMENTS.map(value => ({ value, label: t(`plans.${value}`) }))
  return (
    <DrillDownScreen
      title={t('mis.plans')}
      scope={params.scope}
      controls={<SegmentedControl options={options} value={segment} onChange={setSegment} />}
    >
      <PlanList scope={params.scope} status={segment === 'all' ? undefined : segment} />
    </DrillDownScreen>
  )
}

export function ReportSamplesScreen({ route: { params } }: ScreenProps<'ReportSamples'>) {
  const { t } = useTranslation('reports')
  const { scope, product } = params
  return (
    <DrillDownScreen title={product ? t('mis.productSamples', { product }) : t('mis.samples')} scope={scope}>
      <SampleList {...params} />
    </DrillDownScreen>
  )
}

export function ReportWorkingDaysScreen({ route: { params } }: ScreenProps<'ReportWorkingDays'>) {
  const { t } = useTranslation('reports')
  return (
    <DrillDownScreen title={t('mis.workingDays')} scope={params.scope}>
      <WorkingDayList scope={params.scope} />
    </DrillDownScreen>
  )
}
