import moment from 'moment'
import { createContext, use } from 'react'
import { styled } from 'styled-components/native'
import { getInitials } from '@/shared/lib'
import { radius, type Tone } from '@/shared/theme'
import { Icon, type IconName } from '../Icon'
import { Text } from '../Text'

const Tile = styled.View<{ $tone: Tone; $size: number; $isRound?: boolean }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $isRound }) => ($isRound ? radius.pill : radius.control)}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`

/** While true, `Avatar` and `IconTile` render nothing, which leaves their width to the adjacent text. */
export const HidesDecorationContext = createContext(false)

interface TileProps {
  tone?: Tone
  size?: number
}

export function Avatar({ name, tone = 'primary', size = 44 }: TileProps & { name: string }) {
  if (use(HidesDecorationContext)) {
    return null
  }
  const fontStyle = { fontSize: size * 0.34, lineHeight: size * 0.5 }
  return (
    <Tile aria-hidden $tone={tone} $size={size} $isRound>
      <Text variant='label' color={tone} allowFontScaling={false} style={fontStyle}>
        {getInitials(name)}
      </Text>
    </Tile>
  )
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound,
}: TileProps & { icon: IconName; isRound?: boolean }) {
  if (use(HidesDecorationContext)) {
    return null
  }
  return (
    <Tile $tone={tone} $size={size} $isRound={isRound}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
    </Tile>
  )
}

const MonthText = styled(Text)`
  font-size: 10px;
  line-height: 12px;
`

export function DateTile({ date }: { date: string }) {
  return (
    <Tile $tone='neutral' $size={44}>
      <Text variant='section' color='neutral' allowFontScaling={false}>
        {moment(date).format('D')}
      </Text>
      <MonthText variant='overline' color='neutral' allowFontScaling={false}>
        {moment(date).format('MMM')}
      </MonthText>
    </Tile>
  )
}
