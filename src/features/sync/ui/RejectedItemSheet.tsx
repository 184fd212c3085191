import { useTranslation } from 'react-i18next'
import { useDatabase, useDatabaseMutation } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import {
  Banner,
  Button,
  requestConfirmation,
  Sheet,
  showToast,
  Text,
  type SheetVisibility,
} from '@/shared/ui'
import { canDiscardItem, discardRejectedItem } from '../api/resolveItems'
import type { RejectedItem } from '../api/syncItems'
import { ITEM_APPEARANCES } from './itemAppearances'
import { getItemTitle, getRejectionText } from './texts'

export function RejectedItemSheet({ item, ...visibility }: SheetVisibility & { item: RejectedItem }) {
  const { t } = useTranslation('sync', { keyPrefix: 'rejected' })
  const navigation = useAppNavigation()
  const database = useDatabase()
  const discard = useDatabaseMutation(discardRejectedItem, { onSuccess: () => showToast(t('discarded')) })
  const { openForm } = ITEM_APPEARANCES[item.typeName]
  const canCorrect = !!openForm && !item.isDeleted && item.code !== 'forbidden'

  async function correctItem(): Promise<void> {
    visibility.onClose()
    await openForm?.(item.id, navigation, database)
  }

  async function confirmAndDiscard(): Promise<void> {
    visibility.onClose()
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('discardTitle'),
      message: t(item.hasServerRecord ? 'restoreMessage' : 'deleteMessage', { title: getItemTitle(item) }),
      confirmLabel: t('discardConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      discard.mutate(item)
    }
  }

  return (
    <Sheet {...visibility} title={getItemTitle(item)}>
      <Banner icon='alert-circle' tone='error' title={getRejectionText(item)} />
      <Text color='textSecondary'>{t(canCorrect ? 'correctableMessage' : 'message')}</Text>
      {canCorrect && <Button label={t('correct')} icon='edit-2' onPress={correctItem} />}
      {canDiscardItem(item) && <Button label={t('discard')} variant='danger' onPress={confirmAndDiscard} />}
    </Sheet>
  )
}
