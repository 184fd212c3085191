import { useEffect, useEffectEvent } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { readSampleRules, type SampleCall } from '@/entities/sample'
import { useDatabaseQuery } from '@/shared/database'
import { showWarningToast } from '@/shared/ui'
import type { ReportValues } from './reportSchema'

/** Serializes what the doctor signs for. `doctorId` and `callDate` are form values only in a late call. */
function getSignedContent({ sampleLines, doctorId, callDate }: ReportValues & Partial<SampleCall>): string {
  return JSON.stringify([
    doctorId,
    callDate,
    sampleLines.map(line => [line.product, line.lotNumber, line.qty]),
  ])
}

/**
 * Reads the rules for `call`, and applies them to the form before its submission: a change of the signed
 * content clears the signature, and errors appear at once so that the doctor does not sign invalid samples.
 */
export function useSampleRules(call: SampleCall) {
  const { t } = useTranslation('samples')
  const { getValues, setValue, subscribe, trigger } = useFormContext<ReportValues>()
  const query = useDatabaseQuery(
    ['sampleRules', call.repId, call.doctorId, call.callDate],
    executor => readSampleRules(executor, call),
    { keepsPreviousData: true },
  )

  const validateLines = useEffectEvent(() => {
    if (getValues('sampleLines').length > 0) {
      void trigger(['sampleLines'])
    }
  })

  const clearSignature = useEffectEvent(() => {
    if (getValues('signature')) {
      setValue('signature', null)
      showWarningToast(t('signature.cleared'))
    }
  })

  useEffect(() => validateLines(), [query.data])

  useEffect(() => {
    let previousContent = getSignedContent(getValues())
    function handleChange() {
      const content = getSignedContent(getValues())
      if (content !== previousContent) {
        previousContent = content
        clearSignature()
        validateLines()
      }
    }
    return subscribe({ formState: { values: true }, callback: handleChange })
  }, [getValues, subscribe])

  return query
}
