import {
  delayResponse,
  deleteRow,
  dropResponse,
  editRow,
  getViewEventValues,
  injectAt,
  respondWithHtml,
  saveCall,
  saveDoctor,
  saveRow,
  setUpServer,
} from '@test/sync'
import { calls, doctors, viewEvents } from '@/shared/database'

const context = setUpServer()

const queryRows = sql => context.server.queryRows(sql)
const listPushBodies = device =>
  device.requests.filter(({ url }) => url === '/sync/push').map(({ data }) => JSON.parse(data))

let device
let doctor

beforeEach(async () => {
  doctor = await context.server.createDoctor(context.rep, { updatedAt: '2026-01-01T00:00:00Z' })
  device = await context.openSyncedDevice()
})

async function saveDoctors(count) {
  for (let index = 0; index < count; index++) {
    await saveDoctor(device, { name: 'Dr. New' })
  }
}

test('a call arrives with its samples and view events', async () => {
  await saveCall(device, doctor.id)

  await device.runSync()

  expect(await queryRows('SELECT qty, seconds FROM sample_lines JOIN view_events USING (call_id)')).toEqual([
    { qty: 2, seconds: 10 },
  ])
})

test('a library view arrives without a call', async () => {
  await saveRow(device, viewEvents, getViewEventValues(device))

  await device.runSync()

  expect(await queryRows('SELECT call_id FROM view_events')).toEqual([{ call_id: null }])
})

test('a draft call is not pushed', async () => {
  await saveCall(device, doctor.id, { status: 'draft' })

  await device.runSync()

  expect(listPushBodies(device)).toEqual([])
})

test('a note with quotes, line breaks and non-Latin text reaches the manager unchanged', async () => {
  const note = `"Dose" 'ok'\\\n; drop table calls -- डॉक्टर \u{1F48A}`
  await saveCall(device, doctor.id, { note })
  await device.runSync()

  const managerDevice = await context.openSyncedDevice(context.manager)

  expect(await managerDevice.listRows(calls)).toMatchObject([{ note }])
})

describe('a doctor edited while the push is in flight', () => {
  beforeEach(async () => {
    await editRow(device, doctors, doctor.id, { clinic: 'North' })
    await device.runSync(
      injectAt(
        0,
        delayResponse(() => editRow(device, doctors, doctor.id, { clinic: 'South' })),
      ),
    )
  })

  test('stays pending with the later value', async () => {
    expect(await device.listRows(doctors)).toMatchObject([{ clinic: 'South', syncState: 'pending' }])
  })

  test('arrives with the next run', async () => {
    await device.runSync()

    expect(await queryRows('SELECT clinic FROM doctors')).toEqual([{ clinic: 'South' }])
  })
})

describe('one invalid record among 50', () => {
  beforeEach(async () => {
    await saveDoctors(49)
    await saveDoctor(device, { name: 'Dr. Invalid', lat: 200 })
    await device.runSync()
  })

  test('does not block the other 49', async () => {
    expect(await queryRows("SELECT id FROM doctors WHERE name = 'Dr. New'")).toHaveLength(49)
  })

  test('is listed by name with its invalid field', async () => {
    expect((await device.listItems()).rejected).toMatchObject([
      { label: 'Dr. Invalid', code: 'invalid_record', invalidFields: ['lat'] },
    ])
  })
})

test('a retry after a lost response creates no duplicate', async () => {
  await saveCall(device, doctor.id)
  await device.runSync(dropResponse)

  await device.runSync()

  expect(await queryRows('SELECT 1 FROM calls, sample_lines, view_events')).toHaveLength(1)
  expect(await device.listRows(calls)).toMatchObject([{ syncState: 'synced' }])
})

test('a new doctor that is edited after a lost response keeps a newer edit of another field', async () => {
  const id = await saveDoctor(device, { class: 'A' })
  await device.runSync(dropResponse)
  const managerDevice = await context.openSyncedDevice(context.manager)
  await editRow(managerDevice, doctors, id, { class: 'C' })
  await managerDevice.runSync()

  await editRow(device, doctors, id, { clinic: 'South' })
  await device.runSync()

  expect(await queryRows("SELECT doctor_class FROM doctors WHERE clinic = 'South'")).toEqual([
    { doctor_class: 'C' },
  ])
})

