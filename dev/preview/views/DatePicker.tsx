import moment, { type Moment } from 'moment'
import { useState } from 'react'
import { styled } from 'styled-components/native'
import { addDays, getDateRange, getToday, toDateString } from '@/shared/lib'
import type { DatePickerProps } from '@/shared/services'
import { radius, sizes, spacing } from '@/shared/theme'
import { Column, IconButton, Row, Text, Touchable } from '@/shared/ui'

const Calendar = styled.View`
  width: 100%;
  max-width: 400px;
  margin-top: ${spacing.sm}px;
  padding: ${spacing.sm}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`

const DayButton = styled(Touchable)<{ $isSelected: boolean; $isToday: boolean }>`
  width: 100%;
  max-width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border: 1px solid ${({ theme, $isToday }) => ($isToday ? theme.colors.primary : 'transparent')};
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : 'transparent')};
  opacity: ${({ disabled }) => (disabled ? 0.3 : 1)};
`

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']

/** Returns the Monday of each week that overlaps `month`. */
function listWeekStarts(month: Moment): string[] {
  const { startDate, endDate } = getDateRange(toDateString(month), 'month')
  const weekStarts = []
  for (let date = getDateRange(startDate, 'isoWeek').startDate; date <= endDate; date = addDays(date, 7)) {
    weekStarts.push(date)
  }
  return weekStarts
}

export function DatePicker({ value, minimumDate, maximumDate, onSelect }: DatePickerProps) {
  const [month, setMonth] = useState(() => moment(value))
  const previousMonth = month.clone().subtract(1, 'month')
  const nextMonth = month.clone().add(1, 'month')

  const isOutOfRange = (time: Moment, unit: 'day' | 'month') =>
    Boolean(
      (minimumDate && time.isBefore(minimumDate, unit)) || (maximumDate && time.isAfter(maximumDate, unit)),
    )

  const renderDay = (date: string) => (
    <Column key={date} flex={1} align='center'>
      {month.isSame(date, 'month') && (
        <DayButton
          aria-label={moment(date).format('D MMMM YYYY')}
          disabled={isOutOfRange(moment(date), 'day')}
          $isSelected={date === value}
          $isToday={date === getToday()}
          onPress={() => onSelect(date)}
        >
          <Text
            variant={date === value ? 'section' : 'bodyLarge'}
            color={date === value ? 'onPrimary' : 'text'}
          >
            {moment(date).date()}
          </Text>
        </DayButton>
      )}
    </Column>
  )

  return (
    <Calendar role='group' aria-label='Calendar'>
      <Row>
        <Column flex={1} paddingX='md'>
          <Text role='heading' variant='section'>
            {month.format('MMMM YYYY')}
          </Text>
        </Column>
        <IconButton
          icon='chevron-left'
          color='primary'
          label='Previous month'
          isDisabled={isOutOfRange(previousMonth, 'month')}
          onPress={() => setMonth(previousMonth)}
        />
        <IconButton
          icon='chevron-right'
          color='primary'
          label='Next month'
          isDisabled={isOutOfRange(nextMonth, 'month')}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row paddingY='xs'>
        {WEEKDAY_NAMES.map(name => (
          <Text key={name} variant='captionMedium' color='textSecondary' align='center' flex={1}>
            {name}
          </Text>
        ))}
      </Row>
      {listWeekStarts(month).map(weekStart => (
        <Row key={weekStart}>{WEEKDAY_NAMES.map((_, index) => renderDay(addDays(weekStart, index)))}</Row>
      ))}
    </Calendar>
  )
}
