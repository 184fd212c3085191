import { createCallVoid, createCallWithViews, createFormAnswer, createViewEvent } from '@test/callFactories'
import { addPublishedVersion, createPublishedCollateral } from '@test/collateralFactories'
import { createCall, createTestDatabase } from '@test/database'
import { createMonthScope } from '@test/reportScopes'
import { formatDeckTitle } from '../model/decks'
import { getAverageTime } from '../model/summaries'
import { readEngagementData } from './readEngagementData'

let database
beforeEach(async () => {
  database = await createTestDatabase()
  const slideFields = [{ topics: ['Dosing'] }, { topics: ['Safety'] }, {}]
  await createPublishedCollateral(database, { id: 'deck', title: 'Story', content: 'original', slideFields })
})

const readData = () => readEngagementData(database.reader, createMonthScope())
const getAverages = slides => slides.map(slide => getAverageTime(slide).value)

const presentDeck = (views, callFields?) =>
  createCallWithViews(
    database,
    views.map(fields => ({ collateralId: 'deck', ...fields })),
    callFields,
  )

async function createResponses(kind, responses) {
  const slideFields = [{ kind: 'form', formFields: [{ kind, question: 'Question' }] }]
  const form = await createPublishedCollateral(database, { type: 'form', slideFields })
  for (const answers of responses) {
    await createFormAnswer(database, {
      callId: (await createCall(database)).id,
      collateralId: form.id,
      answers,
    })
  }
}

test('views of 10 s and 20 s average 15 s', async () => {
  await presentDeck([{ seconds: 10 }, { seconds: 20, slideIndex: 2 }])

  expect(getAverageTime((await readData()).totals).value).toBe(15)
})

test('the views of several calls add up per slide', async () => {
  await presentDeck([{ seconds: 10 }, { slideIndex: 2, seconds: 5 }])
  await presentDeck([{ slideIndex: 2, seconds: 7 }, { seconds: 30 }])

  expect((await readData()).slides).toMatchObject([
    { slideIndex: 1, viewCount: 2, seconds: 40 },
    { slideIndex: 2, viewCount: 2, seconds: 12 },
  ])
})

test('a view of one second counts', async () => {
  await presentDeck([{ seconds: 1 }])

  expect((await readData()).totals.viewCount).toBe(1)
})

test('a view under one second adds only its like', async () => {
  await presentDeck([{ seconds: 0, liked: true }])

  expect((await readData()).totals).toEqual({ viewCount: 0, seconds: 0, likeCount: 1 })
})

test('a video adds only its like', async () => {
  const video = await createPublishedCollateral(database, { slideFields: [{ kind: 'video' }] })
  await presentDeck([{ collateralId: video.id, seconds: 300, liked: true }])

  expect((await readData()).totals).toEqual({ viewCount: 0, seconds: 0, likeCount: 1 })
})

test('a form without likes is not a preference', async () => {
  const form = await createPublishedCollateral(database, { type: 'form', slideFields: [{ kind: 'form' }] })
  await presentDeck([{ seconds: 5 }, { collateralId: form.id, seconds: 90 }])

  expect((await readData()).segments.specialty).toMatchObject([{ topContent: 'Story', seconds: 5 }])
})

test('a like counts once in a call that showed two versions with an equal SHA-256', async () => {
  await addPublishedVersion(database, 'deck', { version: 2, content: 'original' })
  await presentDeck([1, 2].map(collateralVersion => ({ collateralVersion, liked: true })))

  expect((await readData()).totals.likeCount).toBe(1)
})

test('a view outside a call does not count', async () => {
  await createViewEvent(database, { callId: null, liked: true, startedAt: new Date().toISOString() })

  expect((await readData()).slides).toEqual([])
})

test("a draft's views do not count", async () => {
  await presentDeck([{ liked: true }], { status: 'draft' })

  expect((await readData()).slides).toEqual([])
})

test("a voided call's views do not count", async () => {
  await createCallVoid(database, { callId: (await presentDeck([{ liked: true }])).id })

  expect((await readData()).slides).toEqual([])
})

test('a like counts once per call and slide', async () => {
  await presentDeck([{ liked: true }, { liked: true }], { doctorId: 'a' })
  await presentDeck([{ liked: true }], { doctorId: 'a' })

  expect(await readData()).toMatchObject({ totals: { likeCount: 2 }, likingDoctorCount: 1 })
})

test('ranks the liked slides by their likes', async () => {
  await presentDeck([{ slideIndex: 1, liked: true }, { slideIndex: 2, liked: true }, { slideIndex: 3 }])
  await presentDeck([{ slideIndex: 2, liked: true }])

  expect((await readData()).likedSlides.map(slide => slide.slideIndex)).toEqual([2, 1])
})

test("a deck's time per slide includes its unviewed slides", async () => {
  await presentDeck([{ seconds: 10 }, { seconds: 20 }, { slideIndex: 3, seconds: 4 }])

  expect(getAverages((await readData()).decks[0].slides)).toEqual([15, null, 4])
})

test.each([
  ['different SHA-256 values are separate', 'revised', { 'Story (v1)': 10, 'Story (v2)': 30 }],
  ['an equal SHA-256 are combined', 'original', { Story: 20 }],
])('versions with %s', async (_name, content, expectedAverages) => {
  await addPublishedVersion(database, 'deck', { version: 2, content })
  await presentDeck([{ collateralVersion: 1, seconds: 10 }])
  await presentDeck([{ collateralVersion: 2, seconds: 30 }])

  const averages = (await readData()).decks.map(({ deck, slides }) => [
    formatDeckTitle(deck),
    getAverages(slides)[0],
  ])

  expect(Object.fromEntries(averages)).toEqual(expectedAverages)
})

test('a view of content that has not synced still counts', async () => {
  await presentDeck([{ collateralId: 'unknown', collateralVersion: null }])

  expect((await readData()).totals.viewCount).toBe(1)
})

test('a specialty prefers the topic with the most likes', async () => {
  await presentDeck(
    [
      { slideIndex: 1, liked: true },
      { slideIndex: 2, seconds: 90 },
    ],
    { doctorSpecialty: 'Cardiology' },
  )
  await presentDeck([{ slideIndex: 2, liked: true }], { doctorSpecialty: 'Diabetology' })

  expect((await readData()).segments.specialty).toMatchObject([
    { name: 'Cardiology', topTopic: 'Dosing' },
    { name: 'Diabetology', topTopic: 'Safety' },
  ])
})

test('a class without likes prefers the content with the most time', async () => {
  const guide = await createPublishedCollateral(database, { title: 'Guide' })
  await presentDeck([{ seconds: 5 }, { collateralId: guide.id, seconds: 50 }], { doctorClass: 'B' })

  expect((await readData()).segments.doctorClass).toMatchObject([{ name: 'B', topContent: 'Guide' }])
})

test('a multiple-choice response counts once, and once for each of its options', async () => {
  await createResponses('multipleChoice', [['Cost', 'Dosing'], ['Dosing']])

  expect((await readData()).questions).toMatchObject([
    {
      responseCount: 2,
      answers: [
        { answer: 'Dosing', answerCount: 2 },
        { answer: 'Cost', answerCount: 1 },
      ],
    },
  ])
})

test('the ratings 2, 5 and 5 average 4', async () => {
  await createResponses('rating', [['2'], ['5'], ['5']])

  expect((await readData()).questions[0].averageRating).toBe(4)
})
