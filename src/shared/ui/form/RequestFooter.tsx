import { useNavigation } from '@react-navigation/native'
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { getErrorMessage } from '@/shared/i18n'
import { AppError } from '@/shared/lib'
import { Button } from '../buttons/Button'
import { showToast } from '../feedback/toastStore'
import { Footer } from '../layout/Screen'
import { useDiscardGuard } from './useDiscardGuard'

interface RequestFooterProps<Input extends FieldValues, Output> {
  label: string
  form: UseFormReturn<Input, unknown, Output>
  sendRequest: (values: Output) => Promise<unknown>
  successMessage: string
  /** Maps an error code to the field that displays it. Any other error becomes a toast. */
  errorFields?: Record<string, FieldPath<Input>>
}

/** Sends a form to the server and closes the screen. A failed request leaves the form's values unchanged. */
export function RequestFooter<Input extends FieldValues, Output>(props: RequestFooterProps<Input, Output>) {
  const { label, form, sendRequest, successMessage, errorFields } = props
  const navigation = useNavigation()
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control })
  const { disableGuard } = useDiscardGuard(isDirty)

  const submitForm = form.handleSubmit(async values => {
    try {
      await sendRequest(values)
    } catch (error) {
      const field = error instanceof AppError && errorFields?.[error.code]
      if (!field) {
        throw error
      }
      form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true })
      return
    }
    disableGuard()
    showToast(successMessage)
    if (navigation.isFocused()) {
      navigation.goBack()
    }
  })

  return (
    <Footer>
      <Button label={label} flex={1} isLoading={isSubmitSuccessful} onPress={() => submitForm()} />
    </Footer>
  )
}
