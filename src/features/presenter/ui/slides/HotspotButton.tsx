import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Pressable } from 'react-native-gesture-handler'
import type { Hotspot } from '@/shared/database'
import { radius, sizes, themes } from '@/shared/theme'
import type { Size } from '../../model/stageLayout'

const styles = StyleSheet.create({
  hotspot: { position: 'absolute', borderRadius: radius.badge },
  pressed: { backgroundColor: themes.dark.colors.neutral, opacity: 0.35 },
})

const computeHitSlop = (length: number) => Math.max(0, (sizes.touchTarget - length) / 2)

interface HotspotButtonProps {
  hotspot: Hotspot
  slideSize: Size
  onNavigate: (slideIndex: number) => void
  onOpenForm: (formId: string) => void
}

/** Uses the gesture handler's `Pressable`, so that a swipe that starts on the hotspot cancels the press. */
export function HotspotButton({ hotspot, slideSize, onNavigate, onOpenForm }: HotspotButtonProps) {
  const { t } = useTranslation('presenter')
  const { formId, targetIndex } = hotspot
  const bounds = {
    left: hotspot.x * slideSize.width,
    top: hotspot.y * slideSize.height,
    width: hotspot.w * slideSize.width,
    height: hotspot.h * slideSize.height,
  }
  const slopX = computeHitSlop(bounds.width)
  const slopY = computeHitSlop(bounds.height)

  function openTarget() {
    if (formId) {
      onOpenForm(formId)
    } else if (targetIndex) {
      onNavigate(targetIndex)
    }
  }

  return (
    <Pressable
      role='button'
      aria-label={formId ? t('hotspot.openForm') : t('hotspot.goToSlide', { index: targetIndex })}
      hitSlop={{ left: slopX, right: slopX, top: slopY, bottom: slopY }}
      style={({ pressed }) => [styles.hotspot, bounds, pressed && styles.pressed]}
      onPress={openTarget}
    />
  )
}
