import { i18n } from '@/shared/i18n'
import type { ViewerSlide } from './viewer'

export function formatSlideLabel({ index, title }: ViewerSlide): string {
  return title ? i18n.t('presenter:titledSlide', { index, title }) : i18n.t('presenter:slide', { index })
}
