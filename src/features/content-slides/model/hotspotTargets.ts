import { useTranslation } from 'react-i18next'
import { useWorkingCopies, type WorkingCopySlide } from '@/entities/working-copy'
import type { Hotspot } from '@/shared/database'
import { isExpired, joinDetails, useToday } from '@/shared/lib'
import type { Option } from '@/shared/ui'

type HotspotTarget = Pick<Hotspot, 'targetIndex' | 'formId'>

interface TargetOption extends Option {
  target: HotspotTarget
}

/** Returns the `value` of the option for `target`, or an empty string without a target. */
export function getTargetValue({ targetIndex, formId }: HotspotTarget): string {
  return formId ?? String(targetIndex ?? '')
}

/** Returns an option for each of `slides` and for each form that representatives can open. */
export function useTargetOptions(slides: WorkingCopySlide[]): TargetOption[] {
  const { t } = useTranslation(['presenter', 'library'])
  const today = useToday()
  const forms = (useWorkingCopies().data ?? []).filter(
    item =>
      item.format === 'form' && item.status === 'published' && !isExpired(item.publishedExpiryDate, today),
  )
  return [
    ...slides.map(({ index, title }) => ({
      label: joinDetails(t('slide', { index }), title),
      target: { targetIndex: index, formId: null },
    })),
    ...forms.map(({ id, title }) => ({
      label: joinDetails(t('library:types.form'), title),
      target: { targetIndex: null, formId: id },
    })),
  ].map(option => ({ ...option, value: getTargetValue(option.target) }))
}
