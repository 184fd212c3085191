import { createTestApp } from './createTestApp'

export function buildWorkingCopySlide(fields = {}) {
  return {
    index: 1,
    kind: 'image',
    file: 'image.png',
    page: null,
    title: '',
    topics: [],
    hotspots: [],
    width: 640,
    height: 480,
    durationSeconds: null,
    formFields: [],
    ...fields,
  }
}

/** Builds the server's response for a processed draft that was never published. */
export function buildWorkingCopy(fields = {}) {
  return {
    id: 'item-1',
    title: 'Tensora core story',
    type: 'presentation',
    products: [],
    specialties: [],
    tags: [],
    priority: 0,
    approvalCode: null,
    expiryDate: null,
    status: 'draft',
    version: 0,
    publishedExpiryDate: null,
    hasDraft: true,
    processingState: 'ready',
    failure: null,
    fileName: 'deck.zip',
    format: 'package',
    layout: 'images',
    sha256: 'digest',
    sizeBytes: 1000,
    slideCount: 2,
    durationSeconds: null,
    thumbnail: null,
    updatedAt: '2027-01-04T09:00:00Z',
    slides: [buildWorkingCopySlide(), buildWorkingCopySlide({ index: 2 })],
    findingGroups: [],
    versions: [],
    ...fields,
  }
}

/**
 * Opens an admin's session whose server holds `items`. `sendRequest` receives every edit and upload.
 * `routes` maps further GET URLs to functions from the query parameters to the response body.
 */
export async function createAdminApp(items, device = {}, routes = {}) {
  const app = await createTestApp({ user: { role: 'admin' }, device: { connectionType: 'wifi', ...device } })
  const { http } = app.session.api
  const handlers = {
    '/collateral': () => ({ items }),
    '/adverse-events/unforwarded': () => ({ safetyEmail: 'safety@example.com', items: [] }),
    ...routes,
  }
  jest.spyOn(http, 'get').mockImplementation(async (url, config) => ({
    data: handlers[url]?.(config?.params) ?? items.find(({ id }) => url === `/collateral/${id}`),
  }))
  const sendRequest = jest.spyOn(http, 'request').mockResolvedValue({ data: items[0] ?? buildWorkingCopy() })
  return { ...app, sendRequest }
}
