import { createImage, createPackage, expect, publishCollateral, readDemoFile, test } from './support'
import { getButton } from './support/doctors'
import {
  dragFingers,
  getHtmlSlide,
  getSlide,
  LANDSCAPE_VIEWPORT,
  presentFromLibrary,
  presentInCall,
  submitPresentedCall,
  swipeToNextSlide,
} from './support/presenter'

const ANSWERS_QUERY = 'select question, answers from form_answers order by question'

const VIDEO_ITEM = { type: 'video', file: readDemoFile('inhaler-technique.mp4') } as const

test('presenter: an image deck moves by swipe and by the strip', async ({ page, server, team }) => {
  await presentFromLibrary({ page, server, team })

  await swipeToNextSlide(page)
  await expect(getSlide(page, 2)).toBeInViewport({ ratio: 0.99 })
  await page.getByRole('tab', { name: 'Slide 3' }).click()

  await expect(getSlide(page, 3).locator('img[src$="Slide3.png"]')).toHaveJSProperty('naturalWidth', 640)
})

test('presenter: a picture zooms with a pinch', async ({ page, server, team }) => {
  await presentFromLibrary({ page, server, team }, { type: 'picture', file: createImage() })

  await dragFingers(page, [
    { startX: 170, endX: 40 },
    { startX: 220, endX: 350 },
  ])

  await expect.poll(async () => (await getSlide(page, 1).boundingBox())!.width).toBeGreaterThan(2 * 390)
})

test('presenter: a PDF shows one page per slide', async ({ page, server, team }) => {
  await presentFromLibrary(
    { page, server, team },
    { type: 'brochure', file: readDemoFile('glycora-dosing-guide.pdf') },
  )

  await swipeToNextSlide(page)

  await expect(page.getByText('2 / 4')).toBeVisible()
  await expect(page.locator('canvas[data-pdf-page="2"]')).toBeInViewport({ ratio: 0.99 })
})

test('presenter: a video plays at once and can be paused', async ({ page, server, team }) => {
  await presentFromLibrary({ page, server, team }, VIDEO_ITEM)
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0)

  await getButton(page, 'Pause').click()

  await expect(page.locator('video')).toHaveJSProperty('paused', true)
})

test('presenter: the slider seeks in a paused video', async ({ page, server, team }) => {
  await presentFromLibrary({ page, server, team }, VIDEO_ITEM)
  await getButton(page, 'Pause').click()

  await page.getByRole('slider').click()

  await expect
    .poll(() =>
      page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime / video.duration),
    )
    .toBeCloseTo(0.5, 1)
})

test('presenter: a form stores each kind of answer with the call', async ({ page, server, team }) => {
  await presentInCall(
    { page, server, team },
    {
      formFields: [
        { kind: 'singleChoice', question: 'Dose', options: ['20 mg', '40 mg'] },
        { kind: 'text', question: 'Follow-up' },
        { kind: 'rating', question: 'Relevance' },
        { kind: 'multipleChoice', question: 'Topics', options: ['Safety', 'Cost', 'Outcomes'] },
      ],
    },
  )

  await page.getByRole('radio', { name: '20 mg' }).click()
  await page.getByRole('radio', { name: '40 mg' }).click()
  await page.getByRole('textbox', { name: 'Follow-up' }).fill('Send the renal data')
  await page.getByRole('radio', { name: '5 of 5' }).click()
  await page.getByRole('checkbox', { name: 'Safety' }).click()
  await page.getByRole('checkbox', { name: 'Outcomes' }).click()
  await getButton(page, 'Exit presentation').click()
  await submitPresentedCall(page, server)

  expect(await server.queryRows(ANSWERS_QUERY)).toEqual([
    { question: 'Dose', answers: ['40 mg'] },
    { question: 'Follow-up', answers: ['Send the renal data'] },
    { question: 'Relevance', answers: ['5'] },
    { question: 'Topics', answers: ['Safety', 'Outcomes'] },
  ])
})

test('presenter: an HTML deck moves by swipe and through the bridge', async ({ page, server, team }) => {
  const file = createPackage({
    '1.html': '<h1>Overview</h1>',
    '2.html': '<button onclick="callora.goToSlide(3)">See the study</button>',
    '3.html': '<h1>Study</h1>',
  })
  await presentFromLibrary({ page, server, team }, { file })
  await expect(getHtmlSlide(page, 1).getByText('Overview')).toBeVisible()

  await swipeToNextSlide(page)
  await expect(page.locator('iframe[title^="Slide 2"]')).toBeInViewport({ ratio: 0.99 })
  await getHtmlSlide(page, 2).getByRole('button').click()

  await expect(page.getByText('3 / 3')).toBeVisible()
})

