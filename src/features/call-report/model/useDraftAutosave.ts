import { useEffect, useRef } from 'react'
import { useFormContext } from 'react-hook-form'
import { useDatabaseMutation } from '@/shared/database'
import { showErrorToast } from '@/shared/ui'
import { saveReportDraft } from '../api/reportDraft'
import type { ReportValues } from './reportSchema'

/** Writes the form's values after each change. Changes that arrive while a write is queued share that write. */
export function useDraftAutosave(callId: string): { isPending: boolean; isError: boolean } {
  const { getValues, subscribe } = useFormContext<ReportValues>()
  const isWriteQueued = useRef(false)
  const {
    mutate: saveDraft,
    isPending,
    isError,
  } = useDatabaseMutation(
    executor => {
      isWriteQueued.current = false
      return saveReportDraft(executor, callId, getValues())
    },
    {
      onError(error) {
        isWriteQueued.current = false
        showErrorToast(error)
      },
    },
  )

  useEffect(() => {
    function queueWrite() {
      if (!isWriteQueued.current) {
        isWriteQueued.current = true
        saveDraft()
      }
    }
    return subscribe({ formState: { values: true }, callback: queueWrite })
  }, [subscribe, saveDraft])

  return { isPending, isError }
}
