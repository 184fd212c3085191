import type { Call } from '@/shared/database'
import { formatDate, formatDuration, i18n } from '@/shared/i18n'
import { getCallSeconds } from './callValues'

export function getDurationFigure(call: Call): { value: string; label: string } {
  return { value: formatDuration(getCallSeconds(call)), label: i18n.t('calls:figures.duration') }
}

export function getNextVisitFigure({ nextVisit }: Call): { value: string; label: string } {
  return {
    value: nextVisit ? formatDate(nextVisit) : i18n.t('calls:figures.notSet'),
    label: i18n.t('calls:figures.nextVisit'),
  }
}
