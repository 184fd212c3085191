import Slider from '@react-native-community/slider'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from 'styled-components/native'
import { formatTimer } from '@/shared/i18n'
import { sizes } from '@/shared/theme'
import { Column, Row, Text } from '@/shared/ui'
import type { VideoPlayback } from '../../model/useVideoPlayback'
import { MAX_FONT_SCALE, RoundButton } from './ControlButtons'

const TOGGLE_BUTTONS = {
  playing: { icon: 'pause', labelKey: 'video.pause' },
  paused: { icon: 'play', labelKey: 'video.play' },
  ended: { icon: 'rotate-ccw', labelKey: 'video.replay' },
} as const

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } })

export function VideoControls({
  playback,
  durationSeconds,
}: {
  playback: VideoPlayback
  durationSeconds: number
}) {
  const { t } = useTranslation('presenter')
  const { colors } = useTheme()
  // Progress events must not move the thumb during a drag.
  const [dragStartSeconds, setDragStartSeconds] = useState<number>()
  const { icon, labelKey } = TOGGLE_BUTTONS[playback.status]
  const currentSeconds = playback.status === 'ended' ? durationSeconds : playback.currentSeconds

  function finishDrag(seconds: number) {
    setDragStartSeconds(undefined)
    playback.seekTo(seconds)
  }

  return (
    <Row gap='md'>
      <RoundButton icon={icon} label={t(labelKey)} onPress={playback.togglePlayback} />
      <Column flex={1}>
        <Slider
          accessibilityLabel={t('video.position')}
          aria-valuenow={Math.round(currentSeconds)}
          maximumValue={durationSeconds}
          value={dragStartSeconds ?? currentSeconds}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.text}
          style={styles.slider}
          onSlidingStart={setDragStartSeconds}
          onSlidingComplete={finishDrag}
        />
      </Column>
      <Text variant='captionMedium' maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`${formatTimer(currentSeconds)} / ${formatTimer(durationSeconds)}`}
      </Text>
    </Row>
  )
}
