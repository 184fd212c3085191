import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation, useDatabaseQuery } from '@/shared/database'
import { useIsOnline } from '@/shared/services'
import {
  Banner,
  Button,
  Footer,
  FormContent,
  InitialQueryView,
  requestConfirmation,
  showToast,
  useDiscardGuard,
} from '@/shared/ui'
import { insertAdverseEvent, readInitialValues } from '../api/queries'
import { adverseEventSchema, type AdverseEventValues } from '../model/adverseEventSchema'
import { EventFields, PatientFields, ReporterFields } from './AdverseEventFields'

interface AdverseEventFormProps {
  callId?: string
  onSaved: () => void
}

function LoadedForm({
  callId,
  initialValues,
  onSaved,
}: AdverseEventFormProps & { initialValues: AdverseEventValues }) {
  const { t } = useTranslation('adverseEvents', { keyPrefix: 'form' })
  const user = useCurrentUser()
  const isOnline = useIsOnline()
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(adverseEventSchema),
    defaultValues: initialValues,
  })
  const { disableGuard } = useDiscardGuard(formState.isDirty)
  const { mutateAsync: saveEvent, isSuccess } = useDatabaseMutation((executor, values: AdverseEventValues) =>
    insertAdverseEvent(executor, user, values, callId),
  )

  const confirmEmptyReport = () =>
    requestConfirmation({
      icon: 'alert-triangle',
      title: t('emptyTitle'),
      message: t('emptyMessage'),
      confirmLabel: t('emptyConfirm'),
      cancelLabel: t('emptyCancel'),
    })

  const submitForm = handleSubmit(async values => {
    if (!values.product && !values.description && !(await confirmEmptyReport())) {
      return
    }
    await saveEvent(values)
    disableGuard()
    showToast(t(isOnline ? 'saved' : 'savedOffline'))
    onSaved()
  })

  return (
    <>
      <FormContent>
        <Banner icon='info' tone='info' title={t('introTitle')} message={t('introMessage')} />
        <EventFields control={control} />
        <PatientFields control={control} />
        <ReporterFields control={control} />
      </FormContent>
      <Footer>
        <Button icon='send' label={t('submit')} flex={1} isLoading={isSuccess} onPress={submitForm} />
      </Footer>
    </>
  )
}

export function AdverseEventForm(props: AdverseEventFormProps) {
  const { callId } = props
  const query = useDatabaseQuery(['adverseEventInitialValues', callId], executor =>
    readInitialValues(executor, callId),
  )
  return (
    <InitialQueryView query={query} notFoundState={null}>
      {initialValues => <LoadedForm {...props} initialValues={initialValues} />}
    </InitialQueryView>
  )
}
