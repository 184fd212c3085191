import type { AxiosRequestConfig } from 'axios'
import { useEffect } from 'react'
import { create } from 'zustand'
import { i18n } from '@/shared/i18n'
import { AppError, createId } from '@/shared/lib'
import { useDeviceServices, type PickedFile } from '@/shared/services'
import { showErrorToast, showToast } from '@/shared/ui'
import { useWorkingCopyRequest } from './hooks'
import type { WorkingCopy } from './workingCopy'

interface UploadInput extends Pick<WorkingCopy, 'title' | 'type'> {
  file: PickedFile
  /** The item whose file is replaced. Without it, the upload creates an item. */
  collateralId?: string
}

export interface Upload extends UploadInput {
  /** Also the ID of the item that the upload creates. A retry keeps it, so that it creates no duplicate. */
  id: string
  controller: AbortController
  sentBytes: number
  /** Set once the request has failed. */
  error?: unknown
}

/** The unfinished uploads, newest first. They outlive the screen that started them. */
const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }))

export function useUploads(): Upload[] {
  return useUploadStore(state => state.uploads)
}

function updateUpload(uploadId: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map(upload => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  }))
}

/** Also aborts the request if it is in progress. */
export function removeUpload({ id, controller }: Upload): void {
  controller.abort()
  useUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter(upload => upload.id !== id) }))
}

function buildUploadRequest({ id, file, title, type, collateralId }: Upload): AxiosRequestConfig {
  const data = new FormData()
  file.appendToFormData(data, 'file')
  if (collateralId) {
    return { method: 'put', url: `/collateral/${collateralId}/draft/file`, data }
  }
  data.append('id', id)
  data.append('title', title)
  data.append('type', type)
  return { method: 'post', url: '/collateral', data }
}

const UPLOAD_TIMEOUT_MS = 60 * 60_000

/** The returned function never rejects: a failure is stored in the upload's `error`. */
export function useStartUpload(): (input: UploadInput, id?: string) => Promise<void> {
  const sendRequest = useWorkingCopyRequest()
  const { display } = useDeviceServices()
  return async (input, id = createId()) => {
    const upload = {
      ...input,
      id,
      controller: new AbortController(),
      sentBytes: 0,
      error: undefined,
    }
    useUploadStore.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }))
    // iOS suspends the request when the screen locks.
    const releaseWakeLock = display.acquireWakeLock()
    try {
      await sendRequest({
        ...buildUploadRequest(upload),
        timeout: UPLOAD_TIMEOUT_MS,
        signal: upload.controller.signal,
        // `loaded` includes the multipart headers.
        onUploadProgress: ({ loaded }) =>
          updateUpload(upload.id, { sentBytes: Math.min(loaded, input.file.sizeBytes) }),
      })
      removeUpload(upload)
      showToast(i18n.t('contentAdmin:upload.finished', { title: input.title }))
    } catch (error) {
      if (!upload.controller.signal.aborted) {
        updateUpload(upload.id, { error })
        // The row that displays `error` may be on another screen.
        showErrorToast(new AppError('upload_failed', `The upload of ${input.file.name} failed`))
      }
    } finally {
      releaseWakeLock()
    }
  }
}

/** Aborts every upload on unmount, so that none outlives its session. */
export function useUploadCleanup(): void {
  useEffect(() => () => useUploadStore.getState().uploads.forEach(removeUpload), [])
}
