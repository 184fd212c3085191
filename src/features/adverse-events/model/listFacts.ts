import moment from 'moment'
import { i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import type { AdverseEventValues } from './adverseEventSchema'

export interface FactSource {
  event: Partial<AdverseEventValues> & { id: string; reportedAt?: string | null }
  authorName: string | null
}

/** Returns the labeled values of a report. An unknown value is empty. */
export function listFacts({ event, authorName }: FactSource): [label: string, value: string | undefined][] {
  const t = i18n.getFixedT(null, 'adverseEvents')
  const { isSerious, patientAgeGroup, patientSex, reporterType } = event
  return [
    [t('fields.product'), event.product],
    [t('fields.description'), event.description],
    [t('fields.isSerious'), typeof isSerious === 'boolean' ? t(`seriousness.${isSerious}`) : ''],
    [
      t('sections.patient'),
      joinDetails(
        patientAgeGroup && t(`ageGroups.${patientAgeGroup}`),
        patientSex && t(`sexes.${patientSex}`),
      ),
    ],
    [
      t('sections.reporter'),
      joinDetails(
        reporterType && t(`reporterTypes.${reporterType}`),
        event.reporterName,
        event.reporterContact,
      ),
    ],
    [t('fields.author'), authorName ?? t('formerAuthor')],
    [t('fields.reportedAt'), event.reportedAt ? moment(event.reportedAt).format('D MMM YYYY, H:mm') : ''],
    // The subject of the server's mail has the same reference.
    [t('fields.reference'), event.id.slice(-8).toUpperCase()],
  ]
}

export function formatReportText(source: FactSource): string {
  const lines = listFacts(source).map(
    ([label, value]) => `${label}: ${value || i18n.t('adverseEvents:notGiven')}`,
  )
  return [i18n.t('adverseEvents:detail.title'), ...lines].join('\n')
}
