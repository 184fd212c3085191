import type { Page } from '@playwright/test'
import { createImage, expect } from './support'
import { createClientScript, TRANSPORT_SCRIPTS } from './support/agencyDecks'
import { dragTouch, getMessagesAfterReady, setContext, test } from './support/slidePage'

const CONTEXT = { doctor: { name: 'Dr. Anita S Rao', specialty: 'Cardiology' }, rep: null, interests: [] }
const CLIENT_PAGE = `<script>${createClientScript()}</script>`
const FAILURE = { success: false, code: 1, message: expect.any(String) }

/** Reproduces WebKit's read-only namespace, and the function that react-native-webview defines on iOS. */
const WEBKIT_SCRIPT = `
  class WebKitNamespace {
    get messageHandlers() {
      return Object.freeze({ ReactNativeWebView: { postMessage: text => messages.push(JSON.parse(text)) } })
    }
  }
  Object.defineProperties(window, {
    webkit: { value: new WebKitNamespace() },
    ReactNativeWebView: { value: { postMessage: text => webkit.messageHandlers.ReactNativeWebView.postMessage(text) } },
  })`

const getLastMessage = (page: Page) => page.evaluate('messages.at(-1)')

const saveRecord = (page: Page, values: object) =>
  page.evaluate<{ objectId: string }>(`saveRecord(${JSON.stringify(values)})`)

for (const [transport, script] of Object.entries(TRANSPORT_SCRIPTS)) {
  test(`agency: an unsupported request through ${transport} gets a reply`, async ({ page, openSlide }) => {
    await openSlide(`<script>${createClientScript(script)}</script>`)

    const reply = await page.evaluate(
      `sendRequest('veeva:queryObject(Account),fields(Name),onReply(result)')`,
    )

    expect(reply).toEqual(FAILURE)
  })
}

test("agency: the message handler works beside WebKit's own", async ({ page, openSlide }) => {
  await page.addInitScript(WEBKIT_SCRIPT)
  await openSlide(CLIENT_PAGE)

  await page.evaluate(`send('veeva:gotoSlide(study.zip)')`)

  await expect.poll(() => getLastMessage(page)).toEqual({ type: 'goToSlideByName', name: 'study' })
})

test("agency: the doctor's name is also available in parts", async ({ page, openSlide }) => {
  await openSlide(CLIENT_PAGE)

  await setContext(page, CONTEXT)

  for (const [name, value] of Object.entries({ Salutation: 'Dr.', FirstName: 'Anita S', LastName: 'Rao' })) {
    expect(await page.evaluate(`readField('${name}')`)).toEqual({ success: true, Account: { [name]: value } })
  }
})

test('agency: an account request fails outside a call', async ({ page, openSlide }) => {
  await openSlide(CLIENT_PAGE)

  await setContext(page, { ...CONTEXT, doctor: null })

  expect(await page.evaluate(`readField('Name')`)).toEqual(FAILURE)
})

test('agency: a record with invalid JSON gets a reply', async ({ page, openSlide }) => {
  await openSlide(CLIENT_PAGE)

  const request = 'veeva:saveObjectV2(Call_Clickstream_vod__c),value({dose}),callback(onReply)'

  expect(await page.evaluate(`sendRequest('${request}')`)).toEqual(FAILURE)
})

test('agency: a record with only a description is stored under it', async ({ page, openSlide }) => {
  await openSlide(CLIENT_PAGE)

  await saveRecord(page, { Track_Element_Description_vod__c: 'Dosing tab' })

  expect(await getLastMessage(page)).toMatchObject({ question: 'Dosing tab', answers: ['Selected'] })
})

test('agency: the records of one question are all stored', async ({ page, openSlide }) => {
  await openSlide(CLIENT_PAGE)

  await saveRecord(page, { Question_vod__c: 'Concerns', Answer_vod__c: 'Cost' })
  await saveRecord(page, { Question_vod__c: 'Concerns', Answer_vod__c: 0 })

  expect(await getLastMessage(page)).toMatchObject({ question: 'Concerns', answers: ['Cost', '0'] })
})

test('agency: a later page can update a record', async ({ page, openSlide }) => {
  await openSlide(CLIENT_PAGE)
  const { objectId } = await saveRecord(page, { Question_vod__c: 'Dose', Answer_vod__c: '20 mg' })
  await page.reload()

  await saveRecord(page, { IdNumber: objectId, Answer_vod__c: '40 mg' })

  expect(await getLastMessage(page)).toMatchObject({ question: 'Dose', answers: ['40 mg'] })
})

test("agency: a deck's own swipe navigation replaces the presenter's", async ({ page, openSlide }) => {
  await openSlide(
    `${CLIENT_PAGE}<main style="height: 700px" ontouchend="send('veeva:gotoSlide(end.zip)')"></main>`,
  )

  await dragTouch(page, -120)

  await expect.poll(() => getMessagesAfterReady(page)).toEqual([{ type: 'goToSlideByName', name: 'end' }])
})

for (const [description, script, expectedSwipeCount] of [
  ['inside a no-swipe region is ignored', "defineNoSwipeRegion('chart', 400, 200, 200, 100)", 0],
  ['outside a no-swipe region is reported', "defineNoSwipeRegion('chart', 0, 0, 400, 200)", 1],
  [
    'inside a destroyed no-swipe region is reported',
    "defineNoSwipeRegion('chart', 0, 0, 1024, 768); CLMPlayer.destroyNoSwipeRegion('chart')",
    1,
  ],
] as const) {
  test(`agency: a swipe ${description}`, async ({ page, openSlide }) => {
    await openSlide(`<script>CLMPlayer.${script}</script>`)

    await dragTouch(page, -120)

    await expect.poll(() => getMessagesAfterReady(page)).toHaveLength(expectedSwipeCount)
  })
}

test.describe('an OCE template at a file URL', () => {
  test.beforeEach(async ({ page, openSlide }) => {
    await openSlide('<script src="greeting.js"></script><h1><script>greet({{{.}}})</script></h1>', {
      'greeting.js': 'const greet = data => document.currentScript.before(data.customers[0].lastName)',
      '01_intro.html': '',
      '01_thumbnail.jpg': createImage().bytes,
    })
    await setContext(page, CONTEXT)
    await page.getByRole('heading').waitFor()
  })

  test('agency: runs its scripts in order, with the data', async ({ page }) => {
    await expect(page.getByRole('heading')).toHaveText('Rao')
  })

  test('agency: keeps its URL', async ({ page }) => {
    await expect(page).toHaveURL(/slide\.html$/)
  })
})

test('agency: a listener that registers late receives viewappearing', async ({ page, openSlide }) => {
  await openSlide('<p>Slide</p>')
  await page.evaluate('calloraHost.setVisibility(true)')

  await page.evaluate(`CLMPlayer.registerEventListener('viewappearing', () => (document.title = 'Visible'))`)

  await expect(page).toHaveTitle('Visible')
})

test('agency: an unsupported OCE call does not stop its script', async ({ page, openSlide }) => {
  await openSlide('<p>Slide</p>')

  await page.evaluate(`CLMPlayer.saveState('{}'); CLMPlayer.goNextSequence()`)

  expect(await getLastMessage(page)).toEqual({ type: 'goToAdjacentSlide', direction: 'next' })
})
