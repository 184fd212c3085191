import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useTheme } from 'styled-components/native'
import { getErrorMessage, i18n } from '@/shared/i18n'
import { AppError } from '@/shared/lib'
import { useIsLargeText } from '@/shared/theme'
import { Banner, Column, FormField, IconButton, TextButton, TextField } from '@/shared/ui'
import type { DoctorFormHandle } from '../model/doctorSchema'
import { useRegistryLookup } from '../model/useRegistryLookup'

function getLookupErrorMessage(error: Error): string {
  const code = error instanceof AppError && error.code
  return code === 'not_found' || code === 'timeout' || code === 'offline'
    ? i18n.t(`doctors:registry.errors.${code}`)
    : getErrorMessage(error)
}

export function RegistryField({ form }: { form: DoctorFormHandle }) {
  const { t } = useTranslation('doctors')
  const { colors } = useTheme()
  const LookupButton = useIsLargeText() ? IconButton : TextButton
  const { lookUpRecord, resetLookup, status, error } = useRegistryLookup(form)
  return (
    <>
      <FormField control={form.control} name='registryId' hint={t('registry.hint')}>
        {input => (
          <TextField
            {...input}
            onChange={text => {
              resetLookup()
              input.onChange(text)
            }}
            label={t('fields.registryId')}
            autoCapitalize='characters'
            autoComplete='off'
            autoCorrect={false}
            returnKeyType='search'
            onSubmitEditing={lookUpRecord}
            trailing={
              status === 'pending' ? (
                <ActivityIndicator aria-label={t('registry.pending')} color={colors.primary} />
              ) : (
                <LookupButton
                  color='primary'
                  label={t('registry.lookUp')}
                  icon='search'
                  isDisabled={!input.value.trim()}
                  onPress={lookUpRecord}
                />
              )
            }
          />
        )}
      </FormField>
      {status === 'success' && (
        <Column accessible role='status'>
          <Banner
            icon='check-circle'
            tone='primary'
            title={t('registry.found')}
            message={t('registry.foundMessage')}
          />
        </Column>
      )}
      {error && (
        <Column accessible role='alert'>
          <Banner
            icon='alert-circle'
            title={getLookupErrorMessage(error)}
            message={t('registry.errorMessage')}
          />
        </Column>
      )}
    </>
  )
}
