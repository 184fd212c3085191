import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { DayPlan } from '@/entities/call-plan'
import { DoctorAvatar } from '@/entities/doctor'
import type { Call } from '@/shared/database'
import { formatTime } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { formatDistanceTo } from '@/shared/location'
import { useAppNavigation } from '@/shared/navigation'
import type { Coordinates } from '@/shared/services'
import { Badge, ListRow, MenuRow, RowGroup, SectionHeader, TextButton } from '@/shared/ui'

interface PlanSectionProps {
  title: string
  action: ReactNode
  plans: DayPlan[]
  position: Coordinates | null
}

export function PlanSection({ title, action, plans, position }: PlanSectionProps) {
  const { t } = useTranslation('home')
  const navigation = useAppNavigation()
  return (
    <>
      <SectionHeader title={title}>{action}</SectionHeader>
      <RowGroup>
        {plans.length === 0 && <MenuRow icon='flag' tone='neutral' title={t('noLaterPlans')} />}
        {plans.map(({ id, doctor }) => (
          <ListRow
            key={id}
            title={doctor.name}
            subtitle={joinDetails(doctor.specialty, formatDistanceTo(position, doctor))}
            leading={<DoctorAvatar doctor={doctor} />}
            hasChevron
            onPress={() => navigation.navigate('DoctorDetail', { doctorId: doctor.id })}
          />
        ))}
      </RowGroup>
    </>
  )
}

export function DoneSection({ calls }: { calls: Call[] }) {
  const { t } = useTranslation(['home', 'common'])
  const navigation = useAppNavigation()
  if (calls.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('sections.done')}>
        <TextButton label={t('common:actions.seeAll')} onPress={() => navigation.navigate('CallList')} />
      </SectionHeader>
      <RowGroup>
        {calls.map(call => (
          <ListRow
            key={call.id}
            title={call.doctorName}
            subtitle={joinDetails(call.productsDiscussed.join(', '), !call.planId && t('unplanned'))}
            leading={<DoctorAvatar doctor={{ name: call.doctorName, class: call.doctorClass }} />}
            trailing={<Badge icon='check' tone='primary' label={formatTime(call.checkInAt)} />}
            onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
          />
        ))}
      </RowGroup>
    </>
  )
}
