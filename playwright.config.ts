import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { findChromium, PHONE_VIEWPORT } from './e2e/support/browser'

// The tests, the server and the browser inherit this time zone.
process.env.TZ = 'UTC'

// A page lives for seconds, so V8's optimizing compilers cost more CPU time than they save.
const V8_FLAGS = '--no-turbofan --no-maglev --liftoff-only --no-wasm-tier-up --no-wasm-dynamic-tiering'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.ts',
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than the cores, because tests also wait. At most 4, because each worker starts a server.
  workers: Math.min(availableParallelism() + 1, 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: [`--js-flags=${V8_FLAGS}`] },
  },
})
