import { useTranslation } from 'react-i18next'
import type { ScrollViewInstance } from 'react-native'
import { useAnimatedRef } from 'react-native-reanimated'
import { listDayPlans } from '@/entities/call-plan'
import { hasCallHistory } from '@/entities/doctor'
import { useDatabaseQuery, type User } from '@/shared/database'
import { useToday } from '@/shared/lib'
import {
  Button,
  Card,
  EmptyState,
  Footer,
  QueryView,
  ScrollContent,
  TextButton,
  TwoColumns,
  useItemSheet,
} from '@/shared/ui'
import { formatPlanDate } from '../model/calendar'
import { countFreeSlots, fillDay, type Suggestion } from '../model/suggestions'
import { usePlannableDoctors } from '../model/usePlannableDoctors'
import { usePlannerDay, type DayRecords, type PlannerDay } from '../model/usePlannerDay'
import { AddDoctorsButton } from './AddDoctorsButton'
import { DonePlans } from './DonePlans'
import { FillDaySheet } from './FillDaySheet'
import { MissedPlans } from './MissedPlans'
import { PendingPlans } from './PendingPlans'
import { SuggestedDoctors } from './SuggestedDoctors'

function getEmptyReason(day: PlannerDay) {
  if (day.isPast) {
    return 'past'
  }
  if (day.doctors.length === 0) {
    return 'noDoctors'
  }
  if (!day.hasCallHistory) {
    return 'noCallHistory'
  }
  return day.suggestions.length > 0 ? 'withSuggestions' : 'withoutSuggestions'
}

function DayContent(records: DayRecords) {
  const { t } = useTranslation('planner')
  const day = usePlannerDay(records)
  const scrollRef = useAnimatedRef<ScrollViewInstance>()
  const fillSheet = useItemSheet<Suggestion[]>()
  const isEmpty = day.plans.length === 0
  const hasSuggestions = day.suggestions.length > 0
  const canFill = hasSuggestions && countFreeSlots(day.plans) > 0
  const fillAction = {
    label: t(day.isOwnPlan ? 'actions.fillOwnDay' : 'actions.fillDay'),
    onPress: () => fillSheet.open(fillDay(day.dueDoctors, day.plans)),
  }

  return (
    <>
      <ScrollContent ref={scrollRef} isWide={hasSuggestions}>
        <TwoColumns
          isEnabled={hasSuggestions}
          secondColumn={
            <>
              <SuggestedDoctors day={day} action={canFill && !isEmpty && <TextButton {...fillAction} />} />
              <DonePlans day={day} />
            </>
          }
        >
          {isEmpty && (
            <Card>
              <EmptyState
                icon='calendar'
                tone={day.isPast ? 'neutral' : 'primary'}
                title={t('empty.title', { date: formatPlanDate(day.date) })}
                message={t(`empty.${getEmptyReason(day)}`)}
                isCompact
              >
                {canFill && <Button {...fillAction} icon='zap' />}
              </EmptyState>
            </Card>
          )}
          <PendingPlans day={day} scrollRef={scrollRef} />
          <MissedPlans day={day} />
        </TwoColumns>
      </ScrollContent>
      {!day.isPast && (
        <Footer>
          <AddDoctorsButton day={day} isPrimary={!(isEmpty && canFill)} />
        </Footer>
      )}
      {fillSheet.item && <FillDaySheet {...fillSheet.props} day={day} suggestions={fillSheet.item} />}
    </>
  )
}

/** The plans of `rep` on `date`, with the controls to change them. */
export function DayPlanner({ rep, date }: { rep: User; date: string }) {
  const today = useToday()
  const doctorsQuery = usePlannableDoctors(rep)
  const plansQuery = useDatabaseQuery(
    ['dayPlans', rep.id, date, today],
    async executor => ({
      date,
      plans: await listDayPlans(executor, rep.id, date),
      hasCallHistory: await hasCallHistory(executor),
    }),
    { keepsPreviousData: true },
  )
  return (
    <QueryView query={doctorsQuery}>
      {doctors => (
        <QueryView query={plansQuery}>
          {day => <DayContent key={day.date} {...day} repId={rep.id} doctors={doctors} />}
        </QueryView>
      )}
    </QueryView>
  )
}
