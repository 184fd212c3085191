import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ClassBadge, DoctorAvatar } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { DOCTOR_CLASSES, type DoctorClass } from '@/shared/database'
import { getToday, groupBy, joinDetails, toggleItem } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import {
  Badge,
  Button,
  CardList,
  Chip,
  ChipScroller,
  EmptyState,
  Footer,
  ListRow,
  QueryView,
  Row,
  Sheet,
  useSheet,
} from '@/shared/ui'
import type { DueDoctor } from '../model/dueDoctors'
import { formatDueReason } from '../model/reasons'
import { useAddPlans } from '../model/useAddPlans'
import { useOwnDueDoctors } from '../model/useOwnDueDoctors'
import { PlanDateForm } from './PlanDateForm'

function SelectableDoctors({ doctors }: { doctors: DueDoctor[] }) {
  const { t } = useTranslation('planner', { keyPrefix: 'due' })
  const { id: repId } = useCurrentUser()
  const dateSheet = useSheet()
  const [classFilter, setClassFilter] = useState<DoctorClass | null>(null)
  const [checkedIds, setCheckedIds] = useState<string[]>([])
  // A checked doctor leaves `doctors` when a sync brings a call or a plan.
  const doctorIds = checkedIds.filter(id => doctors.some(doctor => doctor.id === id))
  const doctorsByClass = groupBy(doctors, doctor => doctor.class)
  const planLabel = t('plan', { count: doctorIds.length })
  const { mutateAsync: addPlans } = useAddPlans(() => {
    dateSheet.close()
    setCheckedIds([])
  })

  const classChips = (
    <ChipScroller>
      {DOCTOR_CLASSES.filter(doctorClass => doctorsByClass.has(doctorClass)).map(doctorClass => (
        <Chip
          key={doctorClass}
          role='checkbox'
          label={t('class', { doctorClass, count: doctorsByClass.get(doctorClass)!.length })}
          isSelected={doctorClass === classFilter}
          onPress={() => setClassFilter(doctorClass === classFilter ? null : doctorClass)}
        />
      ))}
    </ChipScroller>
  )

  const renderRow = (doctor: DueDoctor) => (
    <ListRow
      title={doctor.name}
      subtitle={joinDetails(doctor.specialty, doctor.clinic)}
      leading={<DoctorAvatar doctor={doctor} />}
      selection={{ role: 'checkbox', isSelected: doctorIds.includes(doctor.id) }}
      onPress={() => setCheckedIds(toggleItem(doctorIds, doctor.id))}
    >
      <Row gap='xs' paddingY='xxs' wrap>
        <ClassBadge doctorClass={doctor.class} />
        <Badge tone='warning' label={formatDueReason(doctor)} />
      </Row>
    </ListRow>
  )

  return (
    <>
      <CardList
        items={(classFilter && doctorsByClass.get(classFilter)) ?? doctors}
        getKey={doctor => doctor.id}
        renderRow={renderRow}
        header={classChips}
      />
      <Footer>
        <Button
          label={planLabel}
          icon='calendar'
          flex={1}
          isDisabled={doctorIds.length === 0}
          onPress={dateSheet.open}
        />
      </Footer>
      <Sheet {...dateSheet.props} title={t('chooseDay')}>
        <PlanDateForm
          repId={repId}
          action='plan'
          initialDate={getToday()}
          onSubmit={date => addPlans({ repId, date, doctorIds })}
        />
      </Sheet>
    </>
  )
}

/** Lists the user's due doctors, and plans the selected ones for a date. */
export function DueDoctorList() {
  const { t } = useTranslation('planner', { keyPrefix: 'due' })
  const navigation = useAppNavigation()
  return (
    <QueryView query={useOwnDueDoctors()}>
      {doctors =>
        doctors.length > 0 ? (
          <SelectableDoctors doctors={doctors} />
        ) : (
          <EmptyState icon='check-circle' title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button label={t('openPlanner')} icon='calendar' onPress={() => navigation.replace('Planner')} />
          </EmptyState>
        )
      }
    </QueryView>
  )
}
