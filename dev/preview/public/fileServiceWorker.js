/* global self, Response */
// Serves the files of services/fileStore.ts, as a device serves file:// URIs.
const PATH_PREFIX = '/device-files/'

// Lets views/WebView.tsx prepare the window before any script or policy of the page applies.
const CONNECT_SCRIPT = "<script>frameElement?.dispatchEvent(new Event('documentstart'))</script>"
const DOCTYPE_PATTERN = /^(?:(?:\s|<!--.*?-->|<\?xml[^>]*>)*<!doctype[^>]*>)?/is

const CONTENT_TYPES = {
  css: 'text/css',
  gif: 'image/gif',
  htm: 'text/html',
  html: 'text/html',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  js: 'text/javascript',
  json: 'application/json',
  mjs: 'text/javascript',
  mov: 'video/quicktime',
  mp3: 'audio/mpeg',
  mp4: 'video/mp4',
  otf: 'font/otf',
  pdf: 'application/pdf',
  png: 'image/png',
  svg: 'image/svg+xml',
  ttf: 'font/ttf',
  txt: 'text/plain',
  webm: 'video/webm',
  webp: 'image/webp',
  woff: 'font/woff',
  woff2: 'font/woff2',
}

function createRangeResponse(content, range, headers) {
  const [, firstByte, lastByte] = range
  const start = firstByte ? Number(firstByte) : Math.max(0, content.size - Number(lastByte))
  const end = firstByte && lastByte ? Math.min(Number(lastByte) + 1, content.size) : content.size
  if (start >= end) {
    return new Response(null, { status: 416, headers: { 'Content-Range': `bytes */${content.size}` } })
  }
  return new Response(content.slice(start, end), {
    status: 206,
    headers: {
      ...headers,
      'Content-Length': end - start,
      'Content-Range': `bytes ${start}-${end - 1}/${content.size}`,
    },
  })
}

async function serveFile(request, pathname) {
  // A link may leave characters unescaped that the cache key escapes.
  const key = decodeURIComponent(pathname).split('/').map(encodeURIComponent).join('/')
  const storedResponse = await self.caches.match(key)
  if (!storedResponse) {
    return new Response('File not found', { status: 404 })
  }
  const content = await storedResponse.blob()
  const contentType = CONTENT_TYPES[key.split('.').pop().toLowerCase()] ?? 'application/octet-stream'
  if (contentType === 'text/html' && request.destination === 'iframe') {
    const html = (await content.text()).replace(DOCTYPE_PATTERN, doctype => doctype + CONNECT_SCRIPT)
    return new Response(html, { headers: { 'Content-Type': 'text/html; charset=utf-8' } })
  }
  const headers = { 'Accept-Ranges': 'bytes', 'Content-Length': content.size, 'Content-Type': contentType }
  const range = request.headers.get('Range')?.match(/^bytes=(\d*)-(\d*)$/)
  return range ? createRangeResponse(content, range, headers) : new Response(content, { headers })
}

self.addEventListener('install', () => self.skipWaiting())

// A page is uncontrolled on its first load and after a forced reload.
self.addEventListener('message', event => event.waitUntil(self.clients.claim()))

self.addEventListener('fetch', event => {
  const { origin, pathname } = new URL(event.request.url)
  if (origin === self.origin && pathname.startsWith(PATH_PREFIX)) {
    event.respondWith(serveFile(event.request, pathname))
  }
})
