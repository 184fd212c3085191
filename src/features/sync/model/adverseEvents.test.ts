import { dropResponse, injectAt, saveAdverseEvent, setUpServer } from '@test/sync'
import { adverseEvents } from '@/shared/database'

const FORWARDED_AT = '2026-12-01T09:00:00.000Z'

const context = setUpServer()

const recordForwarding = () =>
  context.server.queryRows(
    'UPDATE adverse_events SET forwarded_at = $1, sync_version = next_sync_version()',
    [FORWARDED_AT],
  )

test('a pull updates the forwarding time of a stored report', async () => {
  const device = await context.openSyncedDevice()
  await saveAdverseEvent(device)
  await device.runSync()
  await recordForwarding()

  await device.runSync()

  expect(await device.listRows(adverseEvents)).toMatchObject([{ forwardedAt: FORWARDED_AT }])
})

test('the forwarding time arrives after a lost push response', async () => {
  const device = await context.openSyncedDevice()
  await saveAdverseEvent(device)
  await device.runSync(injectAt(0, dropResponse))
  await recordForwarding()

  await device.runSync()

  expect(await device.listRows(adverseEvents)).toMatchObject([{ forwardedAt: FORWARDED_AT }])
})
