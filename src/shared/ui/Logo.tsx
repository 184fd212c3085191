import Svg, { Path, Rect } from 'react-native-svg'
import { useTheme } from 'styled-components/native'

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 64 64'>
      <Rect width={64} height={64} rx={16} fill={colors.brand} />
      <Path
        d='M32 11c-9.4 0-17 7.3-17 16.4C15 39 32 54 32 54s17-15 17-26.6C49 18.3 41.4 11 32 11z'
        fill={colors.onHero}
      />
      <Path d='M32 20.5v14M25 27.5h14' stroke={colors.brand} strokeWidth={5} strokeLinecap='round' />
    </Svg>
  )
}
