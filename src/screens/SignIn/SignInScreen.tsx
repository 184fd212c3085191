import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { useSessionState } from '@/entities/session'
import { SignInForm } from '@/features/sign-in'
import { spacing } from '@/shared/theme'
import { Banner, Column, FormContent, Logo, Screen, Text } from '@/shared/ui'

const Panel = styled(Column)`
  width: 100%;
  max-width: 420px;
  align-self: center;
  padding: ${spacing.xxxl}px ${spacing.sm}px 0;
`

export function SignInScreen() {
  const { t } = useTranslation(['accounts', 'errors'])
  const insets = useSafeAreaInsets()
  const state = useSessionState()
  const endReason = state.status === 'signedOut' && state.endReason
  return (
    <Screen style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <FormContent>
        <Panel gap='md'>
          <Logo size={64} />
          <Column gap='sm' paddingY='lg'>
            <Text role='heading' variant='figure'>
              {t('signIn.title')}
            </Text>
            <Text variant='bodyLarge' color='textSecondary'>
              {t('signIn.introduction')}
            </Text>
          </Column>
          {endReason && <Banner icon='lock' title={t(`errors:${endReason}`)} />}
          <SignInForm />
        </Panel>
      </FormContent>
    </Screen>
  )
}
