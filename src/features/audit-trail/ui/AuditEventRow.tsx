import { useTranslation } from 'react-i18next'
import { formatDateTime } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { IconTile, ListRow, Text } from '@/shared/ui'
import type { AuditEvent } from '../api/auditEvents'
import { describeEvent } from '../model/describeEvent'
import { summarizeEvent } from '../model/summarizeEvent'

const MAX_SUMMARY_LINE_COUNT = 2

export function AuditEventRow({ event, onPress }: { event: AuditEvent; onPress: () => void }) {
  const { t } = useTranslation('audit')
  const { icon, tone, kindLabel, typeLabel, actorLabel, distanceLabel } = describeEvent(event)
  // A doctor's events are listed under the doctor's name.
  const isDoctor = event.recordType === 'doctor'
  const changeLines = summarizeEvent(event)
  const lines = distanceLabel ? [distanceLabel, ...changeLines] : changeLines
  const hiddenLineCount = lines.length - MAX_SUMMARY_LINE_COUNT
  return (
    <ListRow
      title={isDoctor ? kindLabel : event.recordName}
      subtitle={isDoctor ? undefined : joinDetails(typeLabel, kindLabel)}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={onPress}
    >
      {lines.slice(0, MAX_SUMMARY_LINE_COUNT).map(line => (
        <Text key={line} numberOfLines={2}>
          {line}
        </Text>
      ))}
      <Text variant='caption' color='textSecondary'>
        {joinDetails(
          actorLabel,
          formatDateTime(event.recordedAt),
          hiddenLineCount > 0 && t('moreChanges', { count: hiddenLineCount }),
        )}
      </Text>
    </ListRow>
  )
}
