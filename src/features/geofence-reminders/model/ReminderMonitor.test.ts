import { createFakeDevice } from '@test/createFakeDevice'
import { createCall, createDoctor, createPlan, createTestDatabase, UPDATED_AT, USER_ID } from '@test/database'
import { createGeofence } from '@test/geofenceFactories'
import { getCoordinatesAt, getPositionAt, ORIGIN } from '@test/positions'
import { callPlans, doctors, geofences } from '@/shared/database'
import { ReminderMonitor } from './ReminderMonitor'

const TODAY = '2027-01-12'
const TOMORROW = '2027-01-13'

let database, services, deviceStore, watches, abortController, monitor, doctor

const setDate = date => jest.setSystemTime(new Date(`${date}T09:00:00`))
const listNotifications = () => services.notifications.displayNotification.mock.calls.flat()
const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0)

beforeEach(async () => {
  database = await createTestDatabase()
  jest.useFakeTimers()
  setDate(TODAY)
  ;({ services, deviceStore } = createFakeDevice())
  watches = new Set()
  services.location.watchPosition = watch => {
    watches.add(watch)
    return () => watches.delete(watch)
  }
  await createGeofence(database, { label: 'Lakeview', radiusM: 500 })
  doctor = await createPlannedDoctor({ name: 'Dr. Mira Test', ...ORIGIN })
})

afterEach(() => jest.useRealTimers())

async function createPlannedDoctor(fields, planFields = {}) {
  const row = await createDoctor(database, fields)
  await createPlan(database, { doctorId: row.id, ...planFields })
  return row
}

function startMonitor() {
  abortController?.abort()
  abortController = new AbortController()
  monitor = new ReminderMonitor({ userId: USER_ID, database, signal: abortController.signal }, services)
  return monitor.startMonitoring()
}

function reportPositions(...positions) {
  positions.forEach(position => watches.forEach(watch => watch.onPosition(position)))
  return waitUntilIdle()
}

async function updateRows(table, fields) {
  await database.runTransaction(executor => executor.update(table).set(fields))
  await waitUntilIdle()
}

function runScheduledTask() {
  const [task] = services.backgroundScheduler.scheduleTask.mock.lastCall
  return task()
}

describe('notifications', () => {
  beforeEach(startMonitor)

  test('an entry lists the planned doctors inside and links to the first', async () => {
    await createPlannedDoctor({ name: 'Dr. Inside', ...getCoordinatesAt(400) }, { sortOrder: 1 })
    await createPlannedDoctor({ name: 'Dr. Outside', ...getCoordinatesAt(600) })

    await reportPositions(getPositionAt(490))

    expect(listNotifications()).toMatchObject([
      {
        title: '2 planned calls near Lakeview',
        body: 'Dr. Mira Test, Dr. Inside',
        url: `callora://doctors/${doctor.id}`,
      },
    ])
  })

  test.each([
    ['outside the circle', () => getPositionAt(510)],
    ['accurate to 201 m', () => getPositionAt(0, { accuracyM: 201 })],
    ['ten minutes old', () => getPositionAt(0, { timestamp: Date.now() - 600_000 })],
  ])('a position %s is ignored', async (_name, getPosition) => {
    await reportPositions(getPosition())

    expect(listNotifications()).toEqual([])
  })

  test('a position less accurate than the radius is ignored', async () => {
    await updateRows(geofences, { radiusM: 100 })

    await reportPositions(getPositionAt(0, { accuracyM: 150 }))

    expect(listNotifications()).toEqual([])
  })

  test('jitter at the edge does not repeat a reminder', async () => {
    await reportPositions(...[495, 505, 490, 510, 495].map(distanceM => getPositionAt(distanceM)))

    expect(listNotifications()).toHaveLength(1)
  })

  test('a restart does not repeat a reminder', async () => {
    await reportPositions(getPositionAt(0))

    await startMonitor()
    await reportPositions(getPositionAt(0))

    expect(listNotifications()).toHaveLength(1)
  })

  test('a failed preference write does not repeat a reminder', async () => {
    jest.spyOn(services.preferences, 'setItem').mockRejectedValue(new Error('Storage is full'))

    await reportPositions(getPositionAt(0), getPositionAt(10))

    expect(listNotifications()).toHaveLength(1)
  })

  test('a failed notification is retried at the next position', async () => {
    services.notifications.displayNotification.mockRejectedValueOnce(new Error('No channel'))

    await reportPositions(getPositionAt(0), getPositionAt(10))

    expect(listNotifications()).toHaveLength(2)
  })

  test('each geofence has its own reminder', async () => {
    await createGeofence(database, { label: 'Hillside', ...getCoordinatesAt(3000) })
    await createPlannedDoctor(getCoordinatesAt(3000))

    await reportPositions(getPositionAt(0), getPositionAt(3000), getPositionAt(0))

    expect(listNotifications().map(({ title }) => title)).toEqual([
      '1 planned call near Lakeview',
      '1 planned call near Hillside',
    ])
  })

  test('a geofence reminds again on the next date', async () => {
    await createPlan(database, { doctorId: doctor.id, date: TOMORROW })
    await reportPositions(getPositionAt(0))

    setDate(TOMORROW)
    await runScheduledTask()
    await reportPositions(getPositionAt(0))

    expect(listNotifications()).toHaveLength(2)
  })

  test('a position after midnight does not remind of the previous date', async () => {
    setDate(TOMORROW)

    await reportPositions(getPositionAt(0))

    expect(listNotifications()).toEqual([])
  })

  test('a position that is queued at sign-out is ignored', async () => {
    const completion = reportPositions(getPositionAt(0))
    abortController.abort()
    await completion

    expect(listNotifications()).toEqual([])
  })
})

