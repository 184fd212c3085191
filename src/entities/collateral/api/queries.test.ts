import { addPublishedVersion, createCollateral, createPublishedCollateral } from '@test/collateralFactories'
import { createDoctor, createTestDatabase } from '@test/database'
import { collateralVersions } from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'
import { findAvailableCollateral, listSuggestedCollateral } from './queries'

async function suggestFrom(itemFieldsList) {
  const database = await createTestDatabase()
  const doctor = await createDoctor(database, {
    specialty: 'Cardiology',
    interests: ['Tensora', 'Kidney health'],
  })
  for (const fields of itemFieldsList) {
    await createPublishedCollateral(database, fields)
  }
  return listSuggestedCollateral(database.reader, doctor.id)
}

test.each([
  ['product', { products: ['Tensora'] }, 'Tensora'],
  ['tag in another case', { tags: ['kidney HEALTH'] }, 'Kidney health'],
  ['slide topic', { slideFields: [{ topics: ['Kidney health'] }] }, 'Kidney health'],
  ['specialty', { specialties: ['Cardiology'] }, 'Cardiology'],
  ['product that is also a tag', { products: ['Tensora'], tags: ['Tensora'] }, 'Tensora'],
])('a matching %s is one reason', async (_description, fields, expectedReason) => {
  expect(await suggestFrom([fields])).toMatchObject([{ reasons: [expectedReason] }])
})

test('an item without a match is not suggested', async () => {
  expect(await suggestFrom([{ products: ['Glycora'] }])).toEqual([])
})

test('suggestions sort by match count, then by the higher priority', async () => {
  const suggestions = await suggestFrom([
    { title: 'Low priority', products: ['Tensora'], priority: 1 },
    { title: 'Top priority', products: ['Tensora'], priority: 9 },
    { title: 'Two matches', products: ['Tensora'], specialties: ['Cardiology'] },
  ])

  expect(suggestions.map(item => item.title)).toEqual(['Two matches', 'Top priority', 'Low priority'])
})

test.each([
  [{ expiryDate: getToday() }, true],
  [{ expiryDate: addDays(getToday(), -1) }, false],
  [{ status: 'archived' }, false],
  [{ status: 'draft' }, false],
])('the availability of an item with %j is %s', async (fields, isAvailable) => {
  const database = await createTestDatabase()
  const { id } = await createCollateral(database, fields)

  expect((await findAvailableCollateral(database.reader, id)) !== undefined).toBe(isAvailable)
})

test('the summary counts only the slides of the published version', async () => {
  const database = await createTestDatabase()
  const { id } = await createPublishedCollateral(database)
  await addPublishedVersion(database, id, { version: 2, slideFields: [{}, {}] })

  expect(await findAvailableCollateral(database.reader, id)).toMatchObject({ slideCount: 2 })
})

test.each([
  [1, 6, true],
  [1, 7, false],
  [2, 0, false],
])('version %i, published %i days ago, is new: %s', async (version, dayCount, isNew) => {
  const database = await createTestDatabase()
  const { id } = await createCollateral(database)
  await addPublishedVersion(database, id, { version })
  const publishedAt = new Date(`${addDays(getToday(), -dayCount)}T12:00`).toISOString()
  await database.runTransaction(executor => executor.update(collateralVersions).set({ publishedAt }))

  expect(await findAvailableCollateral(database.reader, id)).toMatchObject({ isNew })
})

test('a form is on the device without a download', async () => {
  const database = await createTestDatabase()
  const { id } = await createPublishedCollateral(database, { format: 'form', isDownloaded: false })

  expect(await findAvailableCollateral(database.reader, id)).toMatchObject({ localVersion: 1 })
})
