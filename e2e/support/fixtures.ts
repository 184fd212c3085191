import { writeFile } from 'node:fs/promises'
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test'
import { startTestServer, type TestServer } from '@test/server'
import { DEMO_ACCOUNTS } from './demoAccounts'
import { Device } from './device'
import { startPreviewServer } from './previewServer'
import { createTeam, type Team } from './team'

const SERVER_START_TIMEOUT_MS = 120_000

interface TestFixtures {
  /** The real server, with an empty database. */
  server: TestServer
  team: Team
  /** Loads the demo company and provides its logins. For screenshots only. */
  demo: typeof DEMO_ACCOUNTS
  /** Controls the stand-ins of `page`. */
  device: Device
  /** Opens a page with its own storage, as a second phone. */
  openDevice: () => Promise<Page>
  /** The uncaught errors of all devices. The test fails unless this is empty at its end. */
  pageErrors: Error[]
}

interface WorkerFixtures {
  sharedServer: TestServer
  previewUrl: string
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  sharedServer: [
    async ({}, provide) => {
      const server = await startTestServer({ hasWorker: true })
      await provide(server)
      await server.stop()
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({ sharedServer }, provide) => {
      const previewServer = await startPreviewServer(sharedServer.url)
      await provide(previewServer.url)
      await previewServer.stop()
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  server: [
    async ({ sharedServer }, provide, testInfo) => {
      await sharedServer.resetData()
      const logOffset = sharedServer.getLog().length
      await provide(sharedServer)
      const log = sharedServer.getLog().slice(logOffset)
      if (log && testInfo.status !== testInfo.expectedStatus) {
        const logPath = testInfo.outputPath('server.log')
        await writeFile(logPath, log)
        await testInfo.attach('server log', { path: logPath })
      }
    },
    { auto: true },
  ],

  team: async ({ server }, provide) => provide(await createTeam(server)),

  demo: async ({ server }, provide) => {
    await server.runCommand('load_demo_company')
    await provide(DEMO_ACCOUNTS)
  },

  device: ({ page }, provide) => provide(new Device(page)),

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = []
    await provide(pageErrors)
    expect(
      pageErrors.map(error => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([])
  },

  context: async ({ context, pageErrors }, provide) => {
    context.on('weberror', webError => pageErrors.push(webError.error()))
    await provide(context)
  },

  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      context.on('weberror', webError => pageErrors.push(webError.error()))
      return context.newPage()
    })
    await Promise.all(contexts.map(context => context.close()))
  },
})
