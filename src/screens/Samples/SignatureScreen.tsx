import { CommonActions } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SignatureForm } from '@/features/sample-signature'
import type { ScreenProps } from '@/shared/navigation'
import { Button, EmptyState, Footer, Header, Screen } from '@/shared/ui'

// iOS would treat a stroke to the right as a back gesture.
export const SIGNATURE_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false }

export function SignatureScreen({ navigation, route }: ScreenProps<'Signature'>) {
  const { t } = useTranslation('samples')
  const { formRouteKey, ...receipt } = route.params
  const [isSigned, setIsSigned] = useState(false)

  function returnSignature(signature: string) {
    navigation.dispatch({ ...CommonActions.setParams({ signature }), source: formRouteKey })
    setIsSigned(true)
  }

  // The report holds the feedback and the note, so it stays hidden while the doctor has the device.
  if (isSigned) {
    return (
      <Screen>
        <EmptyState icon='check' title={t('signature.thanksTitle')} message={t('signature.thanksMessage')} />
        <Footer>
          <Button
            label={t('signature.backToReport')}
            variant='secondary'
            flex={1}
            onPress={() => navigation.goBack()}
          />
        </Footer>
      </Screen>
    )
  }
  return (
    <Screen>
      <Header title={t('signature.title')} />
      <SignatureForm {...receipt} onConfirm={returnSignature} />
    </Screen>
  )
}
