import { useTranslation } from 'react-i18next'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'
import styled, { useTheme } from 'styled-components/native'
import { SIGNATURE_SIZE, SIGNATURE_STROKE, SIGNATURE_VIEW_BOX } from '@/entities/sample'
import { radius, spacing } from '@/shared/theme'
import { Text } from '@/shared/ui'
import { appendPoint } from '../model/signaturePath'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const Surface = styled.View`
  aspect-ratio: ${SIGNATURE_SIZE.width / SIGNATURE_SIZE.height};
  border: 1px solid ${({ theme }) => theme.colors.fieldBorder};
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
  overflow: hidden;
`

const Baseline = styled.View`
  position: absolute;
  right: ${spacing.xl}px;
  bottom: ${spacing.lg}px;
  left: ${spacing.xl}px;
  padding-top: ${spacing.sm}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.fieldBorder};
  pointer-events: none;
`

/** Draws on the UI thread, and calls `onChange` with the whole path after each stroke. Remount it to clear it. */
export function SignaturePad({ onChange }: { onChange: (pathData: string) => void }) {
  const { t } = useTranslation('samples')
  const { colors } = useTheme()
  const pathData = useSharedValue('')
  const padWidth = useSharedValue(SIGNATURE_SIZE.width)
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }))

  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      'worklet'
      pathData.set(appendPoint(pathData.get(), 'M', event, padWidth.get()))
    },
    onUpdate: event => {
      'worklet'
      pathData.set(appendPoint(pathData.get(), 'L', event, padWidth.get()))
    },
    onFinalize: () => {
      'worklet'
      scheduleOnRN(onChange, pathData.get())
    },
  })

  return (
    <GestureDetector gesture={gesture}>
      <Surface
        accessible
        role='img'
        aria-label={t('signature.pad')}
        collapsable={false}
        onLayout={event => padWidth.set(event.nativeEvent.layout.width)}
      >
        <Baseline>
          <Text variant='caption' color='textSecondary' align='center' allowFontScaling={false}>
            {t('signature.padHint')}
          </Text>
        </Baseline>
        <Svg width='100%' height='100%' viewBox={SIGNATURE_VIEW_BOX}>
          <AnimatedPath {...SIGNATURE_STROKE} stroke={colors.text} animatedProps={animatedProps} />
        </Svg>
      </Surface>
    </GestureDetector>
  )
}
