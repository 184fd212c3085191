import { i18n } from '@/shared/i18n'
import { QUESTION_KINDS } from '../model/formSchema'

const KIND_ICONS = {
  text: 'type',
  singleChoice: 'check-circle',
  multipleChoice: 'check-square',
  rating: 'star',
} as const

export function getKindOptions() {
  return QUESTION_KINDS.map(kind => ({
    value: kind,
    icon: KIND_ICONS[kind],
    label: i18n.t(`contentAdmin:form.kinds.${kind}.label`),
    description: i18n.t(`contentAdmin:form.kinds.${kind}.description`),
  }))
}
