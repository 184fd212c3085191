import { flushPromises, setAppState, setPlatform } from '@test/native'
import notifee from '@notifee/react-native'
import Geolocation from '@react-native-community/geolocation'
import BackgroundTimer from 'react-native-background-timer'
import { isLocationEnabled } from 'react-native-device-info'
import { checkLocationAccuracy, requestLocationAccuracy } from 'react-native-permissions'
import { createLocationService } from './location'

const backgroundNotice = { title: 'Reminders are on', body: 'Two calls are planned' }
let permissionStatuses
let location

beforeEach(() => {
  permissionStatuses = { location: 'granted', backgroundLocation: 'granted' }
  location = createLocationService({ checkPermission: async name => permissionStatuses[name] })
})

async function addWatch(options = {}) {
  const watch = { accuracy: 'balanced', onPosition: jest.fn(), onError: jest.fn(), ...options }
  const unsubscribe = location.watchPosition(watch)
  await flushPromises()
  async function removeWatch() {
    unsubscribe()
    await flushPromises()
  }
  return { ...watch, removeWatch }
}

async function changeAppState(state) {
  setAppState(state)
  await flushPromises()
}

function emitPosition(accuracy = 20) {
  Geolocation.watchPosition.mock.lastCall[0]({
    coords: { latitude: 0, longitude: 77, accuracy },
    timestamp: 5,
  })
}

async function emitError() {
  await Geolocation.watchPosition.mock.lastCall[1]({ code: 2 })
}

const getNativeOptions = () => Geolocation.watchPosition.mock.lastCall[2]
const countNativeWatches = () =>
  Geolocation.watchPosition.mock.calls.length - Geolocation.clearWatch.mock.calls.length

describe('shared watch', () => {
  test('delivers the positions of one native watch to every subscriber', async () => {
    const watches = [await addWatch(), await addWatch({ accuracy: 'high' })]

    emitPosition()

    expect(countNativeWatches()).toBe(1)
    for (const { onPosition } of watches) {
      expect(onPosition).toHaveBeenCalledWith({ lat: 0, lng: 77, accuracyM: 20, timestamp: 5 })
    }
  })

  test('uses uncached, unfiltered, high-accuracy positions while one subscriber requires them', async () => {
    await addWatch({ accuracy: 'high' })
    await addWatch()

    expect(getNativeOptions()).toMatchObject({ enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0 })
  })

  test('restores balanced accuracy after the high-accuracy subscriber is removed', async () => {
    await addWatch()
    const checkIn = await addWatch({ accuracy: 'high' })

    await checkIn.removeWatch()

    expect(getNativeOptions().enableHighAccuracy).toBe(false)
  })

  test('stops after the last subscriber is removed', async () => {
    const watch = await addWatch()

    await watch.removeWatch()

    expect(countNativeWatches()).toBe(0)
  })

  test('stops in the background without a background subscriber', async () => {
    await addWatch()

    await changeAppState('background')

    expect(countNativeWatches()).toBe(0)
  })

  test('continues in the background for a background subscriber', async () => {
    const watch = await addWatch({ backgroundNotice })

    await changeAppState('background')
    emitPosition()

    expect(countNativeWatches()).toBe(1)
    expect(watch.onPosition).toHaveBeenCalled()
  })

  test('starts after the permission is granted in the system settings', async () => {
    permissionStatuses.location = 'denied'
    await addWatch()

    await changeAppState('background')
    permissionStatuses.location = 'granted'
    await changeAppState('active')

    expect(countNativeWatches()).toBe(1)
  })
})

describe('errors', () => {
  test('reports a missing permission without starting the native watch', async () => {
    permissionStatuses.location = 'requestable'

    expect((await addWatch()).onError).toHaveBeenCalledWith('permission_denied')
    expect(Geolocation.watchPosition).not.toHaveBeenCalled()
  })

  test('reports location that is disabled during a watch', async () => {
    const watch = await addWatch()
    isLocationEnabled.mockResolvedValueOnce(false)

    await emitError()

    expect(watch.onError).toHaveBeenCalledWith('location_disabled')
  })

  test('ignores a temporary loss of signal', async () => {
    const watch = await addWatch()

    await emitError()

    expect(watch.onError).not.toHaveBeenCalled()
  })
})

describe('iOS', () => {
  test.each([
    ['granted', false],
    ['requestable', true],
  ])('with background location %s, skipPermissionRequests is %s', async (status, skipPermissionRequests) => {
    permissionStatuses.backgroundLocation = status

    await addWatch({ backgroundNotice })

    expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      authorizationLevel: 'always',
      skipPermissionRequests,
    })
  })

  test('discards a position with a negative accuracy', async () => {
    const watch = await addWatch()

    emitPosition(-1)

    expect(watch.onPosition).not.toHaveBeenCalled()
  })

  test('requests precise location for a high-accuracy subscriber', async () => {
    checkLocationAccuracy.mockResolvedValueOnce('reduced')

    await addWatch({ accuracy: 'high' })

    expect(requestLocationAccuracy).toHaveBeenCalledWith({ purposeKey: 'ConfirmLocation' })
  })
})

describe('Android', () => {
  beforeEach(() => setPlatform('android'))

  test('selects the Play services provider', async () => {
    await addWatch()

    expect(Geolocation.setRNConfiguration.mock.lastCall[0].locationProvider).toBe('playServices')
  })

  test('avoids city-level accuracy for a balanced subscriber', async () => {
    await addWatch()

    expect(getNativeOptions()).toMatchObject({ enableHighAccuracy: true, interval: 30_000 })
  })

  test('does not clear a native watch during its registration', async () => {
    BackgroundTimer.setTimeout.mockImplementationOnce(() => 1)
    const watch = await addWatch()

    await watch.removeWatch()

    expect(Geolocation.clearWatch).not.toHaveBeenCalled()
  })

  test('starts the foreground service for a background subscriber', async () => {
    await addWatch({ backgroundNotice })

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...backgroundNotice,
      android: { asForegroundService: true },
    })
  })

  test('does not start the foreground service from the background', async () => {
    await changeAppState('background')

    await addWatch({ backgroundNotice })

    expect(notifee.displayNotification).not.toHaveBeenCalled()
  })

  test('does not start the foreground service without the location permission', async () => {
    permissionStatuses.location = 'denied'

    await addWatch({ backgroundNotice })

    expect(notifee.displayNotification).not.toHaveBeenCalled()
  })

  test('stops the foreground service and its task after the background subscriber is removed', async () => {
    await addWatch()
    const reminders = await addWatch({ backgroundNotice })
    const task = notifee.registerForegroundService.mock.lastCall[0]()

    await reminders.removeWatch()

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1)
    await expect(task).resolves.toBeUndefined()
  })

  test('keeps the foreground service when a background subscriber is replaced', async () => {
    const reminders = await addWatch({ backgroundNotice })
    await changeAppState('background')

    await Promise.all([reminders.removeWatch(), addWatch({ backgroundNotice })])

    expect(notifee.stopForegroundService).not.toHaveBeenCalled()
  })
})