test("presenter: a doctor's name with markup and quotes appears as text", async ({ page, server, team }) => {
  const name = `Dr. <b>O'Neil</b> "Jr" </script>\\`
  const file = createPackage({ '1.html': '<h1 data-callora-field="doctor.name">Doctor</h1>' })

  await presentInCall({ page, server, team }, { file }, { name })

  await expect(getHtmlSlide(page, 1).getByRole('heading')).toHaveText(name)
})

test('presenter: a slide receives only the documented context', async ({ page, server, team }) => {
  const doctor = { name: 'Dr. Anita Rao', specialty: 'Cardiology', clinic: 'Lakeview Heart Clinic' }
  const script = 'callora.getContext().then(context => (output.textContent = JSON.stringify(context)))'
  const file = createPackage({ '1.html': `<p id="output"></p><script>${script}</script>` })

  await presentInCall({ page, server, team }, { file }, doctor)

  await expect(getHtmlSlide(page, 1).locator('#output')).toHaveText(
    JSON.stringify({ doctor, rep: { name: team.rep.name }, interests: ['Tensora'] }),
  )
})

for (const [orientation, viewport] of Object.entries({
  portrait: { width: 390, height: 844 },
  landscape: LANDSCAPE_VIEWPORT,
})) {
  test(`presenter: a hotspot is aligned with its slide in ${orientation}`, async ({ page, server, team }) => {
    const hotspots = [{ x: 0.7, y: 0.2, w: 0.1, h: 0.1, targetIndex: 3 }]
    await presentFromLibrary({ page, server, team }, { slides: [{ hotspots }] })
    await page.setViewportSize(viewport)
    const fittedWidth = Math.min(viewport.width, (viewport.height * 4) / 3)
    await expect.poll(async () => (await getSlide(page, 1).boundingBox())!.width).toBeCloseTo(fittedWidth)
    const bounds = (await getSlide(page, 1).boundingBox())!

    await page.touchscreen.tap(bounds.x + 0.75 * bounds.width, bounds.y + 0.25 * bounds.height)

    await expect(getSlide(page, 3)).toBeInViewport()
  })
}

test('presenter: a swipe that starts on a hotspot does not press it', async ({ page, server, team }) => {
  await presentFromLibrary(
    { page, server, team },
    { slides: [{ hotspots: [{ x: 0, y: 0, w: 1, h: 1, targetIndex: 3 }] }] },
  )

  await swipeToNextSlide(page)

  await expect(getSlide(page, 2)).toBeInViewport({ ratio: 0.99 })
})

test('presenter: a hotspot opens a form and Done returns to the slide', async ({ page, server, team }) => {
  const form = await publishCollateral(server, team.admin, {
    title: 'Visit feedback',
    formFields: [{ kind: 'rating', question: 'Relevance' }],
  })
  await presentInCall(
    { page, server, team },
    { slides: [{ hotspots: [{ x: 0.1, y: 0.1, w: 0.3, h: 0.2, formId: form.id }] }] },
  )

  await getButton(page, 'Open the form').click()
  await page.getByRole('radio', { name: '4 of 5' }).click()
  await getButton(page, 'Done').click()

  await expect(getSlide(page, 1)).toBeVisible()
  await getButton(page, 'Exit presentation').click()
  await submitPresentedCall(page, server)
  expect(await server.queryRows(ANSWERS_QUERY)).toEqual([{ question: 'Relevance', answers: ['4'] }])
})

test('presenter: the last slide offers the next item of the playlist', async ({ page, server, team }) => {
  await publishCollateral(server, team.admin, {
    title: 'Renal study',
    products: ['Tensora'],
    file: createImage(),
  })
  await presentInCall({ page, server, team })

  await page.getByRole('tab', { name: 'Slide 3' }).click()
  await getButton(page, 'Up next: Renal study').click()

  await expect(page.getByRole('heading', { name: 'Renal study' })).toBeVisible()
  await expect(getSlide(page, 1)).toBeVisible()
})

test('presenter: the controls fade and a tap restores them', async ({ page, server, team }) => {
  await presentFromLibrary({ page, server, team })
  await page.setViewportSize(LANDSCAPE_VIEWPORT)
  await expect(getButton(page, 'Like')).toBeHidden()

  await page.touchscreen.tap(400, 200)

  await expect(getButton(page, 'Like')).toBeVisible()
})

test('presenter: the screen stays awake until the presentation ends', async ({
  page,
  server,
  team,
  device,
}) => {
  await presentFromLibrary({ page, server, team })
  await expect.poll(() => device.isWakeLockHeld()).toBe(true)

  await getButton(page, 'Exit presentation').click()

  await expect.poll(() => device.isWakeLockHeld()).toBe(false)
})
