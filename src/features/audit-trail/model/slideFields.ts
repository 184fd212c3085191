import type { Slide } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import type { AuditEvent } from '../api/auditEvents'

const SLIDE_FIELD_PATTERN = /^slides\.(\d+)\.(title|topics|hotspots|formFields)$/

type SlideProperty = 'title' | 'topics' | 'hotspots' | 'formFields'

/** Parses a field such as `slides.3.title`. Returns null for any other field. */
export function parseSlideField(
  field: string,
): { index: number; property: SlideProperty; label: string } | null {
  const match = SLIDE_FIELD_PATTERN.exec(field)
  if (!match) {
    return null
  }
  const property = match[2] as SlideProperty
  const index = Number(match[1])
  return { index, property, label: i18n.t(`audit:slideFields.${property}`, { number: index }) }
}

export function formatHotspot(
  { x, y, w, h, targetIndex, formId }: Slide['hotspots'][number],
  names: AuditEvent['names'],
): string {
  const [left, top, width, height] = [x, y, w, h].map(fraction => Math.round(fraction * 100))
  const target = formId
    ? i18n.t('audit:hotspot.form', { title: names[formId] ?? i18n.t('audit:hotspot.deletedForm') })
    : i18n.t('audit:hotspot.slide', { number: targetIndex })
  return i18n.t('audit:hotspot.summary', { target, left, top, width, height })
}

export function formatFormField({ kind, question, options }: Slide['formFields'][number]): string {
  return i18n.t(`audit:questions.${kind}`, { question, options: options?.join(' / ') })
}
