import { useTranslation } from 'react-i18next'
import { useIsLargeText } from '@/shared/theme'
import { Column, Row, Text } from '@/shared/ui'

/** One detail of an item. `value` moves below `label` when the text is large. */
export function DetailRow({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation('library')
  const isLargeText = useIsLargeText()
  const Container = isLargeText ? Column : Row
  return (
    <Container accessible gap={isLargeText ? 'none' : 'lg'} align='flex-start'>
      <Text color='textSecondary'>{label}</Text>
      <Text
        variant={value ? 'label' : 'body'}
        color={value ? 'text' : 'textSecondary'}
        {...(!isLargeText && { align: 'right', flex: 1 })}
      >
        {value || t('details.notSet')}
      </Text>
    </Container>
  )
}
