import { usePreventRemove } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { use, useState } from 'react'
import { useApi } from '@/shared/api'
import { useAppNavigation } from '@/shared/navigation'
import { useConnectionType } from '@/shared/services'
import { RefreshContext } from '@/shared/ui'
import { commitImport, fetchPreview, type ImportRequest } from '../api/requests'
import type { ImportPreview, ImportResult } from './types'

/** A preview, and the request that imports exactly its rows. */
export interface ImportDraft {
  request: ImportRequest
  preview: ImportPreview
}

type FlowState =
  | { step: 'file' }
  | { step: 'columns' | 'review'; draft: ImportDraft }
  | { step: 'result'; draft: ImportDraft; result: ImportResult }

export interface ImportFlow {
  state: FlowState
  isOffline: boolean
  isPending: boolean
  error: Error | null
  /** The file of the latest preview request. */
  fileName?: string
  previewColumns(request: ImportRequest): void
  reviewRows(draft: ImportDraft, columns: ImportPreview['columns']): void
  commitDraft(draft: ImportDraft, includedRowNumbers: number[]): void
}

export function useImportFlow(): ImportFlow {
  const { http } = useApi()
  const navigation = useAppNavigation()
  const requestSync = use(RefreshContext)
  const isOffline = useConnectionType() === 'none'
  const [state, setState] = useState<FlowState>({ step: 'file' })
  // The steps display the errors, so `onError` disables the default toast.
  const previewMutation = useMutation({
    async mutationFn(request: ImportRequest): Promise<ImportDraft> {
      const preview = await fetchPreview(http, request)
      return { preview, request: { ...request, sheetName: preview.sheetName, columns: preview.columns } }
    },
    onError: () => {},
  })
  const commitMutation = useMutation({
    mutationFn: (request: ImportRequest) => commitImport(http, request),
    onSuccess() {
      void requestSync?.()
    },
    onError: () => {},
  })

  // Back returns to the previous step. A pending commit continues on the server, so it closes the screen.
  const hasPreviousStep = (state.step === 'columns' || state.step === 'review') && !commitMutation.isPending
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') {
      navigation.dispatch(action)
      return
    }
    previewMutation.reset()
    commitMutation.reset()
    setState(state.step === 'review' ? { step: 'columns', draft: state.draft } : { step: 'file' })
  })

  function openReview(draft: ImportDraft) {
    setState({ step: draft.preview.missingFields.length > 0 ? 'columns' : 'review', draft })
  }

  return {
    state,
    isOffline,
    isPending: previewMutation.isPending || commitMutation.isPending,
    error: state.step === 'review' ? commitMutation.error : previewMutation.error,
    fileName: previewMutation.variables?.file.name,
    previewColumns(request) {
      previewMutation.mutate(request, { onSuccess: draft => setState({ step: 'columns', draft }) })
    },
    reviewRows(draft, columns) {
      if (columns === draft.preview.columns) {
        openReview(draft)
      } else {
        previewMutation.mutate({ ...draft.request, columns }, { onSuccess: openReview })
      }
    },
    commitDraft(draft, includedRowNumbers) {
      const request = { ...draft.request, includedRowNumbers }
      commitMutation.mutate(request, {
        onSuccess: result => setState({ step: 'result', draft: { ...draft, request }, result }),
      })
    },
  }
}
