import { setPlatform } from '@test/native'
import { Linking } from 'react-native'
import * as NativePermissions from 'react-native-permissions'
import { createPermissions } from './permissions'

const { ANDROID, IOS } = NativePermissions.PERMISSIONS
const FOREGROUND_PERMISSIONS = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]

/** A check reports `denied` until a request grants the permission, as on Android. */
function answerPrompts(getAnswer) {
  const grantedNames = new Set()
  const mapStatuses = (names, getStatus) => Object.fromEntries(names.map(name => [name, getStatus(name)]))
  NativePermissions.checkMultiple.mockImplementation(async names =>
    mapStatuses(names, name => (grantedNames.has(name) ? 'granted' : 'denied')),
  )
  NativePermissions.requestMultiple.mockImplementation(async names => {
    names.filter(name => getAnswer(name) === 'granted').forEach(name => grantedNames.add(name))
    return mapStatuses(names, getAnswer)
  })
}

const listRequests = () => NativePermissions.requestMultiple.mock.calls.map(([names]) => names)

test.each([
  ['ios', 18, [[IOS.LOCATION_WHEN_IN_USE], [IOS.LOCATION_ALWAYS]]],
  ['android', 29, [FOREGROUND_PERMISSIONS, [ANDROID.ACCESS_BACKGROUND_LOCATION]]],
  ['android', 28, [FOREGROUND_PERMISSIONS]],
])(
  'requests background location in the order that %s %d requires',
  async (name, version, expectedRequests) => {
    setPlatform(name, version)
    answerPrompts(() => 'granted')

    expect(await createPermissions().requestPermission('backgroundLocation')).toBe('granted')
    expect(listRequests()).toEqual(expectedRequests)
  },
)

test('does not request background location after foreground location is denied', async () => {
  answerPrompts(() => 'blocked')

  expect(await createPermissions().requestPermission('backgroundLocation')).toBe('denied')
  expect(listRequests()).toEqual([[IOS.LOCATION_WHEN_IN_USE]])
})

test('reports a permission that was never requested as requestable', async () => {
  answerPrompts(() => 'granted')

  expect(await createPermissions().checkPermission('location')).toBe('requestable')
})

test('requests precise location again after Android granted approximate location', async () => {
  setPlatform('android')
  answerPrompts(name => (name === ANDROID.ACCESS_COARSE_LOCATION ? 'granted' : 'denied'))
  const permissions = createPermissions()
  await permissions.requestPermission('location')

  await permissions.requestPermission('location')

  expect(listRequests()).toEqual([FOREGROUND_PERMISSIONS, FOREGROUND_PERMISSIONS])
})

test('reports location as denied after Android blocks precise location', async () => {
  setPlatform('android')
  answerPrompts(name => (name === ANDROID.ACCESS_COARSE_LOCATION ? 'granted' : 'blocked'))

  expect(await createPermissions().requestPermission('location')).toBe('denied')
})

test('reports background location with reduced accuracy on iOS as denied', async () => {
  answerPrompts(() => 'granted')
  const permissions = createPermissions()
  await permissions.requestPermission('backgroundLocation')

  NativePermissions.checkLocationAccuracy.mockResolvedValueOnce('reduced')

  expect(await permissions.checkPermission('backgroundLocation')).toBe('denied')
})

test('retains a permanent denial that an Android check does not report', async () => {
  setPlatform('android')
  answerPrompts(() => 'blocked')
  const permissions = createPermissions()

  await permissions.requestPermission('location')

  expect(await permissions.checkPermission('location')).toBe('denied')
})

test('displays one prompt for concurrent requests', async () => {
  answerPrompts(() => 'granted')
  const permissions = createPermissions()

  await Promise.all([permissions.requestPermission('location'), permissions.requestPermission('location')])

  expect(listRequests()).toHaveLength(1)
})

test('reports blocked notifications as denied', async () => {
  NativePermissions.checkNotifications.mockResolvedValueOnce({ status: 'denied' })
  NativePermissions.requestNotifications.mockResolvedValueOnce({ status: 'blocked' })

  expect(await createPermissions().requestPermission('notifications')).toBe('denied')
})

test('opens the location page of the Android settings', async () => {
  setPlatform('android')

  await createPermissions().openSettings('location')

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS')
})
