import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static'
import { useTheme } from 'styled-components/native'
import type { ColorName } from '@/shared/theme'

export type IconName = FeatherIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme()
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />
}
