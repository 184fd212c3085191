import { useTranslation } from 'react-i18next'
import { useSessionManager } from '@/entities/session'
import { countUnsentItems } from '@/entities/sync-record'
import { calls, isDraftCall, useDatabase } from '@/shared/database'
import { requestConfirmation, showErrorToast } from '@/shared/ui'

/** Returns a function that signs out after a confirmation, which warns about unsent work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('sync', { keyPrefix: 'signOut' })
  const sessionManager = useSessionManager()
  const { reader } = useDatabase()

  async function confirmAndSignOut(): Promise<void> {
    const { pendingCount, rejectedCount } = await countUnsentItems(reader)
    const count = pendingCount + rejectedCount + (await reader.$count(calls, isDraftCall))
    const isConfirmed = await requestConfirmation({
      ...(count > 0
        ? {
            icon: 'upload-cloud',
            title: t('unsentTitle', { count }),
            message: t('unsentMessage', { count }),
            confirmLabel: t('unsentConfirm'),
          }
        : { icon: 'log-out', title: t('title'), message: t('message'), confirmLabel: t('action') }),
      cancelLabel: t('cancel'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await sessionManager.signOut()
    }
  }

  return () => confirmAndSignOut().catch(showErrorToast)
}
