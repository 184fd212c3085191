import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { createWorkletPlugin } from './workletPlugin.mts'

const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url))

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  plugins: [react(), createWorkletPlugin()],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletPlugin()] },
  },
  worker: { format: 'es' },
  build: {
    outDir: resolvePath('../../dist/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('stopped.html')] },
  },
  server: {
    proxy: {
      '/api': {
        target: process.env.API_URL ?? 'http://127.0.0.1:8000',
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
        // Without this, the browser waits indefinitely for a response that the server interrupted.
        configure: proxy =>
          proxy.on('proxyRes', (apiResponse, _request, response) =>
            apiResponse.on('error', () => response.destroy()),
          ),
      },
    },
  },
}))
