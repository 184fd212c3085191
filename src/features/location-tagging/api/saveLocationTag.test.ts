import { getPushedType, loadRecords, storeRecords } from '@/entities/sync-record'
import { doctors } from '@/shared/database'
import { createDoctor, createTestDatabase, UPDATED_AT } from '@test/database'
import { MAX_REPLACED_TAG_COUNT, saveLocationTag } from './saveLocationTag'

const DOCTOR_TYPE = getPushedType('doctors')

let database
let doctor
beforeEach(async () => {
  database = await createTestDatabase()
  doctor = await createDoctor(database, { lat: 12, lng: 77, taggedAt: UPDATED_AT })
})

async function saveTags(latitudes) {
  for (const lat of latitudes) {
    await database.runTransaction(executor => saveLocationTag(executor, doctors, doctor.id, { lat, lng: 77 }))
  }
}

const loadPushRecord = async () => (await loadRecords(database.reader, DOCTOR_TYPE))[0]!.record

test('a tag that the server has accepted is not pushed again', async () => {
  await saveTags([13])

  expect(await loadPushRecord()).toMatchObject({ lat: 13, replacedTags: [] })
})

test('tags that were replaced offline are pushed in order', async () => {
  await saveTags([13, 14, 15])

  expect(await loadPushRecord()).toMatchObject({ lat: 15, replacedTags: [{ lat: 13 }, { lat: 14 }] })
})

test('replaced tags never exceed the limit of the server', async () => {
  await saveTags(Array.from({ length: MAX_REPLACED_TAG_COUNT + 2 }, (_, index) => 13 + index))

  expect((await loadPushRecord()).replacedTags).toHaveLength(MAX_REPLACED_TAG_COUNT)
})

test("storing the server's copy clears the replaced tags", async () => {
  const serverRecord = { ...(await loadPushRecord()), replacedTags: undefined }
  await saveTags([13, 14])

  await database.runTransaction(async executor => {
    await executor.update(doctors).set({ syncState: 'synced' })
    await storeRecords(executor, DOCTOR_TYPE, [serverRecord])
  })

  expect((await loadPushRecord()).replacedTags).toEqual([])
})
