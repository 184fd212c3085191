import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { styled } from 'styled-components/native'
import { spacing } from '@/shared/theme'
import type { ControlsVisibility } from '../../model/useControlsVisibility'
import { RoundButton } from './ControlButtons'

const DIMMED_OPACITY = 0.55

const styles = StyleSheet.create({ usable: { pointerEvents: 'box-none' }, inert: { pointerEvents: 'none' } })

const RevealButtonArea = styled.View`
  position: absolute;
  right: ${spacing.sm}px;
  bottom: ${spacing.sm}px;
  opacity: ${DIMMED_OPACITY};
`

interface ControlsLayerProps {
  controls: ControlsVisibility
  /** Controls that cover none of the slide only dim, and stay usable. */
  clearsSlide: boolean
  children: ReactNode
}

export function ControlsLayer({ controls, clearsSlide, children }: ControlsLayerProps) {
  const { t } = useTranslation('presenter')
  const { progress } = controls
  const isUsable = controls.isVisible || clearsSlide
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [clearsSlide ? DIMMED_OPACITY : 0, 1]),
  }))
  return (
    <>
      <Animated.View
        aria-hidden={!isUsable}
        style={[StyleSheet.absoluteFill, isUsable ? styles.usable : styles.inert, fadeStyle]}
        onTouchStart={controls.showControls}
      >
        {children}
      </Animated.View>
      {/* For screen readers, and for an HTML slide that handles every tap itself. */}
      {!isUsable && (
        <RevealButtonArea>
          <RoundButton icon='chevron-up' label={t('showControls')} onPress={controls.pinControls} />
        </RevealButtonArea>
      )}
    </>
  )
}
