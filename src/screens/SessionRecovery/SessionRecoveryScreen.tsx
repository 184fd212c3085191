import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSessionManager } from '@/entities/session'
import {
  Button,
  Column,
  EmptyState,
  requestConfirmation,
  Screen,
  showErrorToast,
  Text,
  TextButton,
} from '@/shared/ui'

const CONTENT_STYLE = { flexGrow: 1 }

/** Displayed when the keychain or the database cannot be read. Erasing needs to know whose data it is. */
export function SessionRecoveryScreen({ canErase }: { canErase: boolean }) {
  const { t } = useTranslation(['sync', 'common'])
  const insets = useSafeAreaInsets()
  const sessionManager = useSessionManager()

  async function retryRestore(): Promise<void> {
    await sessionManager.restoreSession()
    const state = sessionManager.store.getState()
    if (state.status === 'restoreFailed') {
      showErrorToast(state.error)
    }
  }

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('recovery.eraseTitle'),
      message: t('recovery.eraseMessage'),
      confirmLabel: t('recovery.eraseConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await sessionManager.abandonRestore({ deletesUserData: true })
    }
  }

  return (
    <Screen style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        <EmptyState icon='database' tone='error' title={t('recovery.title')} message={t('recovery.message')}>
          <Button label={t('common:actions.retry')} icon='refresh-cw' onPress={retryRestore} />
          <Button
            label={t('recovery.signIn')}
            variant='secondary'
            onPress={() => sessionManager.abandonRestore({ deletesUserData: false })}
          />
        </EmptyState>
        {canErase && (
          <Column align='center' gap='md' padding='lg'>
            <Text variant='caption' color='textSecondary' align='center'>
              {t('recovery.eraseHint')}
            </Text>
            <TextButton label={t('recovery.erase')} color='error' onPress={confirmAndErase} />
          </Column>
        )}
      </ScrollView>
    </Screen>
  )
}
