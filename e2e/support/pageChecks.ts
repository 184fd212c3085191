import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

const FAILING_IMPACTS = ['serious', 'critical']
const FAILING_MESSAGE_TYPES = ['error', 'warning']
const IGNORED_MESSAGE_PREFIXES = [
  // Chromium logs each failed request, which the offline and error states cause deliberately.
  'Failed to load resource',
  // sqlite-wasm probes a storage backend that the preview does not use.
  'Ignoring inability to install OPFS sqlite3_vfs',
]

/** Adds a soft failure if axe finds a serious or critical violation. */
export async function checkAccessibility(page: Page, screenshotName: string) {
  // Legacy mode scans within the page and skips cross-origin frames, which contain uploaded slides.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false, preload: false })
    .analyze()
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`))
    .map(description => description.replace(/\s+/g, ' '))
  expect.soft(descriptions, `accessibility violations in ${screenshotName}`).toEqual([])
}

/** Adds a soft failure if the page logged an error or a warning since the previous call. */
export async function checkConsoleMessages(page: Page, screenshotName: string) {
  const messages = await page.consoleMessages()
  await page.clearConsoleMessages()
  const texts = messages
    .filter(message => FAILING_MESSAGE_TYPES.includes(message.type()))
    .map(message => message.text())
    .filter(text => !IGNORED_MESSAGE_PREFIXES.some(prefix => text.startsWith(prefix)))
  expect.soft(texts, `console errors and warnings before ${screenshotName}`).toEqual([])
}
