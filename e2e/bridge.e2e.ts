import { writeFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { expect, readDemoFile } from './support'
import { dragTouch, getMessagesAfterReady, setContext, test } from './support/slidePage'

const CALL_CONTEXT = {
  doctor: { name: `Dr. <b>"O'Neil"</b>`, specialty: 'Cardiology', clinic: 'Lakeview' },
  rep: { name: 'Asha Verma' },
  interests: ['Type 2 diabetes'],
}
const LIBRARY_CONTEXT = { doctor: null, rep: null, interests: [] }
const SVG_IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'
const FULL_STAGE_STYLE = 'position: absolute; top: 0; left: 0; width: 1024px; height: 768px;'

test.use({ isMobile: true, viewport: { width: 400, height: 300 } })

const getStageToViewRatio = (page: Page) =>
  page.locator('main').evaluate(main => main.getBoundingClientRect().width / window.visualViewport!.width)

test('bridge: reports that the page is ready', async ({ page, openSlide }) => {
  await openSlide('<p>Slide</p>')

  expect(await page.evaluate('messages')).toEqual([{ type: 'ready' }])
})

test('bridge: fills the fields as text', async ({ page, openSlide }) => {
  await openSlide('<p data-callora-field="doctor.name"></p><p data-callora-field="rep.name"></p>')

  await setContext(page, CALL_CONTEXT)

  await expect(page.locator('p')).toHaveText([CALL_CONTEXT.doctor.name, 'Asha Verma'])
})

test('bridge: fills a field that the page adds later', async ({ page, openSlide }) => {
  await openSlide('<body></body>')
  await setContext(page, CALL_CONTEXT)

  await page.evaluate(`document.body.innerHTML = '<p data-callora-field="doctor.clinic"></p>'`)

  await expect(page.locator('p')).toHaveText('Lakeview')
})

test('bridge: keeps the text of a field outside a call', async ({ page, openSlide }) => {
  await openSlide('<p data-callora-field="doctor.name">Doctor</p>')

  await setContext(page, LIBRARY_CONTEXT)

  await expect(page.locator('p')).toHaveText('Doctor')
})

test("bridge: shows only the elements of the doctor's interests", async ({ page, openSlide }) => {
  await openSlide('<p data-callora-interest="Asthma">A</p><p data-callora-interest="Type 2 diabetes">B</p>')

  await setContext(page, CALL_CONTEXT)

  await expect(page.locator('p:visible')).toHaveText(['B'])
})

test('bridge: resolves a context request of the first script', async ({ page, openSlide }) => {
  await openSlide('<script src="slide.js"></script>', { 'slide.js': 'window.request = callora.getContext()' })

  await setContext(page, CALL_CONTEXT)

  expect(await page.evaluate('request')).toEqual(CALL_CONTEXT)
})

test('bridge: sends a message for each API call', async ({ page, openSlide }) => {
  await openSlide('<p>Slide</p>')

  await page.evaluate(`callora.goToSlide(3); callora.openForm('form-1'); callora.saveAnswer('Dose', 40)`)

  expect(await getMessagesAfterReady(page)).toEqual([
    { type: 'goToSlide', index: 3 },
    { type: 'openForm', formId: 'form-1' },
    { type: 'saveAnswer', question: 'Dose', answers: ['40'] },
  ])
})

test('bridge: the policy blocks network requests', async ({ page, server, openSlide }) => {
  await openSlide(`<script>fetch('${server.url}').catch(() => {})</script>
    <img src="${server.url}"><script src="${server.url}"></script><iframe src="${server.url}"></iframe>`)

  await expect
    .poll(() => page.evaluate('[...new Set(violations)].sort()'))
    .toEqual(['connect-src', 'frame-src', 'img-src', 'script-src-elem'])
})

test('bridge: the policy blocks a file outside the package', async ({ page, openSlide }, testInfo) => {
  await writeFile(testInfo.outputPath('outside.svg'), SVG_IMAGE)
  await writeFile(testInfo.outputPath('outside.js'), 'document.title = "Executed"')

  await openSlide('<script src="../outside.js"></script><img src="../outside.svg">')

  await expect
    .poll(() => page.evaluate('[...new Set(violations)].sort()'))
    .toEqual(['img-src', 'script-src-elem'])
  await expect(page).toHaveTitle('')
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 0)
})

test('bridge: cancels a navigation out of the package', async ({ page, openSlide }, testInfo) => {
  await writeFile(testInfo.outputPath('outside.html'), '<p>Outside</p>')
  await openSlide('<p>Slide</p>')

  const errorName = await page.evaluate(
    `navigation.navigate('../outside.html').committed.catch(error => error.name)`,
  )

  expect(errorName).toBe('AbortError')
})

