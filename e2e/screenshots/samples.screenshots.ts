import type { Page } from '@playwright/test'
import { addDays, getToday } from '@/shared/lib/dates'
import { captureScreen, captureState, expect, signIn, test, waitForSyncStatus } from '../support'
import { fillCallReport, startCall, submitCallReport } from '../support/calls'
import { getButton, getTextField } from '../support/doctors'
import { drawSignature, openSampleStock, openSignatureScreen } from '../support/samples'

const pressRow = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click()
const selectSegment = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click()

async function captureNarrow(page: Page, name: string) {
  const viewport = page.viewportSize()!
  await page.setViewportSize({ width: 320, height: 640 })
  await captureState(page, `${name}-narrow`)
  await page.setViewportSize(viewport)
}

test('a representative gives a signed sample', async ({ page, demo }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await startCall(page)
  await fillCallReport(page)
  await getButton(page, 'Add a sample').click()
  await captureState(page, 'samples/report-add')
  await page.getByRole('radio', { name: 'Tensora' }).click()
  await pressRow(page, /Lot T2611/)
  await captureState(page, 'samples/report-lots')
  await page.getByRole('dialog', { name: 'Choose a lot' }).getByRole('radio').click()
  await getTextField(page, 'Tensora quantity').fill('70')
  await getButton(page, 'Add a sample').click()
  await page.getByRole('radio', { name: 'Osteva' }).click()
  await getButton(page, 'Submit report').click()
  await captureState(page, 'samples/report-errors')
  await captureNarrow(page, 'samples/report-errors')

  await getTextField(page, 'Tensora quantity').fill('10')
  await openSignatureScreen(page)
  await captureNarrow(page, 'samples/signature')
  await captureState(page, 'samples/signature-empty')
  await drawSignature(page)
  await captureScreen(page, 'samples/signature')
  await getButton(page, 'Confirm signature').click()
  await captureState(page, 'samples/signature-confirmed')
  await getButton(page, 'Back to the report').click()
  await captureScreen(page, 'samples/report')
  await submitCallReport(page)

  await openSampleStock(page)
  await captureScreen(page, 'samples/stock')
  await captureNarrow(page, 'samples/stock')
  await pressRow(page, /Lot T2611/)
  await captureScreen(page, 'samples/lot')
})

test('a manager reviews flags and moves stock', async ({ page, demo, device, server }) => {
  await server.queryRows(
    'update calls set signature = (select max(signature) from calls) where id in (select call_id from sample_flags)',
  )
  await signIn(page, demo.manager)
  await waitForSyncStatus(page)
  await captureState(page, 'samples/home-alert')
  await pressRow(page, 'went over a sample limit')
  await captureScreen(page, 'samples/flags')
  await selectSegment(page, 'Reviewed')
  await captureState(page, 'samples/flags-empty')
  await selectSegment(page, 'To review')
  await pressRow(page, /given, limit/)
  await captureScreen(page, 'samples/call-flagged')
  await getButton(page, 'Mark as reviewed').click()
  await captureState(page, 'samples/call-reviewed')
  await page.getByText(/^Signed for by/).scrollIntoViewIfNeeded()
  await captureState(page, 'samples/call-signature')
  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()

  await openSampleStock(page)
  await captureScreen(page, 'samples/stock-manager')
  await page.getByRole('searchbox').fill('zzz')
  await captureState(page, 'samples/stock-no-results')
  await page.getByRole('searchbox').clear()
  await pressRow(page, /Lot G2604/)
  await captureState(page, 'samples/lot-doctors')
  await selectSegment(page, 'History')
  await captureState(page, 'samples/lot-history')
  await selectSegment(page, 'Team')
  await captureState(page, 'samples/lot-team')
  await captureNarrow(page, 'samples/lot-team')
  await pressRow(page, 'Return from Priya')
  await captureState(page, 'samples/return')
  await getButton(page, 'Close').click()
  await expect(page.getByRole('dialog')).toBeHidden()

  await getButton(page, 'Issue more of this lot').click()
  await captureScreen(page, 'samples/issue')
  await pressRow(page, /^Expiry date/)
  await device.pickDate(addDays(getToday(), 20))
  await getButton(page, 'Issue lot').click()
  await captureState(page, 'samples/issue-errors')
})

test('no stock', async ({ page, team }) => {
  await signIn(page, team.manager)
  await openSampleStock(page)
  await captureState(page, 'samples/stock-empty')
})
