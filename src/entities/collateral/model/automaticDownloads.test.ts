import { createTestDownloads } from '@test/createTestDownloads'
import { createDoctor, createPlan, UPDATED_AT } from '@test/database'
import { addDays, createId, getToday } from '@/shared/lib'

async function createPlannedDownload(planFields = {}) {
  const downloads = await createTestDownloads({ products: ['Tensora'] })
  const doctor = await createDoctor(downloads.database, { interests: ['Tensora'] })
  await createPlan(downloads.database, { doctorId: doctor.id, ...planFields })
  return downloads
}

test.each([
  ['wifi', 2],
  ['cellular', 1],
])('on %s an outdated item ends at version %i', async (connectionType, expectedVersion) => {
  const { manager, id, deviceStore, publishVersion, readLocalCopy } = await createTestDownloads()
  await manager.downloadItem(id)
  await publishVersion(2)
  deviceStore.setState({ connectionType })

  await manager.runAutomaticDownloads()

  expect((await readLocalCopy()).version).toBe(expectedVersion)
})

test('a download that failed offline is retried on Wi-Fi after a restart', async () => {
  const { manager, id, deviceStore, createManager, readLocalCopy } = await createTestDownloads()
  deviceStore.setState({ connectionType: 'none' })
  await manager.downloadItem(id)
  deviceStore.setState({ connectionType: 'wifi' })

  await createManager().runAutomaticDownloads()

  expect(await readLocalCopy()).not.toBeNull()
})

test.each([
  ['today', 0],
  ['tomorrow', 1],
])('the suggested content of a call planned for %s is downloaded', async (_day, dayCount) => {
  const { manager, readLocalCopy } = await createPlannedDownload({ date: addDays(getToday(), dayCount) })

  await manager.runAutomaticDownloads()

  expect(await readLocalCopy()).not.toBeNull()
})

test.each([
  ['in two days', { date: addDays(getToday(), 2) }],
  ['that is done', { status: 'done' }],
  ['that was removed', { deletedAt: UPDATED_AT }],
  ['of another representative', { repId: createId() }],
])('a plan %s downloads nothing', async (_description, planFields) => {
  const { manager, readLocalCopy } = await createPlannedDownload(planFields)

  await manager.runAutomaticDownloads()

  expect(await readLocalCopy()).toBeNull()
})

test('an item that the user removed does not download again at once', async () => {
  const { manager, id, readLocalCopy } = await createPlannedDownload()
  await manager.runAutomaticDownloads()
  await manager.removeLocalCopy(id)

  await manager.runAutomaticDownloads()

  expect(await readLocalCopy()).toBeNull()
})

test('leaving Wi-Fi aborts an automatic transfer', async () => {
  const { manager, deviceStore, blockNextTransfer } = await createPlannedDownload()
  const transferStart = blockNextTransfer()
  void manager.runAutomaticDownloads()
  const { signal } = await transferStart
  deviceStore.setState({ connectionType: 'cellular' })

  await manager.runAutomaticDownloads()

  expect(signal.aborted).toBe(true)
})

test('leaving Wi-Fi keeps a transfer that the user requested', async () => {
  const { manager, id, deviceStore, blockNextTransfer } = await createTestDownloads()
  const transferStart = blockNextTransfer()
  void manager.downloadItem(id)
  const { signal } = await transferStart
  deviceStore.setState({ connectionType: 'cellular' })

  await manager.runAutomaticDownloads()

  expect(signal.aborted).toBe(false)
})
