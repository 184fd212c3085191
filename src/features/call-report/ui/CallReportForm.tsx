import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getCallSeconds } from '@/entities/call'
import { useDatabase } from '@/shared/database'
import { formatDuration } from '@/shared/i18n'
import { Banner, Button, Footer, FormContent, Icon, Row, Text } from '@/shared/ui'
import type { ReportDraft } from '../api/reportDraft'
import { submitCall } from '../api/submitCall'
import { createSampleRefinement } from '../model/createSampleRefinement'
import { reportSchema, type ReportValues } from '../model/reportSchema'
import { useDraftAutosave } from '../model/useDraftAutosave'
import { useReportSubmission } from '../model/useReportSubmission'
import { DurationField } from './DurationField'
import { ReportFields } from './ReportFields'

function DraftAutosave({ callId }: { callId: string }) {
  const { t } = useTranslation('calls')
  const { isPending, isError } = useDraftAutosave(callId)
  const color = isError ? 'error' : 'textSecondary'
  const label = t(isError ? 'report.autosaveFailed' : 'report.autosave')
  return (
    <Row
      accessible
      role='status'
      aria-label={label}
      aria-busy={isPending}
      gap='xs'
      justify='center'
      paddingY='sm'
    >
      <Icon name={isError ? 'alert-circle' : 'check'} size={14} color={color} />
      <Text variant='caption' color={color}>
        {label}
      </Text>
    </Row>
  )
}

interface CallReportFormProps {
  draft: ReportDraft
  /** An alternative to the report. It is hidden once a rating or a sample shows that the call took place. */
  closeButton: ReactNode
  children: ReactNode
}

/** Saves each change at once, so leaving the form needs no confirmation. */
export function CallReportForm({ draft, closeButton, children }: CallReportFormProps) {
  const { t } = useTranslation('calls')
  const callId = draft.call.id
  const { reader } = useDatabase()
  const schema = reportSchema.superRefine(createSampleRefinement(reader, () => draft.call))
  const form = useForm({ resolver: zodResolver(schema), defaultValues: draft.values })
  const [feedbackScore, sampleLines] = useWatch({
    control: form.control,
    name: ['feedbackScore', 'sampleLines'],
  })
  const submitReport = useReportSubmission(callId, (executor, values: ReportValues) =>
    submitCall(executor, callId, values),
  )
  return (
    <FormProvider {...form}>
      <FormContent>
        {draft.values.durationMinutes !== null && (
          <>
            <Banner
              icon='clock'
              title={t('report.leftOpenTitle', { duration: formatDuration(getCallSeconds(draft.call)) })}
              message={t('report.leftOpenMessage')}
            />
            <DurationField />
          </>
        )}
        <ReportFields call={draft.call} shownProducts={draft.shownProducts} />
        {children}
        {feedbackScore === null && sampleLines.length === 0 && closeButton}
        <DraftAutosave callId={callId} />
      </FormContent>
      <Footer>
        <Button label={t('report.submit')} flex={1} onPress={form.handleSubmit(submitReport)} />
      </Footer>
    </FormProvider>
  )
}
