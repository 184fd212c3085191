import type { AxiosInstance } from 'axios'
import { AppError } from '@/shared/lib'
import type { PickedFile } from '@/shared/services'
import type { ImportColumn, ImportKind, ImportPreview, ImportResult } from '../model/types'

// The server enforces the same limit.
const MAX_FILE_BYTES = 10 * 1024 * 1024
const REQUEST_TIMEOUT_MS = 5 * 60_000

export interface ImportRequest {
  kind: ImportKind
  file: PickedFile
  ownerId: string
  sheetName?: string | null
  /** Replaces the server's column matching. */
  columns?: ImportColumn[]
  includedRowNumbers?: number[]
}

function buildFormData({ file, ownerId, sheetName, columns, includedRowNumbers }: ImportRequest): FormData {
  const formData = new FormData()
  file.appendToFormData(formData, 'file')
  formData.append('ownerId', ownerId)
  if (sheetName) {
    formData.append('sheetName', sheetName)
  }
  if (columns) {
    const entries = columns.filter(({ field }) => field).map(({ field, index }) => [field, index])
    formData.append('mapping', JSON.stringify(Object.fromEntries(entries)))
  }
  if (includedRowNumbers) {
    formData.append('includedRowNumbers', JSON.stringify(includedRowNumbers))
  }
  return formData
}

async function postFile<Body>(http: AxiosInstance, url: string, request: ImportRequest): Promise<Body> {
  const { sizeBytes } = request.file
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError('spreadsheet_too_large', `sizeBytes is ${sizeBytes}; the limit is ${MAX_FILE_BYTES}`)
  }
  return (await http.post<Body>(url, buildFormData(request), { timeout: REQUEST_TIMEOUT_MS })).data
}

export function fetchPreview(http: AxiosInstance, request: ImportRequest): Promise<ImportPreview> {
  return postFile(http, `/imports/${request.kind}/preview`, request)
}

export function commitImport(http: AxiosInstance, request: ImportRequest): Promise<ImportResult> {
  return postFile(http, `/imports/${request.kind}`, request)
}
