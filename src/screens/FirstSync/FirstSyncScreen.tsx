import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCurrentUser } from '@/entities/session'
import { useSignOut } from '@/features/sign-out'
import { FirstSyncProgress } from '@/features/sync'
import { Column, Logo, Screen, ScrollContent, Text, TextButton } from '@/shared/ui'

export function FirstSyncScreen() {
  const { t } = useTranslation('sync')
  const insets = useSafeAreaInsets()
  const { email } = useCurrentUser()
  const signOut = useSignOut()
  return (
    <Screen style={{ paddingTop: insets.top }}>
      <ScrollContent>
        <Column align='center' gap='md' paddingY='xl'>
          <Logo size={64} />
          <Text role='heading' variant='title' align='center'>
            {t('firstSync.title')}
          </Text>
          <Text variant='bodyLarge' color='textSecondary' align='center'>
            {t('firstSync.introduction')}
          </Text>
        </Column>
        <FirstSyncProgress />
        <Column align='center' gap='md' paddingY='lg'>
          <Text variant='caption' color='textSecondary' align='center'>
            {t('firstSync.account', { email })}
          </Text>
          <TextButton label={t('signOut.action')} onPress={signOut} />
        </Column>
      </ScrollContent>
    </Screen>
  )
}
