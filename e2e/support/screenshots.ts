import path from 'node:path'
import type { Page } from '@playwright/test'
import { TABLET_VIEWPORT } from './browser'
import { checkAccessibility, checkConsoleMessages } from './pageChecks'
import { resetTextScale, scaleRenderedText, setRootFontScale } from './textScale'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
const IDLE_INTERVAL_MS = 300
const IDLE_TIMEOUT_MS = 3_000
const LARGE_TEXT_VIEWPORT = { width: 320, height: 640 }
const LARGE_FONT_SCALE = 2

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

async function writeScreenshot(page: Page, name: string) {
  await waitUntilIdle(page)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' })
}

async function writeLargeTextScreenshot(page: Page, name: string) {
  await setRootFontScale(page, LARGE_FONT_SCALE)
  await page.setViewportSize(LARGE_TEXT_VIEWPORT)
  await waitUntilIdle(page)
  await scaleRenderedText(page, LARGE_FONT_SCALE)
  await writeScreenshot(page, name)
  await resetTextScale(page)
}

/** Writes screenshots/`name`.png at the current size and theme, then checks accessibility and the console. */
export async function captureState(page: Page, name: string) {
  await writeScreenshot(page, name)
  await checkAccessibility(page, name)
  await checkConsoleMessages(page, name)
}

/** Writes `name`.png and its -dark, -tablet and -large-text variants, then restores the size and theme. */
export async function captureScreen(page: Page, name: string) {
  const viewport = page.viewportSize()!
  await captureState(page, name)
  await page.emulateMedia({ colorScheme: 'dark' })
  await captureState(page, `${name}-dark`)
  await page.emulateMedia({ colorScheme: 'light' })
  await page.setViewportSize(TABLET_VIEWPORT)
  await writeScreenshot(page, `${name}-tablet`)
  await writeLargeTextScreenshot(page, `${name}-large-text`)
  await page.setViewportSize(viewport)
  await waitUntilIdle(page)
  await checkConsoleMessages(page, `${name}-large-text`)
}
