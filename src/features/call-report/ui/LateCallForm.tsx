import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDoctor } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { useDatabase } from '@/shared/database'
import { addDays, createId, getToday } from '@/shared/lib'
import { Button, Footer, FormContent, useDiscardGuard } from '@/shared/ui'
import { submitLateCall } from '../api/submitCall'
import { createSampleRefinement } from '../model/createSampleRefinement'
import { lateCallSchema, type LateCallValues } from '../model/lateCallSchema'
import { DEFAULT_DURATION_MINUTES, EMPTY_REPORT } from '../model/reportSchema'
import { useReportSubmission } from '../model/useReportSubmission'
import { LateCallFields } from './LateCallFields'
import { ReportFields } from './ReportFields'

interface LateCallFormProps {
  initialDoctorId?: string
  /** Defaults to yesterday. */
  initialDate?: string
}

export function LateCallForm({ initialDoctorId, initialDate }: LateCallFormProps) {
  const { t } = useTranslation('calls')
  const user = useCurrentUser()
  const [callId] = useState(createId)
  const { reader } = useDatabase()
  const checkSamples = createSampleRefinement(reader, (values: LateCallValues) => ({
    ...values,
    repId: user.id,
  }))
  const form = useForm({
    resolver: zodResolver(lateCallSchema.superRefine(checkSamples)),
    defaultValues: {
      ...EMPTY_REPORT,
      doctorId: initialDoctorId ?? '',
      callDate: initialDate ?? addDays(getToday(), -1),
      startTime: '',
      durationMinutes: DEFAULT_DURATION_MINUTES,
    },
  })
  const [doctorId, callDate] = useWatch({ control: form.control, name: ['doctorId', 'callDate'] })
  const doctorName = useDoctor(doctorId).data?.name ?? ''
  const { disableGuard } = useDiscardGuard(form.formState.isDirty)
  const submitReport = useReportSubmission(
    callId,
    (executor, values: LateCallValues) => submitLateCall(executor, callId, user, values),
    disableGuard,
  )
  return (
    <FormProvider {...form}>
      <FormContent>
        <LateCallFields />
        <ReportFields call={{ repId: user.id, doctorId, doctorName, callDate }} />
      </FormContent>
      <Footer>
        <Button label={t('report.submit')} flex={1} onPress={form.handleSubmit(submitReport)} />
      </Footer>
    </FormProvider>
  )
}
