import { createFakeDevice } from '@test/createFakeDevice'
import { saveDoctor, setUpServer } from '@test/sync'
import { createAppRuntime } from './createAppRuntime'

const context = setUpServer()

test('a background sync in a new process sends pending work without rendering', async () => {
  const device = await context.openSyncedDevice()
  const id = await saveDoctor(device)
  await device.session.close()
  device.fakeDevice.deviceStore.setState({ isInForeground: false })

  await createAppRuntime(device.fakeDevice.services).runBackgroundSync()

  expect(await context.server.queryRows('SELECT id FROM doctors')).toEqual([{ id }])
})

test('a background sync sends no request when signed out', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')

  await createAppRuntime(createFakeDevice({ connectionType: 'wifi' }).services).runBackgroundSync()

  expect(fetchSpy).not.toHaveBeenCalled()
})
