import { useTranslation } from 'react-i18next'
import type { Doctor } from '@/shared/database'
import { formatDate } from '@/shared/i18n'
import { hasCoordinates } from '@/shared/lib'
import { useIsLargeText } from '@/shared/theme'
import {
  Column,
  IconTile,
  requestConfirmation,
  Row,
  Sheet,
  showToast,
  Text,
  TextButton,
  useSheet,
} from '@/shared/ui'
import type { TaggableTable } from '../api/saveLocationTag'
import { useLocationTagging } from '../model/useLocationTagging'
import { TaggingProgress } from './TaggingProgress'

interface LocationRowProps {
  table: TaggableTable
  record: Pick<Doctor, 'id' | 'name' | 'address' | 'lat' | 'lng' | 'taggedAt'>
  /** The name of the premises. Without it, the address is the title. */
  title?: string
}

/** Displays the address and tag of a doctor or chemist, with the button that tags the current position. */
export function LocationRow({ table, record, title }: LocationRowProps) {
  const { t } = useTranslation('location')
  const sheet = useSheet()
  const isLargeText = useIsLargeText()
  const { state, startTagging, cancelTagging } = useLocationTagging(table, record.id, ({ accuracyM }) => {
    sheet.close()
    showToast(t('tagging.done', { accuracy: Math.ceil(accuracyM) }))
  })
  const isTagged = hasCoordinates(record)
  const taggedText = record.taggedAt
    ? t('tagging.taggedOn', { date: formatDate(record.taggedAt) })
    : t('tagging.tagged')

  const confirmRetagging = () =>
    requestConfirmation({
      icon: 'map-pin',
      title: t('tagging.retagTitle'),
      message: t('tagging.retagMessage', { name: record.name }),
      confirmLabel: t('tagging.retagConfirm'),
    })

  async function openSheet() {
    if (!isTagged || (await confirmRetagging())) {
      startTagging()
      sheet.open()
    }
  }

  function closeSheet() {
    cancelTagging()
    sheet.close()
  }

  const tagButton = (
    <TextButton
      label={t(isTagged ? 'tagging.retag' : 'tagging.tag')}
      accessibilityLabel={t(isTagged ? 'tagging.retagLocation' : 'tagging.tagLocation')}
      onPress={openSheet}
    />
  )
  return (
    <>
      <Row gap='md' paddingX='lg' paddingY='md'>
        {!isLargeText && <IconTile icon='map-pin' tone={isTagged ? 'primary' : 'neutral'} />}
        <Column flex={1} gap='xxs'>
          <Text variant='rowTitle' selectable>
            {title || record.address || t('tagging.noAddress')}
          </Text>
          {!!title && !!record.address && (
            <Text color='textSecondary' selectable>
              {record.address}
            </Text>
          )}
          <Text variant='caption' color={isTagged ? 'textSecondary' : 'warning'}>
            {isTagged ? taggedText : t('tagging.notTagged')}
          </Text>
          {isLargeText && <Row paddingY='xs'>{tagButton}</Row>}
        </Column>
        {!isLargeText && tagButton}
      </Row>
      <Sheet isOpen={sheet.props.isOpen} onClose={closeSheet} title={t('tagging.tagLocation')}>
        <TaggingProgress state={state} onRetry={startTagging} onClose={closeSheet} />
      </Sheet>
    </>
  )
}
