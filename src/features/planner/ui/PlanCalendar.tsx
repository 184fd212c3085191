import moment from 'moment'
import { useTranslation } from 'react-i18next'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'
import { styled } from 'styled-components/native'
import { usePlanCounts } from '@/entities/call-plan'
import { formatDate } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import { spacing } from '@/shared/theme'
import { Column, IconButton, Row, Text, TextButton } from '@/shared/ui'
import { getCalendarRange, listWeeks, shiftDate, type CalendarUnit } from '../model/calendar'
import { CalendarDay, CalendarText } from './CalendarDay'

const SWIPE_ACTIVATION_DISTANCE = 16
const SWIPE_COMMIT_DISTANCE = 40

// The negative margin keeps each day a full touch target at a width of 320.
const Container = styled(Column)`
  margin: -${spacing.sm}px -10px 0;
`

const Toolbar = styled(Row)`
  padding-left: 10px;
`

interface PlanCalendarProps {
  repId: string
  unit: CalendarUnit
  value: string
  onChange: (date: string) => void
  /** Called after `onChange` when the user taps a day, but not when they change the period. */
  onDayPress?: () => void
  disablesPastDates?: boolean
}

/** The week or month of `value`, with the number of plans on each day. */
export function PlanCalendar(props: PlanCalendarProps) {
  const { repId, unit, value, onChange, onDayPress, disablesPastDates = false } = props
  const { t } = useTranslation(['planner', 'common'])
  const today = useToday()
  const range = getCalendarRange(value, unit)
  const weeks = listWeeks(range)
  const { data: planCounts } = usePlanCounts(repId, range)
  const isDisabled = (date: string) => disablesPastDates && date < today

  function shiftPeriod(offset: number) {
    const date = shiftDate(value, offset, unit)
    onChange(isDisabled(date) ? today : date)
  }

  function selectDay(date: string) {
    onChange(date)
    onDayPress?.()
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    failOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      'worklet'
      if (!canceled && Math.abs(translationX) > SWIPE_COMMIT_DISTANCE) {
        scheduleOnRN(shiftPeriod, -Math.sign(translationX))
      }
    },
  })

  const renderDay = (date: string) =>
    date < range.startDate || date > range.endDate ? (
      <Column key={date} flex={1} />
    ) : (
      <CalendarDay
        key={date}
        date={date}
        today={today}
        counts={planCounts?.find(counts => counts.date === date)}
        isSelected={date === value}
        isDisabled={isDisabled(date)}
        showsWeekday={unit === 'week'}
        onPress={() => selectDay(date)}
      />
    )

  return (
    <Container>
      <Toolbar>
        <Text variant='label' flex={1} aria-live='polite'>
          {unit === 'week'
            ? `${formatDate(range.startDate)} – ${formatDate(range.endDate)}`
            : moment(value).format('MMMM YYYY')}
        </Text>
        {value !== today && <TextButton label={t('common:dates.today')} onPress={() => onChange(today)} />}
        <IconButton
          icon='chevron-left'
          label={t(`calendar.${unit}.previous`)}
          isDisabled={disablesPastDates && range.startDate <= today}
          onPress={() => shiftPeriod(-1)}
        />
        <IconButton icon='chevron-right' label={t(`calendar.${unit}.next`)} onPress={() => shiftPeriod(1)} />
      </Toolbar>
      {unit === 'month' && (
        <Row aria-hidden paddingY='xs'>
          {weeks[0]!.map(date => (
            <CalendarText key={date} variant='caption' color='textSecondary' flex={1}>
              {moment(date).format('ddd')}
            </CalendarText>
          ))}
        </Row>
      )}
      <GestureDetector gesture={swipeGesture}>
        <Column role='radiogroup' aria-label={t('calendar.label')}>
          {weeks.map(dates => (
            <Row key={dates[0]}>{dates.map(renderDay)}</Row>
          ))}
        </Column>
      </GestureDetector>
    </Container>
  )
}
