import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { measureRouteM, movePlan, removePlan, savePlanOrder, type PendingPlan } from '@/entities/call-plan'
import { useDatabaseMutation } from '@/shared/database'
import { formatDistance } from '@/shared/i18n'
import { addDays, hasCoordinates, joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { radius } from '@/shared/theme'
import {
  Column,
  SectionHeader,
  Sheet,
  showToast,
  SortableList,
  SortableRow,
  Text,
  TextButton,
  useItemSheet,
  type SheetAction,
  type SheetVisibility,
  type SortableScrollRef,
} from '@/shared/ui'
import { formatPlanDate } from '../model/calendar'
import { describeDoctor } from '../model/reasons'
import { sortByShortestRoute } from '../model/route'
import type { PlannerDay } from '../model/usePlannerDay'
import { PlanDateForm } from './PlanDateForm'

const StopNumber = styled(Column)`
  width: 28px;
  height: 28px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`

function RouteHeader({ day: { plans, pendingPlans, origin } }: { day: PlannerDay }) {
  const { t } = useTranslation('planner')
  const { mutateAsync: saveOrder } = useDatabaseMutation(savePlanOrder)
  const stops = pendingPlans.map(({ id, doctor }) => ({ planId: id, lat: doctor.lat, lng: doctor.lng }))
  const distanceM = measureRouteM(stops, origin)
  const countText = t(stops.length < plans.length ? 'sections.remaining' : 'sections.pending', {
    count: stops.length,
  })

  async function applyShortestOrder() {
    const sortedStops = sortByShortestRoute(stops, origin)
    const gainM = distanceM - measureRouteM(sortedStops, origin)
    if (gainM > 0) {
      await saveOrder(sortedStops.map(stop => stop.planId))
      showToast(
        t(origin ? 'toasts.sortedFromPosition' : 'toasts.sorted', { distance: formatDistance(gainM) }),
      )
    } else {
      showToast(t('toasts.alreadySorted'))
    }
  }

  return (
    <SectionHeader title={joinDetails(countText, distanceM > 0 && formatDistance(distanceM))}>
      {stops.filter(hasCoordinates).length > 1 && (
        <TextButton label={t('actions.shortestOrder')} onPress={applyShortestOrder} />
      )}
    </SectionHeader>
  )
}

function MovePlanSheet({
  day,
  plan,
  ...sheetProps
}: SheetVisibility & { day: PlannerDay; plan: PendingPlan }) {
  const { t } = useTranslation('planner')
  const { mutateAsync: saveMove } = useDatabaseMutation(movePlan, {
    onSuccess(_result, { date }) {
      sheetProps.onClose()
      showToast(t('toasts.moved', { date: formatPlanDate(date) }))
    },
  })
  return (
    <Sheet {...sheetProps} title={t('sheets.move', { name: plan.doctor.name })}>
      <PlanDateForm
        repId={day.repId}
        doctorId={plan.doctor.id}
        action='move'
        initialDate={addDays(day.date, 1)}
        onSubmit={date => saveMove({ planId: plan.id, date })}
      />
    </Sheet>
  )
}

export function PendingPlans({ day, scrollRef }: { day: PlannerDay; scrollRef: SortableScrollRef }) {
  const { t } = useTranslation('planner')
  const navigation = useAppNavigation()
  const moveSheet = useItemSheet<PendingPlan>()
  const { mutate: saveOrder } = useDatabaseMutation(savePlanOrder)
  const { mutate: saveRemoval } = useDatabaseMutation(removePlan, {
    onSuccess: () => showToast(t('toasts.removed')),
  })

  const renderRow = (plan: PendingPlan, moveActions: SheetAction[], index: number) => (
    <SortableRow
      title={plan.doctor.name}
      actions={[
        {
          icon: 'user',
          label: t('actions.openDoctor'),
          onPress: () => navigation.navigate('DoctorDetail', { doctorId: plan.doctor.id }),
        },
        ...moveActions,
        { icon: 'calendar', label: t('actions.move'), onPress: () => moveSheet.open(plan) },
        {
          icon: 'minus-circle',
          label: t('actions.remove'),
          isDestructive: true,
          onPress: () => saveRemoval(plan.id),
        },
      ]}
    >
      <StopNumber align='center' justify='center'>
        <Text variant='captionMedium' color='primary' allowFontScaling={false}>
          {index + 1}
        </Text>
      </StopNumber>
      <Column flex={1} gap='xxs'>
        <Text variant='rowTitle'>{plan.doctor.name}</Text>
        <Text color='textSecondary'>
          {joinDetails(
            describeDoctor(plan.doctor),
            plan.isNextVisit && t('plan.nextVisit'),
            !hasCoordinates(plan.doctor) && t('badges.untagged'),
          )}
        </Text>
      </Column>
    </SortableRow>
  )

  return (
    <>
      {day.pendingPlans.length > 0 && (
        <>
          <RouteHeader day={day} />
          <SortableList
            label={t('sections.list')}
            items={day.pendingPlans}
            scrollRef={scrollRef}
            renderRow={renderRow}
            onReorder={saveOrder}
          />
        </>
      )}
      {moveSheet.item && <MovePlanSheet {...moveSheet.props} day={day} plan={moveSheet.item} />}
    </>
  )
}
