import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useCurrentUser } from '@/entities/session'
import { addDays, createId, getToday } from '@/shared/lib'
import { useDiscardGuard } from '@/shared/ui'
import { submitLateCall } from '../api/submitCall'
import { lateCallSchema, type LateCallValues } from '../model/lateCallSchema'
import { EMPTY_REPORT } from '../model/reportSchema'
import { useReportSubmission } from '../model/useReportSubmission'
import { LateCallFields } from './LateCallFields'
import { ReportFormLayout } from './ReportFormLayout'

const DEFAULT_DURATION_MINUTES = 5

export function LateCallForm({ doctorId = '' }: { doctorId?: string }) {
  const user = useCurrentUser()
  const [callId] = useState(createId)
  const form = useForm({
    resolver: zodResolver(lateCallSchema),
    defaultValues: {
      doctorId,
      callDate: addDays(getToday(), -1),
      startTime: '',
      durationMinutes: DEFAULT_DURATION_MINUTES,
      ...EMPTY_REPORT,
    },
  })
  const { disableGuard } = useDiscardGuard(form.formState.isDirty)
  const submitReport = useReportSubmission(
    callId,
    (executor, values: LateCallValues) => submitLateCall(executor, callId, user, values),
    disableGuard,
  )
  return (
    <FormProvider {...form}>
      <ReportFormLayout onSubmit={form.handleSubmit(submitReport)}>
        <LateCallFields />
      </ReportFormLayout>
    </FormProvider>
  )
}
