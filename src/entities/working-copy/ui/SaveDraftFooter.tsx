import type { AxiosRequestConfig } from 'axios'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { Button, Footer, showToast, useDiscardGuard } from '@/shared/ui'
import { useWorkingCopyRequest } from '../model/hooks'

interface SaveDraftFooterProps<Input extends FieldValues, Output> {
  label: string
  form: UseFormReturn<Input, unknown, Output>
  buildRequest: (values: Output) => AxiosRequestConfig
  /** Replaces the return to the previous screen. */
  onSaved?: (collateralId: string) => void
}

/** Saves an editor's form to the draft and closes the screen. A failed request leaves the form unchanged. */
export function SaveDraftFooter<Input extends FieldValues, Output>({
  label,
  form,
  buildRequest,
  onSaved,
}: SaveDraftFooterProps<Input, Output>) {
  const { t } = useTranslation('contentAdmin')
  const navigation = useAppNavigation()
  const sendRequest = useWorkingCopyRequest()
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control })
  const { disableGuard } = useDiscardGuard(isDirty)
  const closeScreen = onSaved ?? (() => navigation.goBack())

  const submitForm = form.handleSubmit(async values => {
    // Saving unchanged values would create a draft of a published item.
    if (!isDirty) {
      navigation.goBack()
      return
    }
    const item = await sendRequest(buildRequest(values))
    disableGuard()
    showToast(t('details.saved'))
    if (navigation.isFocused()) {
      closeScreen(item.id)
    }
  })

  return (
    <Footer>
      <Button label={label} flex={1} isLoading={isSubmitSuccessful} onPress={() => submitForm()} />
    </Footer>
  )
}
