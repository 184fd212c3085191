import { setPlatform } from '@test/native'
import notifee, { EventType } from '@notifee/react-native'
import { Linking } from 'react-native'
import { createLinks } from './links'
import { notifications } from './notifications'

const url = 'callora://doctors/1'
const listener = jest.fn()

async function displayReminder() {
  await notifications.displayNotification({ id: 'geofence', title: 'Call nearby', body: 'Dr. Rao', url })
  return notifee.displayNotification.mock.lastCall[0]
}

function emitEvent(registerHandler, notification, type = EventType.PRESS) {
  return registerHandler.mock.lastCall[0]({ type, detail: { notification } })
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s as a link', async methodName => {
  createLinks().addUrlListener(listener)

  await emitEvent(notifee[methodName], await displayReminder())

  expect(listener.mock.calls).toEqual([[url]])
})

test('ignores a dismissed notification', async () => {
  createLinks().addUrlListener(listener)

  await emitEvent(notifee.onForegroundEvent, await displayReminder(), EventType.DISMISSED)

  expect(listener).not.toHaveBeenCalled()
})

test('ignores a tap on a notification without a link', async () => {
  createLinks().addUrlListener(listener)

  await emitEvent(notifee.onForegroundEvent, { id: 'backgroundLocation' })

  expect(listener).not.toHaveBeenCalled()
})

test('reports a tap that precedes the first listener as the initial link', async () => {
  const links = createLinks()

  await emitEvent(notifee.onBackgroundEvent, await displayReminder())

  expect(await links.getInitialUrl()).toBe(url)
})

test('reports a cold-start tap once, although Android delivers it twice', async () => {
  setPlatform('android')
  const notification = await displayReminder()
  notifee.getInitialNotification.mockResolvedValueOnce({ notification })
  const links = createLinks()
  links.addUrlListener(listener)

  const initialUrl = await links.getInitialUrl()
  await emitEvent(notifee.onBackgroundEvent, notification)

  expect(initialUrl).toBe(url)
  expect(listener).not.toHaveBeenCalled()
})

test('reports a tap on each delivery of the same reminder', async () => {
  createLinks().addUrlListener(listener)

  await emitEvent(notifee.onForegroundEvent, await displayReminder())
  await emitEvent(notifee.onForegroundEvent, await displayReminder())

  expect(listener).toHaveBeenCalledTimes(2)
})

test('reports the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(url)

  expect(await createLinks().getInitialUrl()).toBe(url)
})

test('reports a link that arrives while the app runs', () => {
  createLinks().addUrlListener(listener)

  Linking.addEventListener.mock.lastCall[1]({ url })

  expect(listener).toHaveBeenCalledWith(url)
})
