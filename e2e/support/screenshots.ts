import path from 'node:path'
import type { Page } from '@playwright/test'
import { TABLET_VIEWPORT } from './browser'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
const IDLE_INTERVAL_MS = 300
const IDLE_TIMEOUT_MS = 3_000

/** Waits until the DOM has not changed for IDLE_INTERVAL_MS, or at most IDLE_TIMEOUT_MS. */
function waitUntilIdle(page: Page) {
  return page.evaluate(
    ({ intervalMs, timeoutMs }) =>
      new Promise<void>(resolve => {
        let idleTimer = setTimeout(stopWaiting, intervalMs)
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer)
          idleTimer = setTimeout(stopWaiting, intervalMs)
        })
        function stopWaiting() {
          observer.disconnect()
          resolve()
        }
        observer.observe(document, { subtree: true, childList: true, attributes: true })
        setTimeout(stopWaiting, timeoutMs)
      }),
    { intervalMs: IDLE_INTERVAL_MS, timeoutMs: IDLE_TIMEOUT_MS },
  )
}

/** Writes screenshots/`name`.png at the current size and theme. */
export async function captureState(page: Page, name: string) {
  await waitUntilIdle(page)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' })
}

/** Writes `name`.png, `name`-dark.png and `name`-tablet.png, then restores the size and theme. */
export async function captureScreen(page: Page, name: string) {
  const viewport = page.viewportSize()!
  await captureState(page, name)
  await page.emulateMedia({ colorScheme: 'dark' })
  await captureState(page, `${name}-dark`)
  await page.emulateMedia({ colorScheme: 'light' })
  await page.setViewportSize(TABLET_VIEWPORT)
  await captureState(page, `${name}-tablet`)
  await page.setViewportSize(viewport)
  await waitUntilIdle(page)
}
