import { useTranslation } from 'react-i18next'
import { joinDetails } from '@/shared/lib'
import { Column, Text } from '@/shared/ui'
import type { AdverseEventValues } from '../model/adverseEventSchema'

interface AdverseEventFactsProps {
  event: Partial<AdverseEventValues> & { id: string }
  authorName: string | null
}

export function AdverseEventFacts({ event, authorName }: AdverseEventFactsProps) {
  const { t } = useTranslation('adverseEvents')
  const { isSerious, patientAgeGroup, patientSex, reporterType } = event
  const facts = [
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
    // The subject of the server's mail has the same reference.
    [t('fields.reference'), event.id.slice(-8).toUpperCase()],
  ]
  return (
    <Column gap='md'>
      {facts.map(([label, value]) => (
        <Column key={label} gap='xxs'>
          <Text variant='caption' color='textSecondary'>
            {label}
          </Text>
          <Text variant='bodyLarge' color={value ? 'text' : 'textSecondary'} selectable>
            {value || t('notGiven')}
          </Text>
        </Column>
      ))}
    </Column>
  )
}
