// Files are Cache Storage entries keyed by their URI. public/fileServiceWorker.js serves them.
const ROOT_URI = `${location.origin}/device-files/`

const openCache = () => caches.open('device-files')

function splitPath(path: string): string[] {
  const segments = path.split('/').filter(segment => segment !== '' && segment !== '.')
  if (segments.includes('..')) {
    throw new Error(`path ${path} contains a parent directory segment`)
  }
  return segments
}

export function getFileUri(path: string): string {
  return ROOT_URI + splitPath(path).map(encodeURIComponent).join('/')
}

function getFilePath(uri: string): string {
  const { origin, pathname } = new URL(uri)
  return decodeURIComponent((origin + pathname).slice(ROOT_URI.length))
}

async function findFile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(getFileUri(path))
}

export async function isStoredFileUri(uri: string): Promise<boolean> {
  return uri.startsWith(ROOT_URI) && (await findFile(getFilePath(uri))) !== undefined
}

export async function readFile(path: string): Promise<Blob> {
  const response = await findFile(path)
  if (!response) {
    throw new Error(`File ${path} does not exist`)
  }
  return response.blob()
}

export async function writeFile(path: string, content: BodyInit): Promise<void> {
  await (await openCache()).put(getFileUri(path), new Response(content))
}

export async function deleteFile(path: string): Promise<void> {
  await (await openCache()).delete(getFileUri(path))
}

/** Returns the paths of all files below `path`, relative to it. For a file, the result is `['']`. */
export async function listRelativePaths(path: string): Promise<string[]> {
  const prefix = splitPath(path)
  const requests = await (await openCache()).keys()
  return requests
    .map(({ url }) => splitPath(getFilePath(url)))
    .filter(segments => prefix.every((segment, index) => segments[index] === segment))
    .map(segments => segments.slice(prefix.length).join('/'))
}

/** Resolves when the service worker handles this page's requests. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator
  if (serviceWorker.controller) {
    return
  }
  const controllerChange = new Promise(resolve => serviceWorker.addEventListener('controllerchange', resolve))
  await serviceWorker.register('/fileServiceWorker.js')
  const registration = await serviceWorker.ready
  registration.active?.postMessage('claimClients')
  await controllerChange
}
