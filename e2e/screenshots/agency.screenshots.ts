import { captureScreen, captureState, expect, publishCollateral, signIn, test } from '../support'
import { DECK_WITH_FINDINGS, DECKS_BY_LAYOUT } from '../support/agencyDecks'
import { getRow, openItem, uploadFile } from '../support/contentAdmin'
import { getButton } from '../support/doctors'
import { getHtmlSlide, presentFromLibrary } from '../support/presenter'

test('package check with findings', async ({ page, team }) => {
  async function captureSheet(rowText: string, capture: () => Promise<void>) {
    await getRow(page, rowText).click()
    await capture()
    await getButton(page, 'Close').click()
    await expect(page.getByRole('dialog')).toHaveCount(0)
  }

  await signIn(page, team.admin)
  await uploadFile(page, { ...DECK_WITH_FINDINGS, name: 'Tensora launch deck.zip' })
  await getRow(page, '2 slides').click()
  await expect(page.getByText('Vault layout')).toBeVisible()
  await captureScreen(page, 'agency/findings')
  await captureSheet('missing files', () => captureScreen(page, 'agency/missing-files'))
  await captureSheet('online resource', () => captureState(page, 'agency/remote-resources'))
  await captureSheet('unsupported features', () => captureState(page, 'agency/unsupported-calls'))
  await page.setViewportSize({ width: 320, height: 640 })
  await getRow(page, 'unsupported features').scrollIntoViewIfNeeded()
  await captureState(page, 'agency/findings-narrow')
  await captureSheet('missing files', () => captureState(page, 'agency/missing-files-narrow'))
  await getButton(page, 'Publish').click()
  await captureState(page, 'agency/publish')
})

test('package check without findings', async ({ page, server, team }) => {
  await publishCollateral(server, team.admin, { file: DECKS_BY_LAYOUT.OCE })
  await openItem(page, team.admin)
  await expect(page.getByText('No problems found')).toBeVisible()
  await captureState(page, 'agency/no-findings')
})

test('agency deck in the presenter', async ({ page, server, team }) => {
  await presentFromLibrary({ page, server, team }, { file: DECKS_BY_LAYOUT['legacy zip of zips'] })
  await expect(getHtmlSlide(page, 1).getByText('Continue')).toBeVisible()
  await captureScreen(page, 'agency/presenter')
})
