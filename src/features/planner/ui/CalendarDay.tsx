import moment from 'moment'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import type { PlanCounts } from '@/entities/call-plan'
import { formatLongDate } from '@/shared/i18n'
import { radius, sizes, spacing, type Tone } from '@/shared/theme'
import { Text, Touchable } from '@/shared/ui'

/** Seven columns leave no room for a larger font. */
export const CalendarText = styled(Text).attrs({
  maxFontSizeMultiplier: 1.2,
  align: 'center',
  numberOfLines: 1,
})``

const Cell = styled(Touchable)`
  flex: 1;
  align-items: center;
  padding: 0 1px;
  opacity: ${({ disabled }) => (disabled ? 0.35 : 1)};
`

const Highlight = styled.View<{ $isSelected: boolean; $isToday: boolean; $isTall: boolean }>`
  width: 100%;
  max-width: 56px;
  align-items: center;
  justify-content: center;
  min-height: ${sizes.touchTarget}px;
  padding: ${({ $isTall }) => ($isTall ? spacing.sm : spacing.xs)}px 0;
  border: 1px solid ${({ theme, $isToday }) => ($isToday ? theme.colors.primary : 'transparent')};
  border-radius: ${({ $isTall }) => ($isTall ? radius.card : radius.control)}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : 'transparent')};
`

const CountPill = styled.View<{ $tone: Tone | null }>`
  min-width: 24px;
  padding: 0 ${spacing.xs}px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $tone }) => ($tone ? theme.colors[`${$tone}Tint`] : 'transparent')};
`

function getCountTone({ planCount, doneCount }: PlanCounts, isPast: boolean): Tone {
  if (!isPast) {
    return 'primary'
  }
  return doneCount < planCount ? 'warning' : 'neutral'
}

interface CalendarDayProps {
  date: string
  today: string
  counts?: PlanCounts
  isSelected: boolean
  isDisabled: boolean
  showsWeekday: boolean
  onPress: () => void
}

export function CalendarDay({
  date,
  today,
  counts,
  isSelected,
  isDisabled,
  showsWeekday,
  onPress,
}: CalendarDayProps) {
  const { t } = useTranslation('planner', { keyPrefix: 'calendar' })
  const { planCount = 0, doneCount = 0 } = counts ?? {}
  const showsResult = date < today && planCount > 0
  const countTone = counts && !isDisabled ? getCountTone(counts, date < today) : null
  const countText = showsResult ? `${doneCount}/${planCount}` : planCount
  // The no-break space gives a day without plans the same height at any font scale.
  const emptyText = showsWeekday ? '–' : '\u00a0'
  const summary = showsResult
    ? t('doneCount', { doneCount, planCount })
    : t('planCount', { count: planCount })
  return (
    <Cell
      role='radio'
      aria-label={`${formatLongDate(date)}: ${summary}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Highlight $isSelected={isSelected} $isToday={date === today} $isTall={showsWeekday}>
        {showsWeekday && (
          <CalendarText variant='caption' color={isSelected ? 'onPrimary' : 'text'}>
            {moment(date).format('ddd')}
          </CalendarText>
        )}
        <CalendarText
          variant={showsWeekday ? 'heading' : 'section'}
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {moment(date).format('D')}
        </CalendarText>
        <CountPill $tone={countTone}>
          <CalendarText
            variant='captionMedium'
            color={countTone ?? (isSelected ? 'onPrimary' : 'textSecondary')}
            adjustsFontSizeToFit
          >
            {countTone ? countText : emptyText}
          </CalendarText>
        </CountPill>
      </Highlight>
    </Cell>
  )
}
