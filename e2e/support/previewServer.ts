import path from 'node:path'
import type { Plugin } from 'vite'

export const VITE_CONFIG_PATH = path.join(__dirname, '../../dev/preview/vite.config.mts')

/** Vite would otherwise compress the bundle again for every page. API responses stay compressed. */
const uncompressedAssetsPlugin: Plugin = {
  name: 'uncompressed-assets',
  configurePreviewServer({ middlewares }) {
    middlewares.use('/assets', (request, _response, next) => {
      delete request.headers['accept-encoding']
      next()
    })
  },
}

/** Serves the build in PREVIEW_DIRECTORY on a free port, and proxies `/api` to `apiUrl`. */
export async function startPreviewServer(apiUrl: string) {
  const { preview } = await import('vite')
  process.env.API_URL = apiUrl
  const server = await preview({
    configFile: VITE_CONFIG_PATH,
    // The proxy logs an error for each socket of a closed page.
    logLevel: 'silent',
    plugins: [uncompressedAssetsPlugin],
    build: { outDir: process.env.PREVIEW_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0 },
  })
  return { url: server.resolvedUrls!.local[0]!, stop: () => server.close() }
}
