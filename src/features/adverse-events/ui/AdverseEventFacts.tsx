import { useTranslation } from 'react-i18next'
import { Column, Text } from '@/shared/ui'
import { listFacts, type FactSource } from '../model/listFacts'

export function AdverseEventFacts(source: FactSource) {
  const { t } = useTranslation('adverseEvents')
  return (
    <Column gap='md'>
      {listFacts(source).map(([label, value]) => (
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
