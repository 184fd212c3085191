import { styled } from 'styled-components/native'
import { radius, type ColorName } from '@/shared/theme'

const Bar = styled.View<{ $color: ColorName }>`
  height: 8px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`

interface ProgressBarProps {
  fraction: number
  accessibilityLabel: string
  color?: ColorName
}

export function ProgressBar({ fraction, accessibilityLabel, color = 'brand' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, fraction) * 100)
  return (
    <Bar
      accessible
      role='progressbar'
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      $color='neutralTint'
    >
      <Bar $color={color} style={{ width: `${percent}%` }} />
    </Bar>
  )
}
