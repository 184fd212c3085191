import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import type { Page } from '@playwright/test'
import { unzipSync } from 'fflate'
import { publishCollateral } from './collateral'
import { createPackage } from './collateralFiles'
import { test as baseTest } from './fixtures'

/** Opens a processed page from file:// in a touch browser, as the native web view does. */
export const test = baseTest.extend<{
  openSlide: (html: string, files?: Record<string, string | Uint8Array>) => Promise<void>
}>({
  openSlide: ({ page, server, team }, provide, testInfo) =>
    provide(async (html, files = {}) => {
      const packageDirectory = testInfo.outputPath('package')
      const file = createPackage({ 'slide.html': html, ...files })
      const { id } = await publishCollateral(server, team.admin, { file })
      const api = await server.createApiClient(team.rep)
      const response = await api.get(`/collateral/${id}/file`, { responseType: 'arraybuffer' })
      for (const [name, bytes] of Object.entries(unzipSync(new Uint8Array(response.data)))) {
        await mkdir(path.join(packageDirectory, path.dirname(name)), { recursive: true })
        await writeFile(path.join(packageDirectory, name), bytes)
      }
      await page.addInitScript(`
        window.messages = []
        window.ReactNativeWebView = { postMessage: text => messages.push(JSON.parse(text)) }
        window.violations = []
        addEventListener('securitypolicyviolation', event => violations.push(event.effectiveDirective))
      `)
      await page.goto(pathToFileURL(path.join(packageDirectory, 'slide.html')).href)
    }),
})

export const getMessagesAfterReady = (page: Page) => page.evaluate('messages.slice(1)')

export const setContext = (page: Page, context: object) =>
  page.evaluate(`calloraHost.setContext(${JSON.stringify(context)})`)

/** The deltas are in screen points. The protocol takes CSS pixels. */
export async function dragTouch(page: Page, deltaX: number, deltaY = 0) {
  const session = await page.context().newCDPSession(page)
  const scale = await page.evaluate(() => window.visualViewport!.scale)
  const getTouchPoints = (fraction: number) => [
    { x: (200 + deltaX * fraction) / scale, y: (100 + deltaY * fraction) / scale },
  ]
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) })
  for (const fraction of [0.5, 1]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(fraction),
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