test('bridge: a page in a subdirectory loads a file from the package root', async ({ page, openSlide }) => {
  await openSlide('<a href="pages/study/index.html">Study</a>', {
    'pages/study/index.html': '<img src="../../chart.svg">',
    'chart.svg': SVG_IMAGE,
  })

  await page.getByRole('link').click()

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 8)
})

test.describe('a video that plays automatically', () => {
  test.beforeEach(async ({ page, openSlide }) => {
    await openSlide('<video src="video.mp4" autoplay muted onplay="document.title = `Started`"></video>', {
      'video.mp4': readDemoFile('inhaler-technique.mp4').bytes,
    })
    await expect(page).toHaveTitle('Started')
  })

  for (const [description, visibilities, isPaused] of [
    ['is paused while the page is preloaded', [], true],
    ['plays once the page is visible', [true], false],
    ['is paused when the page is hidden again', [true, false], true],
  ] as const) {
    test(`bridge: ${description}`, async ({ page }) => {
      for (const isVisible of visibilities) {
        await page.evaluate(`calloraHost.setVisibility(${isVisible})`)
      }

      await expect(page.locator('video')).toHaveJSProperty('paused', isPaused)
    })
  }
})

test('bridge: reports a tap', async ({ page, openSlide }) => {
  await openSlide('<p>Slide</p>')

  await page.touchscreen.tap(200, 200)

  await expect.poll(() => getMessagesAfterReady(page)).toEqual([{ type: 'tap' }])
})

test('bridge: does not report a tap on a button', async ({ page, openSlide }) => {
  await openSlide(`<button style="${FULL_STAGE_STYLE}" onclick="callora.goToSlide(2)">Next</button>`)

  await page.touchscreen.tap(200, 200)

  await expect.poll(() => getMessagesAfterReady(page)).toEqual([{ type: 'goToSlide', index: 2 }])
})

test('bridge: reports the direction of horizontal swipes only', async ({ page, openSlide }) => {
  await openSlide('<p>Slide</p>')

  await dragTouch(page, -60)
  await dragTouch(page, -50, 150)
  await dragTouch(page, 60)

  await expect
    .poll(() => getMessagesAfterReady(page))
    .toEqual([
      { type: 'swipe', direction: 'next' },
      { type: 'swipe', direction: 'previous' },
    ])
})

test('bridge: reports a swipe that starts on a button', async ({ page, openSlide }) => {
  await openSlide(`<button style="${FULL_STAGE_STYLE}" onclick="callora.goToSlide(5)">Study</button>`)

  await dragTouch(page, -120)

  await expect.poll(() => getMessagesAfterReady(page)).toEqual([{ type: 'swipe', direction: 'next' }])
})

for (const [name, html] of Object.entries({
  'a slider': `<input type="range" style="${FULL_STAGE_STYLE}">`,
  'a horizontal scroller': `<div style="${FULL_STAGE_STYLE} overflow: auto"><p style="width: 3000px">Wide</p></div>`,
  'an element that handles touches': `<div style="${FULL_STAGE_STYLE}" ontouchmove="event.preventDefault()"></div>`,
})) {
  test(`bridge: does not report a swipe on ${name}`, async ({ page, openSlide }) => {
    await openSlide(html)

    await dragTouch(page, -120)

    expect(await getMessagesAfterReady(page)).toEqual([])
  })
}

test('bridge: keeps the web view from zooming the page', async ({ page, openSlide }) => {
  await openSlide(`<main style="${FULL_STAGE_STYLE}"></main>`)
  const session = await page.context().newCDPSession(page)

  await session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 1 })

  expect(await getStageToViewRatio(page)).toBeCloseTo(1)
})

for (const isMobile of [true, false]) {
  test.describe(isMobile ? 'viewport tag applied' : 'viewport tag ignored', () => {
    test.use({ isMobile })

    test.beforeEach(({ openSlide }) =>
      openSlide(`<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">
        <main style="${FULL_STAGE_STYLE}"></main>`),
    )

    test('bridge: scales the stage to the view', async ({ page }) => {
      await expect.poll(() => getStageToViewRatio(page)).toBeCloseTo(1)
    })

    for (const width of [320, 800]) {
      test(`bridge: scales the stage after the view is resized to ${width}`, async ({ page }) => {
        await page.setViewportSize({ width, height: width * 0.75 })

        await expect.poll(() => getStageToViewRatio(page)).toBeCloseTo(1)
      })
    }
  })
}
