import type { Page } from '@playwright/test'
import { expect, signIn, test } from './support'
import {
  createOceDeck,
  createOceSequences,
  createVaultDeck,
  DECK_WITH_FINDINGS,
  DECKS_BY_LAYOUT,
  ROOT_SLIDE_DECK,
  TRANSPORT_SCRIPTS,
} from './support/agencyDecks'
import { getRow, uploadFile } from './support/contentAdmin'
import { getButton } from './support/doctors'
import {
  getHtmlSlide,
  presentFromLibrary,
  presentInCall,
  submitPresentedCall,
  swipeToNextSlide,
} from './support/presenter'

/** The clock keeps running during the test's own steps, so durations are compared in whole minutes. */
const VIEW_MINUTES_QUERY = 'select slide_index, seconds / 60 as minutes from view_events order by started_at'

/** Only the shared style sheet gives the stage its size. */
async function expectStageToFillScreen(page: Page, slideIndex: number) {
  const { width } = page.viewportSize()!
  await expect
    .poll(() => getHtmlSlide(page, slideIndex).getByRole('main').boundingBox())
    .toMatchObject({
      x: expect.closeTo(0),
      width: expect.closeTo(width, 0),
      height: expect.closeTo(width * 0.75, 0),
    })
}

async function clickInSlide(page: Page, slideIndex: number, text: string) {
  await expectStageToFillScreen(page, slideIndex)
  await getHtmlSlide(page, slideIndex).getByText(text).click()
}

for (const [layout, file] of Object.entries(DECKS_BY_LAYOUT)) {
  test(`agency: the ${layout} deck plays`, async ({ page, server, team }) => {
    await presentFromLibrary({ page, server, team }, { file })

    await clickInSlide(page, 1, 'Continue')

    await expectStageToFillScreen(page, 3)
    await expect(getHtmlSlide(page, 3).getByRole('heading')).toHaveText('Study')
  })
}

test('agency: a single slide at the root plays', async ({ page, server, team }) => {
  await presentFromLibrary({ page, server, team }, { file: ROOT_SLIDE_DECK })

  await expectStageToFillScreen(page, 1)
})

for (const [transport, script] of Object.entries(TRANSPORT_SCRIPTS)) {
  test(`agency: requests and replies pass through ${transport}`, async ({ page, server, team }) => {
    const intro = `<button onclick="saveSurvey()">Continue</button><script>
      async function saveSurvey() {
        const { Name } = (await readField('Name')).Account
        const { Specialty_1_vod__c } = (await readField('Specialty_1_vod__c')).Account
        const { objectId } = await saveRecord({ Question_vod__c: 'Who, (and why)?', Answer_vod__c: 'Unknown' })
        await saveRecord({ IdNumber: objectId, Answer_vod__c: Name + ' #1, 50% ' + Specialty_1_vod__c })
        send('veeva:nextSlide()')
      }</script>`
    const file = createVaultDeck({ intro, study: '' }, script)
    await presentInCall({ page, server, team }, { file }, { name: `Dr. Zoë O'Neil`, specialty: 'Cardiology' })

    await clickInSlide(page, 1, 'Continue')
    await expect(page.getByText('2 / 2')).toBeVisible()
    await getButton(page, 'Exit presentation').click()
    await submitPresentedCall(page, server)

    expect(await server.queryRows('select question, answers from form_answers')).toEqual([
      { question: 'Who, (and why)?', answers: [`Dr. Zoë O'Neil #1, 50% Cardiology`] },
    ])
  })
}

test('agency: each slide gets its time however the deck moves', async ({ page, server, team }) => {
  const file = createVaultDeck({
    intro: '<a href="../study/index.html">Continue</a>',
    safety: '<a href="veeva:gotoSlide(intro.zip)">Continue</a>',
    study: `<button onclick="send('veeva:prevSlide()')">Continue</button>`,
  })
  await page.clock.install()
  await presentInCall({ page, server, team }, { file })

  for (const slideIndex of [1, 3, 2]) {
    await expectStageToFillScreen(page, slideIndex)
    await page.clock.fastForward(slideIndex * 60_000)
    await clickInSlide(page, slideIndex, 'Continue')
  }
  await expectStageToFillScreen(page, 1)
  await swipeToNextSlide(page)
  await expectStageToFillScreen(page, 2)
  await getButton(page, 'Exit presentation').click()
  await submitPresentedCall(page, server)

  expect(await server.queryRows(VIEW_MINUTES_QUERY)).toEqual([
    { slide_index: 1, minutes: 1 },
    { slide_index: 3, minutes: 3 },
    { slide_index: 2, minutes: 2 },
    { slide_index: 1, minutes: 0 },
    { slide_index: 2, minutes: 0 },
  ])
})

