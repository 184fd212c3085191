import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { radius, spacing, themes } from '@/shared/theme'
import { Text } from '@/shared/ui'
import type { CanvasSize, Rectangle } from '../model/hotspotGeometry'
import type { DragPreview } from '../model/useHotspotGestures'

const HANDLE_SIZE = 14
const HANDLE_OFFSET = -8
const HANDLE_POSITIONS = [
  { top: HANDLE_OFFSET, left: HANDLE_OFFSET },
  { top: HANDLE_OFFSET, right: HANDLE_OFFSET },
  { bottom: HANDLE_OFFSET, left: HANDLE_OFFSET },
  { bottom: HANDLE_OFFSET, right: HANDLE_OFFSET },
]

// A slide does not follow the app's theme. Two colors keep the outline visible on any slide.
const { info, card } = themes.light.colors

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: info,
    backgroundColor: `${info}33`,
    boxShadow: `0 0 0 1px ${card}`,
  },
  number: { minWidth: 16, marginRight: spacing.xs, borderRadius: radius.pill, backgroundColor: info },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 2,
    borderColor: info,
    borderRadius: radius.pill,
    backgroundColor: card,
  },
})

interface HotspotOutlineProps {
  index: number
  /** Without it, the outline is visible only while `preview` has its index. */
  rectangle?: Rectangle
  preview: SharedValue<DragPreview | null>
  size: CanvasSize
  isSelected: boolean
}

export function HotspotOutline({ index, rectangle, preview, size, isSelected }: HotspotOutlineProps) {
  const boundsStyle = useAnimatedStyle(() => {
    const dragPreview = preview.get()
    const bounds = dragPreview?.index === index ? dragPreview.rectangle : rectangle
    const { x, y, w, h } = bounds ?? { x: 0, y: 0, w: 0, h: 0 }
    return {
      opacity: bounds ? 1 : 0,
      left: x * size.width,
      top: y * size.height,
      width: w * size.width,
      height: h * size.height,
    }
  })
  return (
    <Animated.View style={[styles.outline, boundsStyle]}>
      <View style={styles.number}>
        <Text variant='captionMedium' color='onHero' align='center' allowFontScaling={false}>
          {index + 1}
        </Text>
      </View>
      {isSelected &&
        HANDLE_POSITIONS.map((position, cornerIndex) => (
          <View key={cornerIndex} style={[styles.handle, position]} />
        ))}
    </Animated.View>
  )
}