describe('the position watch', () => {
  test('runs in the background while a pending plan is inside a geofence', async () => {
    await startMonitor()

    expect([...watches]).toMatchObject([{ backgroundNotice: { title: 'Location reminders are on' } }])
  })

  test.each([
    ['the plan is done', callPlans, { status: 'done' }],
    ['the plan is removed', callPlans, { deletedAt: UPDATED_AT }],
    ['the plan has another date', callPlans, { date: TOMORROW }],
    ['the plan belongs to another user', callPlans, { repId: 'another-user' }],
    ['the doctor is inactive', doctors, { active: false }],
    ['the doctor is tagged outside the geofence', doctors, getCoordinatesAt(600)],
    ['the geofence is deleted', geofences, { deletedAt: UPDATED_AT }],
  ])('stops when %s', async (_name, table, fields) => {
    await startMonitor()

    await updateRows(table, fields)

    expect(watches.size).toBe(0)
  })

  test.each([
    ['the planned call starts', () => createCall(database, { doctorId: doctor.id, status: 'draft' })],
    ['the last reminder is delivered', () => reportPositions(getPositionAt(0))],
    ['reminders are switched off', () => monitor.setEnabled(false)],
    ['the session closes', () => abortController.abort()],
  ])('stops when %s', async (_name, runAction) => {
    await startMonitor()

    await runAction()
    await waitUntilIdle()

    expect(watches.size).toBe(0)
  })

  test('stops when the date changes to one without plans', async () => {
    await startMonitor()

    setDate(TOMORROW)
    await runScheduledTask()

    expect(watches.size).toBe(0)
  })

  test('stays off after a restart when reminders are switched off', async () => {
    await startMonitor()
    await monitor.setEnabled(false)

    await startMonitor()

    expect(watches.size).toBe(0)
  })

  test('does not start if the session closes during the first load', async () => {
    const completion = startMonitor()
    abortController.abort()
    await completion

    expect(watches.size).toBe(0)
  })

  test.each(['location', 'backgroundLocation', 'notifications'])(
    'does not start with %s denied',
    async name => {
      deviceStore.setState({ permissions: { [name]: 'denied' } })

      await startMonitor()

      expect(watches.size).toBe(0)
    },
  )

  test('starts after a permission is granted in the system settings', async () => {
    deviceStore.setState({ permissions: { notifications: 'denied' }, isInForeground: false })
    await startMonitor()

    deviceStore.setState({ permissions: {}, isInForeground: true })
    await waitUntilIdle()

    expect(watches.size).toBe(1)
  })
})

test('permission requests stop at the first refusal', async () => {
  deviceStore.setState({ permissions: { backgroundLocation: 'denied' } })
  await startMonitor()

  await monitor.requestPermissions()

  expect(services.permissions.requestPermission.mock.calls.flat()).toEqual(['location', 'backgroundLocation'])
})

test('closing the session dismisses its reminders', async () => {
  await startMonitor()

  abortController.abort()
  await waitUntilIdle()

  expect(services.notifications.dismissNotifications).toHaveBeenCalled()
})