test('agency: a link to a slide keeps its fragment', async ({ page, server, team }) => {
  const file = createVaultDeck({
    intro: '<a href="../study/index.html#design">Continue</a>',
    study: '<p id="results">Results</p><p id="design">Design</p>',
  })
  await presentFromLibrary({ page, server, team }, { file })

  await clickInSlide(page, 1, 'Continue')

  await expect(getHtmlSlide(page, 2).locator(':target')).toHaveText('Design')
})

test('agency: a Veeva slide starts when it is shown', async ({ page, server, team }) => {
  const file = createVaultDeck({
    intro: `<button onclick="localStorage.dose = '40 mg'; send('veeva:nextSlide()')">Continue</button>`,
    study: '<h1 id="output"></h1><script>output.textContent = localStorage.dose</script>',
  })
  await presentFromLibrary({ page, server, team }, { file })

  await clickInSlide(page, 1, 'Continue')

  await expect(getHtmlSlide(page, 2).getByRole('heading')).toHaveText('40 mg')
})

test('agency: a preloaded OCE slide appears and disappears with the screen', async ({
  page,
  server,
  team,
}) => {
  const file = createOceDeck({
    intro: '<button onclick="CLMPlayer.goNextSequence()">Continue</button>',
    study: `<button onclick="CLMPlayer.goPreviousSequence()">Return</button><p id="output">load</p><script>
      for (const name of ['viewappearing', 'viewdisappearing']) {
        CLMPlayer.registerEventListener(name, () => output.append(' ' + name))
      }
      callora.getContext().then(() => output.append(' context'))</script>`,
  })
  await presentFromLibrary({ page, server, team }, { file })
  const output = getHtmlSlide(page, 2).locator('#output')
  await expect(output).toHaveText('load context')

  await clickInSlide(page, 1, 'Continue')
  await clickInSlide(page, 2, 'Return')

  await expect(output).toHaveText('load context viewappearing viewdisappearing')
})

test('agency: goNextSequence skips the rest of the OCE sequence', async ({ page, server, team }) => {
  const file = createOceSequences({
    overview: { intro: '<button onclick="CLMPlayer.goNextSequence()">Continue</button>', dosing: '' },
    study: { design: '' },
  })
  await presentFromLibrary({ page, server, team }, { file })

  await clickInSlide(page, 1, 'Continue')

  await expect(page.getByText('3 / 3')).toBeVisible()
})

test('agency: an OCE script navigates by the sequence in its template data', async ({
  page,
  server,
  team,
}) => {
  const file = createOceDeck({
    intro: `<button onclick="CLMPlayer.gotoSlide(sequence.id, sequence.slides[1].name)">Continue</button><script>
      const data = {{{.}}}
      const [sequence] = data.presentations[data.presentationIndex].sequences</script>`,
    study: '',
  })
  await presentFromLibrary({ page, server, team }, { file })

  await clickInSlide(page, 1, 'Continue')

  await expect(page.getByText('2 / 2')).toBeVisible()
})

for (const [location, body] of Object.entries({
  'its text': '<h1>{{#customers}}{{lastName}}{{/customers}}</h1>',
  'an attribute':
    '<h1 id="output" title="{{customers.0.lastName}}"></h1><script>output.append(output.title)</script>',
  'an inline script': '<h1 id="output"></h1><script>output.append({{{.}}}.customers[0].lastName)</script>',
})) {
  test(`agency: an OCE page has the doctor's name in ${location}`, async ({ page, server, team }) => {
    const lastName = `O'Neil"</script><b>`

    await presentInCall(
      { page, server, team },
      { file: createOceDeck({ intro: body }) },
      { name: `Dr. Zoë ${lastName}` },
    )

    await expect(getHtmlSlide(page, 1).getByRole('heading')).toHaveText(lastName)
  })
}

test('agency: an OCE page has no customer outside a call', async ({ page, server, team }) => {
  const intro = '<h1>{{#customers}}Dear {{name}}{{/customers}}{{^customers}}Welcome{{/customers}}</h1>'

  await presentFromLibrary({ page, server, team }, { file: createOceDeck({ intro }) })

  await expect(getHtmlSlide(page, 1).getByRole('heading')).toHaveText('Welcome')
})

test('agency: a page that is laid out in viewport units fills the screen', async ({ page, server, team }) => {
  const file = createOceDeck({ intro: '<style>#stage { width: 100vw; height: 100vh }</style>' })

  await presentFromLibrary({ page, server, team }, { file })

  await expectStageToFillScreen(page, 1)
})

test('agency: the draft shows its layout and findings', async ({ page, team }) => {
  await signIn(page, team.admin)
  await uploadFile(page, DECK_WITH_FINDINGS)
  await getRow(page, '2 slides').click()

  await expect(page.getByText('Vault layout')).toBeVisible()
  await expect(getRow(page, '1 online resource')).toBeVisible()
  await expect(getRow(page, '2 unsupported features')).toBeVisible()
  await getRow(page, '3 missing files').click()

  await expect(page.getByRole('dialog')).toContainText('intro/images/morning-surge.png')
})
