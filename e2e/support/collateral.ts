import { expect } from '@playwright/test'
import type { AxiosInstance } from 'axios'
import type { ApiSchemas } from '@/shared/api/schemas'
import type { TestServer, TestUser } from '@test/server'
import { createImageDeck, type CollateralFile } from './collateralFiles'

type Collateral = ApiSchemas['CollateralResponse']

interface CollateralOptions extends Partial<ApiSchemas['CollateralDetails']> {
  file?: CollateralFile
  /** Builds a form instead of uploading a file. */
  formFields?: ApiSchemas['FormRequest']['fields']
  /** The titles, topics and hotspots of the first slides. */
  slides?: Partial<ApiSchemas['SlideAnnotations']>[]
}

function createUploadBody(file: CollateralFile, fields: Record<string, string> = {}) {
  const body = new FormData()
  body.append('file', new Blob([Buffer.from(file.bytes)]), file.name)
  Object.entries(fields).forEach(([name, value]) => body.append(name, value))
  return body
}

async function waitUntilProcessed(api: AxiosInstance, id: string) {
  const fetchCollateral = async () => (await api.get<Collateral>(`/collateral/${id}`)).data
  await expect
    .poll(async () => (await fetchCollateral()).processingState, { intervals: [100], timeout: 60_000 })
    .not.toBe('processing')
  const draft = await fetchCollateral()
  expect(draft.failure, 'processing failure').toBeNull()
  return draft
}

async function publishDraft(api: AxiosInstance, id: string, { slides = [], ...details }: CollateralOptions) {
  const draft = await waitUntilProcessed(api, id)
  await api.put(`/collateral/${id}/draft/details`, { ...draft, ...details })
  for (const [offset, annotations] of slides.entries()) {
    await api.put(`/collateral/${id}/draft/slides/${offset + 1}`, { ...draft.slides[offset], ...annotations })
  }
  return (await api.post<Collateral>(`/collateral/${id}/publish`)).data
}

/** Publishes version 1 of a new item through the API. The default file is a deck of three images. */
export async function publishCollateral(
  server: TestServer,
  admin: TestUser,
  options: CollateralOptions = {},
) {
  const { file = createImageDeck(), formFields, ...changes } = options
  const { title = 'Tensora core story', type = 'presentation' } = changes
  const api = await server.createApiClient(admin)
  const response = formFields
    ? await api.post<Collateral>('/collateral/forms', { title, fields: formFields })
    : await api.post<Collateral>('/collateral', createUploadBody(file, { title, type }))
  return publishDraft(api, response.data.id, changes)
}

/** Publishes the next version of an item. The default file is a deck of three images with a new hash. */
export async function publishNextVersion(
  server: TestServer,
  admin: TestUser,
  { id }: Pick<Collateral, 'id'>,
  { file, formFields, ...changes }: CollateralOptions = {},
) {
  const api = await server.createApiClient(admin)
  if (formFields) {
    await api.put(`/collateral/${id}/draft/form`, { fields: formFields })
  } else {
    const { version } = (await api.get<Collateral>(`/collateral/${id}`)).data
    const color = (0x104a6e + version).toString(16)
    await api.put(`/collateral/${id}/draft/file`, createUploadBody(file ?? createImageDeck(3, color)))
  }
  return publishDraft(api, id, changes)
}
