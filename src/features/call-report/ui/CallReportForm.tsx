import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useDatabaseMutation } from '@/shared/database'
import { saveReportDraft, type ReportDraft } from '../api/reportDraft'
import { submitCall } from '../api/submitCall'
import { reportSchema, type ReportValues } from '../model/reportSchema'
import { useReportSubmission } from '../model/useReportSubmission'
import { ReportFormLayout } from './ReportFormLayout'

/** Saves each change at once, so leaving the form needs no confirmation. */
export function CallReportForm({ draft }: { draft: ReportDraft }) {
  const callId = draft.call.id
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: draft.values })
  const { subscribe } = form
  const { mutate: saveDraft } = useDatabaseMutation((executor, values: ReportValues) =>
    saveReportDraft(executor, callId, values),
  )
  const submitReport = useReportSubmission(callId, (executor, values: ReportValues) =>
    submitCall(executor, callId, values),
  )

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  )

  return (
    <FormProvider {...form}>
      <ReportFormLayout shownProducts={draft.shownProducts} onSubmit={form.handleSubmit(submitReport)} />
    </FormProvider>
  )
}
