import { setPlatform } from '@test/native'
import notifee from '@notifee/react-native'
import { notifications } from './notifications'

const reminder = { id: 'geofence', title: 'Call nearby', body: 'Rao & <Sons>', url: 'callora://doctors/1' }

test('displays a reminder in a named channel', async () => {
  await notifications.displayNotification(reminder)

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: 'reminders', name: 'Call reminders' })
  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe('reminders')
})

test('opens the app when a reminder is tapped on Android', async () => {
  await notifications.displayNotification(reminder)

  expect(notifee.displayNotification.mock.lastCall[0].android.pressAction).toEqual({ id: 'default' })
})

test.each([
  ['android', 'Rao &amp; &lt;Sons&gt;'],
  ['ios', 'Rao & <Sons>'],
])('displays markup as text on %s', async (platform, expectedBody) => {
  setPlatform(platform)

  await notifications.displayNotification(reminder)

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody)
})
