import { useTranslation } from 'react-i18next'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { SignInForm } from '@/features/sign-in'
import { MAX_BAR_FONT_SCALE, spacing, useIsTablet } from '@/shared/theme'
import { Column, FormContent, Logo, Row, Screen, Text } from '@/shared/ui'
import { BrandPanel } from './BrandPanel'

// An estimate that centers the form on a tablet.
const FORM_HEIGHT = 500

const Panel = styled(Column)`
  width: 100%;
  max-width: 420px;
  align-self: center;
`

export function SignInScreen() {
  const { t } = useTranslation('accounts')
  const insets = useSafeAreaInsets()
  const { height } = useSafeAreaFrame()
  const isTablet = useIsTablet()
  const paddingTop = Math.max(spacing.xxxl, isTablet ? (height - FORM_HEIGHT) / 2 : 0)
  return (
    <Screen style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <Row flex={1} align='stretch'>
        {isTablet && <BrandPanel />}
        <Column flex={1}>
          <FormContent>
            <Panel gap='md' paddingX='sm' style={{ paddingTop }}>
              <Logo size={64} />
              <Column gap='sm' paddingY='lg'>
                <Text role='heading' variant='figure' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {t('signIn.title')}
                </Text>
                <Text variant='bodyLarge' color='textSecondary' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {t('signIn.introduction')}
                </Text>
              </Column>
              <SignInForm />
            </Panel>
          </FormContent>
        </Column>
      </Row>
    </Screen>
  )
}
