import { useTranslation } from 'react-i18next'
import { ClassBadge } from '@/entities/doctor'
import { joinDetails } from '@/shared/lib'
import { ListRow, Text } from '@/shared/ui'
import { listSkipReasons } from '../model/messages'
import type { ImportRow } from '../model/types'

interface PreviewRowProps {
  row: ImportRow
  /** These apply only to a likely duplicate. */
  isIncluded: boolean
  onToggle: () => void
}

export function PreviewRow({ row, isIncluded, onToggle }: PreviewRowProps) {
  const { t } = useTranslation('imports')
  const { rowNumber, status, record } = row
  const isSelectable = row.duplicateOf?.isExact === false
  const contactText = joinDetails(record.address, record.phone)
  return (
    <ListRow
      title={record.name || t('review.noName')}
      titleColor={record.name ? 'text' : 'textSecondary'}
      subtitle={joinDetails(t('review.rowNumber', { rowNumber }), record.specialty, record.clinic)}
      trailing={status === 'new' && record.class && <ClassBadge doctorClass={record.class} />}
      selection={isSelectable ? { role: 'checkbox', isSelected: isIncluded } : undefined}
      onPress={isSelectable ? onToggle : undefined}
    >
      {status !== 'invalid' && !!contactText && (
        <Text variant='caption' color='textSecondary' numberOfLines={2}>
          {contactText}
        </Text>
      )}
      {listSkipReasons(row).map((reason, index) => (
        <Text key={index} color={status === 'invalid' ? 'error' : 'warning'}>
          {reason}
        </Text>
      ))}
    </ListRow>
  )
}
