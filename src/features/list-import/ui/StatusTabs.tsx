import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { formatNumber } from '@/shared/i18n'
import { radius, spacing, type Tone } from '@/shared/theme'
import { Row, Text, Touchable } from '@/shared/ui'
import type { RowStatus } from '../model/types'

const TABS: { status: RowStatus; tone: Tone }[] = [
  { status: 'new', tone: 'primary' },
  { status: 'duplicate', tone: 'warning' },
  { status: 'invalid', tone: 'error' },
]

const Tab = styled(Touchable)<{ $tone: Tone; $isSelected: boolean }>`
  flex: 1;
  align-items: center;
  padding: ${spacing.md}px ${spacing.xs}px;
  border: 1px solid ${({ theme, $tone, $isSelected }) => theme.colors[$isSelected ? $tone : 'border']};
  border-radius: ${radius.card}px;
  background-color: ${({ theme, $tone, $isSelected }) => ($isSelected ? theme.colors[`${$tone}Tint`] : theme.colors.card)};
`

interface StatusTabsProps {
  getCount: (status: RowStatus) => number
  value: RowStatus
  onChange: (status: RowStatus) => void
}

export function StatusTabs({ getCount, value, onChange }: StatusTabsProps) {
  const { t } = useTranslation('imports')
  return (
    <Row role='tablist' gap='sm' align='stretch'>
      {TABS.map(({ status, tone: statusTone }) => {
        const count = getCount(status)
        const tone = count > 0 ? statusTone : 'neutral'
        const label = t(`review.statuses.${status}`)
        return (
          <Tab
            key={status}
            role='tab'
            aria-label={`${label}: ${formatNumber(count)}`}
            aria-selected={status === value}
            $tone={tone}
            $isSelected={status === value}
            onPress={() => onChange(status)}
          >
            <Text variant='heading' color={tone} maxFontSizeMultiplier={1.3}>
              {formatNumber(count)}
            </Text>
            <Text variant='captionMedium' align='center' maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Tab>
        )
      })}
    </Row>
  )
}