test.each([
  [200, 'invalid_response'],
  [502, 'server_error'],
])("a proxy's HTML page with status %i marks nothing as synced", async (status, lastError) => {
  await saveCall(device, doctor.id)

  await device.runSync(respondWithHtml(status))

  expect(await device.listRows(calls)).toMatchObject([{ syncState: 'pending' }])
  expect(await device.getMeta()).toMatchObject({ lastError })
})

test('a response without the result of a record leaves it pending', async () => {
  await saveCall(device, doctor.id)

  await device.runSync(async (_config, sendRequest) => {
    const response = await sendRequest()
    return { ...response, data: { ...JSON.parse(response.data), results: [] } }
  })

  expect(await device.listRows(calls)).toMatchObject([{ syncState: 'pending' }])
})

test('a backlog is sent in requests of at most 200 records, parents first', async () => {
  await saveCall(device, doctor.id)
  await saveDoctors(201)

  await device.runSync()

  expect(listPushBodies(device).map(body => [body.doctors.length, body.calls?.length ?? 0])).toEqual([
    [200, 0],
    [1, 1],
  ])
})

test('a batch shrinks after a 413 until it passes', async () => {
  await saveDoctors(10)

  await device.runSync((config, sendRequest) =>
    config.data?.length > 1500 ? respondWithHtml(413)(config) : sendRequest(),
  )

  expect(await queryRows("SELECT id FROM doctors WHERE name = 'Dr. New'")).toHaveLength(10)
})

test('a single record that causes a 413 is listed as rejected', async () => {
  await saveCall(device, doctor.id)

  await device.runSync(injectAt(0, respondWithHtml(413)))

  expect((await device.listItems()).rejected).toMatchObject([{ code: 'too_large' }])
})

describe.each([
  ['deleted', managerDevice => deleteRow(managerDevice, doctors, doctor.id)],
  [
    'moved to another territory',
    managerDevice =>
      editRow(managerDevice, doctors, doctor.id, {
        ownerId: context.manager.id,
        territoryId: context.manager.territoryId,
      }),
  ],
])('an offline call for a doctor who was %s', (_description, changeDoctor) => {
  test('ends up on the devices of the representative and the manager', async () => {
    const id = await saveCall(device, doctor.id)
    const managerDevice = await context.openSyncedDevice(context.manager)
    await changeDoctor(managerDevice)
    await managerDevice.runSync()

    await device.runSync()
    await managerDevice.runSync()

    expect(await device.listRows(calls)).toMatchObject([{ id, syncState: 'synced' }])
    expect(await managerDevice.listRows(calls)).toMatchObject([{ id }])
  })
})

describe('a clock that is a year ahead', () => {
  beforeEach(() => {
    device.clockSkewMs = 365 * 86_400_000
  })

  test('loses to a later edit from a correct clock', async () => {
    await editRow(device, doctors, doctor.id, { clinic: 'Earlier' })
    const managerDevice = await context.openSyncedDevice(context.manager)
    await editRow(managerDevice, doctors, doctor.id, { clinic: 'Later' })
    await managerDevice.runSync()

    await device.runSync()

    expect(await device.listRows(doctors)).toMatchObject([{ clinic: 'Later', syncState: 'synced' }])
  })

  test('delivers its edit within one run', async () => {
    await editRow(device, doctors, doctor.id, { clinic: 'South' })

    await device.runSync()

    expect(await queryRows('SELECT clinic FROM doctors')).toEqual([{ clinic: 'South' }])
  })

  test('needs no second push once a sync has measured the offset', async () => {
    await device.runSync()
    await editRow(device, doctors, doctor.id, { clinic: 'South' })

    await device.runSync()

    expect(listPushBodies(device)).toHaveLength(1)
  })
})
