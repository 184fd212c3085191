import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import type { WorkingCopySlide } from '@/entities/working-copy'
import { radius, shadows } from '@/shared/theme'
import { Column } from '@/shared/ui'
import { useHotspotGestures, type HotspotGestureOptions } from '../model/useHotspotGestures'
import { HotspotOutline } from './HotspotOutline'

/** Leaves an area below a portrait page in which a drag scrolls the form. */
const MAX_HEIGHT_FRACTION = 0.55

const SlideSurface = styled.View`
  overflow: hidden;
  pointer-events: none;
  border-radius: ${radius.badge}px;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`

interface HotspotCanvasProps extends HotspotGestureOptions {
  slide: WorkingCopySlide
  /** The slide's content. It fills the canvas and receives no touches. */
  children: ReactNode
}

export function HotspotCanvas({ slide, children, ...options }: HotspotCanvasProps) {
  const { t } = useTranslation('presenter')
  const frame = useSafeAreaFrame()
  const [maxWidth, setMaxWidth] = useState(0)
  const scale = Math.min(maxWidth / slide.width, (frame.height * MAX_HEIGHT_FRACTION) / slide.height)
  const size = { width: slide.width * scale, height: slide.height * scale }
  const { gesture, preview } = useHotspotGestures(options, size)
  // The last outline displays a hotspot while it is being drawn.
  const outlines = [...options.rectangles, undefined]

  return (
    <Column align='center' onLayout={event => setMaxWidth(event.nativeEvent.layout.width)}>
      <View style={size}>
        <SlideSurface aria-hidden style={[StyleSheet.absoluteFill, shadows.card]}>
          {children}
        </SlideSurface>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role='img'
            aria-label={t('slide', { index: slide.index })}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {outlines.map((rectangle, index) => (
              <HotspotOutline
                key={index}
                index={index}
                rectangle={rectangle}
                preview={preview}
                size={size}
                isSelected={index === options.selectedIndex}
              />
            ))}
          </View>
        </GestureDetector>
      </View>
    </Column>
  )
}
