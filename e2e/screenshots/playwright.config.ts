import { defineConfig } from '@playwright/test'
import baseConfig from '../../playwright.config'

const LOCAL_HOUR = 12

// Selects the zone in which it is now midday, so that the demo company is halfway through its working day.
const hoursBehindUtc = new Date().getUTCHours() - LOCAL_HOUR
process.env.TZ = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  globalSetup: '../support/buildPreview.ts',
  timeout: 240_000,
})
