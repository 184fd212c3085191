import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { VITE_CONFIG_PATH } from './previewServer'

/** Playwright's global setup. Builds the preview once per run and returns the teardown function. */
export default async function buildPreview() {
  const { build } = await import('vite')
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'callora-preview-'))
  await build({ configFile: VITE_CONFIG_PATH, logLevel: 'error', build: { outDir: outputDirectory } })
  process.env.PREVIEW_DIRECTORY = outputDirectory
  return () => rm(outputDirectory, { recursive: true })
}
