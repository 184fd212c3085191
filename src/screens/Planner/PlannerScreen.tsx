import moment from 'moment'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { DayPlanner, PlanCalendar, RepField, usePlanOwners, type CalendarUnit } from '@/features/planner'
import { useToday } from '@/shared/lib'
import type { ScreenProps } from '@/shared/navigation'
import { Button, EmptyState, Header, QueryView, Screen, TextButton } from '@/shared/ui'

export function PlannerScreen({ navigation, route: { params } }: ScreenProps<'Planner'>) {
  const { t } = useTranslation(['planner', 'common'])
  const user = useCurrentUser()
  const today = useToday()
  const { date = today, repId = user.id } = params ?? {}
  const [unit, setUnit] = useState<CalendarUnit>('week')
  const ownersQuery = usePlanOwners()
  const planOwners = ownersQuery.data ?? []
  const rep = planOwners.find(owner => owner.id === repId)

  const unitToggle = (
    <TextButton
      icon={unit === 'week' ? 'chevron-down' : 'chevron-up'}
      label={moment(date).format('MMMM')}
      accessibilityLabel={t(`calendar.${unit}.toggle`, { month: moment(date).format('MMMM') })}
      onPress={() => setUnit(unit === 'week' ? 'month' : 'week')}
    />
  )

  return (
    <Screen>
      <Header
        title={t('title')}
        caption={unit === 'month' && repId !== user.id ? rep?.name : undefined}
        actions={rep && unitToggle}
      >
        {rep && (
          <>
            {planOwners.length > 1 && unit === 'week' && (
              <RepField
                reps={planOwners}
                value={repId}
                onChange={value => navigation.setParams({ repId: value })}
              />
            )}
            <PlanCalendar
              repId={repId}
              unit={unit}
              value={date}
              onChange={value => navigation.setParams({ date: value })}
              onDayPress={() => setUnit('week')}
            />
          </>
        )}
      </Header>
      <QueryView query={ownersQuery}>
        {() =>
          rep ? (
            <DayPlanner key={repId} rep={rep} date={date} />
          ) : (
            <EmptyState
              icon='user-x'
              tone='neutral'
              title={t('repNotFound.title')}
              message={t('repNotFound.message')}
            >
              <Button label={t('common:actions.close')} onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  )
}
