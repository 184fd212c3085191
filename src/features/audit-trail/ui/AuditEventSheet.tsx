import { useTranslation } from 'react-i18next'
import { formatDateTime } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import {
  Banner,
  Column,
  Divider,
  Icon,
  IconTile,
  Row,
  Sheet,
  Text,
  type SheetVisibility,
  type TextProps,
} from '@/shared/ui'
import type { AuditEvent } from '../api/auditEvents'
import { describeEvent } from '../model/describeEvent'
import { listFieldChanges, type FieldChange } from '../model/fieldChanges'

const SHRINKING_STYLE = { flexShrink: 1 }

/** Separates the lines of `text`, such as the hotspots of a slide. */
function ValueText({ text, ...textProps }: TextProps & { text: string }) {
  return (
    <Column gap='sm' style={SHRINKING_STYLE}>
      {text.split('\n').map((line, index) => (
        <Text key={index} {...textProps}>
          {line}
        </Text>
      ))}
    </Column>
  )
}

function FieldChangeView({ label, oldText, newText }: FieldChange) {
  const { t } = useTranslation('audit')
  const hasBothValues = oldText !== null && newText !== null
  return (
    <Column
      accessible
      aria-label={hasBothValues ? t('changeSummary', { label, oldText, newText }) : undefined}
      gap='xxs'
    >
      <Text variant='caption' color='textSecondary'>
        {label}
      </Text>
      <Row gap='sm' wrap>
        {oldText !== null && <ValueText text={oldText} variant='bodyLarge' color='textSecondary' />}
        {hasBothValues && <Icon name='arrow-right' size={16} color='textSecondary' />}
        {newText !== null && <ValueText text={newText} variant='rowTitle' />}
      </Row>
    </Column>
  )
}

export function AuditEventSheet({ event, ...visibility }: SheetVisibility & { event: AuditEvent }) {
  const { t } = useTranslation('audit')
  const { icon, tone, kindLabel, typeLabel, actorLabel, distanceLabel } = describeEvent(event)
  const recordedTime = formatDateTime(event.recordedAt)
  const editedTime = formatDateTime(event.editedAt ?? event.recordedAt)
  // Only the export holds the checksum.
  const changes = listFieldChanges(event).filter(change => change.field !== 'checksum')
  return (
    <Sheet {...visibility} title={event.recordName}>
      <Row gap='md'>
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap='xxs'>
          <Text variant='rowTitle'>{joinDetails(event.recordType !== 'doctor' && typeLabel, kindLabel)}</Text>
          <Text color='textSecondary'>{joinDetails(actorLabel, recordedTime)}</Text>
          {editedTime !== recordedTime && (
            <Text variant='caption' color='textSecondary'>
              {t('editedOnDevice', { time: editedTime })}
            </Text>
          )}
        </Column>
      </Row>
      {distanceLabel ? <Banner icon='navigation' title={distanceLabel} /> : <Divider />}
      {changes.map(change => (
        <FieldChangeView key={change.field} {...change} />
      ))}
    </Sheet>
  )
}
