import { useDatabaseMutation, type Executor } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'

/** Returns a function that commits `submit` and then displays the submitted sheet of `callId` on Home. */
export function useReportSubmission<Values>(
  callId: string,
  submit: (executor: Executor, values: Values) => Promise<void>,
  onSubmitted?: () => void,
): (values: Values) => Promise<void> {
  const navigation = useAppNavigation()
  const { mutateAsync } = useDatabaseMutation(submit)
  return async values => {
    await mutateAsync(values)
    onSubmitted?.()
    navigation.popTo('Tabs', { screen: 'Home', params: { submittedCallId: callId } })
  }
}
