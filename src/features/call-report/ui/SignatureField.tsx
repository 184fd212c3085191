import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import type { ScreenProps } from '@/shared/navigation'
import { useIsLargeText } from '@/shared/theme'
import { Badge, Column, FormField, IconTile, Row, Text, Touchable, useExclusiveAction } from '@/shared/ui'
import type { ReportedCall, ReportValues } from '../model/reportSchema'

type FormScreenProps = ScreenProps<'CallReport' | 'LateCall'>

/** Opens the Signature screen, which returns its result in the `signature` parameter of this route. */
export function SignatureField({ call }: { call: ReportedCall }) {
  const { t } = useTranslation('samples')
  const navigation = useNavigation<FormScreenProps['navigation']>()
  const route = useRoute<FormScreenProps['route']>()
  const { control, getValues, setValue, trigger } = useFormContext<ReportValues>()
  const isLargeText = useIsLargeText()
  const returnedSignature = route.params?.signature

  useEffect(() => {
    if (returnedSignature) {
      setValue('signature', returnedSignature, { shouldDirty: true, shouldValidate: true })
      navigation.setParams({ signature: undefined })
    }
  }, [returnedSignature, setValue, navigation])

  const { runAction: requestSignature } = useExclusiveAction(async () => {
    Keyboard.dismiss()
    // A late call can lack its doctor. Validating every field then displays that error.
    if (await trigger(call.doctorId ? ['sampleLines'] : undefined, { shouldFocus: true })) {
      navigation.navigate('Signature', {
        doctorName: call.doctorName,
        callDate: call.callDate,
        sampleLines: getValues('sampleLines'),
        formRouteKey: route.key,
      })
    }
  })

  return (
    <Column paddingX='lg' paddingY='md'>
      <FormField control={control} name='signature'>
        {({ value, hasError }) => (
          <Touchable onPress={requestSignature}>
            <Row gap='md' paddingY='xxs' wrap>
              {!isLargeText && <IconTile icon='edit-3' tone={hasError ? 'error' : 'primary'} />}
              <Text variant='rowTitle' flex={isLargeText ? undefined : 1}>
                {t('signature.label')}
              </Text>
              {value ? (
                <Badge icon='check' tone='primary' label={t('signature.signed')} />
              ) : (
                <Badge tone='warning' label={t('signature.required')} />
              )}
            </Row>
          </Touchable>
        )}
      </FormField>
    </Column>
  )
}
