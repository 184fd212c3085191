import { View, type ViewProps, type ViewStyle } from 'react-native'
import { spacing, type Spacing } from '@/shared/theme'

export interface StackProps extends ViewProps {
  gap?: Spacing
  padding?: Spacing
  paddingX?: Spacing
  paddingY?: Spacing
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  flex?: number
  wrap?: boolean
}

function Stack(props: StackProps & { direction: 'row' | 'column' }) {
  const {
    direction,
    gap,
    padding,
    paddingX = padding,
    paddingY = padding,
    align,
    justify,
    flex,
    wrap,
    style,
    ...viewProps
  } = props
  const stackStyle: ViewStyle = {
    flexDirection: direction,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: gap && spacing[gap],
    paddingHorizontal: paddingX && spacing[paddingX],
    paddingVertical: paddingY && spacing[paddingY],
    alignItems: align,
    justifyContent: justify,
    flex,
  }
  return <View {...viewProps} style={[stackStyle, style]} />
}

export function Row(props: StackProps) {
  return <Stack direction='row' align='center' {...props} />
}

export function Column(props: StackProps) {
  return <Stack direction='column' {...props} />
}
