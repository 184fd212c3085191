import {
  delayResponse,
  dropRequest,
  editRow,
  injectAt,
  injectAtPage,
  respondWithHtml,
  saveCall,
  saveDoctor,
  setUpServer,
  TestDevice,
} from '@test/sync'
import {
  calls,
  doctors,
  formAnswers,
  hasUnsentRecords,
  userSyncTimes,
  viewEvents,
  viewSummaries,
} from '@/shared/database'

const context = setUpServer()

const queryRows = (sql, parameters?) => context.server.queryRows(sql, parameters)
const listMasterRequests = device => device.requests.filter(request => request.params?.scope === 'master')
const createDoctors = (owner, count) =>
  Promise.all(Array.from({ length: count }, () => context.server.createDoctor(owner)))

test('a pull keeps the types of numbers, lists, booleans and nulls', async () => {
  const fields = {
    lat: 12.9784,
    lng: 77,
    phone: '0123',
    interests: ['Tensora'],
    active: false,
    registryId: null,
  }
  await context.server.createDoctor(context.rep, fields)

  const device = await context.openSyncedDevice()

  expect(await device.listRows(doctors)).toMatchObject([{ ...fields, syncState: 'synced' }])
})

test('a pulled call brings its children', async () => {
  const { server, rep } = context
  const children = { viewEvents: [{ liked: true }], formAnswers: [{ answers: ['Yes'] }] }
  await server.createCall(rep, await server.createDoctor(rep), children)

  const device = await context.openSyncedDevice()

  expect(await device.listRows(viewEvents)).toMatchObject(children.viewEvents)
  expect(await device.listRows(formAnswers)).toMatchObject(children.formAnswers)
})

test("a pull summarizes a call's view events", async () => {
  const { server, rep } = context
  await server.createCall(rep, await server.createDoctor(rep), {
    viewEvents: [{ slideIndex: 2, seconds: 7 }],
  })

  const device = await context.openSyncedDevice()

  expect(await device.session.database.reader.select().from(viewSummaries)).toMatchObject([
    { slideIndexes: '2', seconds: '7' },
  ])
})

test('a pulled view event takes the representative of its call', async () => {
  const { server, rep } = context
  const call = await server.createCall(rep, await server.createDoctor(rep), { viewEvents: [{}] })

  const device = await context.openSyncedDevice(context.manager)

  expect(await device.listRows(viewEvents)).toMatchObject([{ callId: call.id, repId: rep.id }])
})

test('a first sync that is cut off resumes after its last stored page', async () => {
  await createDoctors(context.rep, 7)
  const device = await TestDevice.signIn(context.server, context.rep)
  device.pageSize = 4
  await device.runSync(injectAtPage('master', 2, dropRequest))
  const { since } = listMasterRequests(device)[2].params

  await device.runSync()

  expect(device.requests[0].params).toMatchObject({ scope: 'master', since })
  expect(await device.listRows(doctors)).toHaveLength(7)
})

test('the later pages of a first sync are requested from the database that issued the first', async () => {
  const device = await TestDevice.signIn(context.server, context.rep)
  device.pageSize = 1

  await device.runSync()

  const databaseIds = device.requests.slice(1).map(request => request.headers['X-Database-Id'])
  expect(new Set(databaseIds)).toEqual(new Set([(await device.getMeta()).databaseId]))
})

test('a first sync requests each page once', async () => {
  await createDoctors(context.rep, 7)
  const device = await TestDevice.signIn(context.server, context.rep)
  device.pageSize = 2

  await device.runSync()

  const cursors = listMasterRequests(device).map(request => request.params.since)
  expect(cursors).toEqual([...new Set(cursors)])
})

test('a first sync stores every record when an edit shifts the prefetched pages', async () => {
  await createDoctors(context.rep, 12)
  const device = await TestDevice.signIn(context.server, context.rep)
  device.pageSize = 4
  const editEarliestDoctors = () =>
    queryRows(`UPDATE doctors SET sync_version = next_sync_version()
               WHERE id IN (SELECT id FROM doctors ORDER BY sync_version LIMIT 5)`)

  await device.runSync(injectAt(0, delayResponse(editEarliestDoctors)))

  expect(await device.listRows(doctors)).toHaveLength(12)
})

test("a proxy's HTML page does not complete the first sync", async () => {
  const device = await TestDevice.signIn(context.server, context.rep)

  await device.runSync(respondWithHtml(200))

  expect(await device.getMeta()).toMatchObject({ lastMasterSync: null, lastError: 'invalid_response' })
})

test('a pull does not overwrite a pending row', async () => {
  const doctor = await context.server.createDoctor(context.rep)
  const device = await context.openSyncedDevice()
  await queryRows("UPDATE doctors SET clinic = 'Server', sync_version = next_sync_version()")

  await device.runSync(
    injectAt(
      0,
      delayResponse(() => editRow(device, doctors, doctor.id, { clinic: 'Local' })),
    ),
  )

  expect(await device.listRows(doctors)).toMatchObject([{ clinic: 'Local', syncState: 'pending' }])
})

test('a pull does not overwrite a submitted call', async () => {
  const device = await context.openSyncedDevice()
  await saveCall(device, await saveDoctor(device), { note: 'Original' })
  await device.runSync()
  await queryRows("UPDATE calls SET note = 'Changed', sync_version = next_sync_version()")

  await device.runSync()

  expect(await device.listRows(calls)).toMatchObject([{ note: 'Original' }])
})

test('a manager receives the last sync time of their representative', async () => {
  await context.openSyncedDevice()

  const managerDevice = await context.openSyncedDevice(context.manager)

  expect((await managerDevice.listRows(userSyncTimes)).map(row => row.userId)).toContain(context.rep.id)
})

test("a manager's device drops the last sync time of a representative who left the team", async () => {
  await context.openSyncedDevice()
  const managerDevice = await context.openSyncedDevice(context.manager)
  await queryRows('UPDATE users SET manager_id = NULL')

  await managerDevice.runSync()

  expect(await managerDevice.listRows(userSyncTimes)).toEqual([])
})

test.each(['rep', 'manager'])('an idle sync of a %s changes only the sync tables', async role => {
  await createDoctors(context.rep, 1)
  const device = await context.openSyncedDevice(context[role])
  const changedTables = new Set()
  device.session.database.addChangeListener(names => names.forEach(name => changedTables.add(name)))

  await device.runSync()

  expect(changedTables).toEqual(new Set(['sync_meta', 'sync_cursors']))
})

describe('after a move to another territory', () => {
  let device
  let formerDoctor
  let successorDoctors

  beforeEach(async () => {
    const { server, rep, manager } = context
    const colleague = await server.createUser({ territoryId: rep.territoryId })
    formerDoctor = await server.createDoctor(colleague)
    await server.createCall(colleague, formerDoctor, { viewEvents: [{}] })
    await server.createCall(rep, formerDoctor, { viewEvents: [{}] })
    successorDoctors = await createDoctors(manager, 3)
    device = await context.openSyncedDevice()
    device.pageSize = 2
    await queryRows('UPDATE users SET territory_id = $1, sync_version = next_sync_version() WHERE id = $2', [
      manager.territoryId,
      rep.id,
    ])
  })

  const listDoctorIds = async () => new Set((await device.listRows(doctors)).map(row => row.id))

  test("the device holds only the new territory's doctors", async () => {
    await device.runSync()

    expect(await listDoctorIds()).toEqual(new Set(successorDoctors.map(row => row.id)))
  })

  test("the device keeps the user's own calls and drops the colleague's", async () => {
    await device.runSync()

    expect(await device.listRows(calls)).toMatchObject([{ repId: context.rep.id }])
    expect(await device.listRows(viewEvents)).toMatchObject([{ repId: context.rep.id }])
  })

  test('an interrupted reset deletes nothing', async () => {
    await device.runSync(injectAtPage('master', 1, dropRequest))

    expect(await listDoctorIds()).toContain(formerDoctor.id)
  })

  test('an interrupted reset finishes after a restart', async () => {
    await device.runSync(injectAtPage('master', 1, dropRequest))
    await device.restartApp()

    await device.runSync()

    expect(await listDoctorIds()).not.toContain(formerDoctor.id)
  })

  test('an unsent edit of a former doctor is kept and listed', async () => {
    await editRow(device, doctors, formerDoctor.id, { clinic: 'South' })

    await device.runSync()

    expect((await device.listItems()).rejected).toMatchObject([{ id: formerDoctor.id, code: 'forbidden' }])
  })

  test('a restore deletes the unedited rows that the server refuses', async () => {
    await context.server.runCommand('rotate_database_id')

    await device.runSync()

    expect(await listDoctorIds()).not.toContain(formerDoctor.id)
  })

  test('a restore keeps an edited row that the server refuses', async () => {
    await context.server.runCommand('rotate_database_id')
    await device.runSync(injectAt(1, dropRequest))
    await editRow(device, doctors, formerDoctor.id, { clinic: 'South' })

    await device.runSync()

    expect(await listDoctorIds()).toContain(formerDoctor.id)
  })
})

describe('after the server is restored from a backup', () => {
  let device
  let callId

  beforeEach(async () => {
    device = await context.openSyncedDevice()
    callId = await saveCall(device, await saveDoctor(device))
    await device.runSync()
    await queryRows('TRUNCATE calls, doctors CASCADE')
    await context.server.runCommand('rotate_database_id')
  })

  const RESTORED_CALLS_QUERY =
    'SELECT calls.id FROM calls JOIN doctors ON doctors.id = doctor_id JOIN view_events ON call_id = calls.id'

  test('one run returns the lost call, its doctor and its view events', async () => {
    await device.runSync()

    expect(await queryRows(RESTORED_CALLS_QUERY)).toEqual([{ id: callId }])
    expect(await hasUnsentRecords(device.session.database.reader)).toBe(false)
  })

  test('the new databaseId is stored before the first push', async () => {
    const { databaseId } = await (await context.openSyncedDevice()).getMeta()

    await device.runSync(injectAtPage('master', 1, dropRequest))

    expect(await device.getMeta()).toMatchObject({ databaseId })
  })

  test('the call returns although the app restarts before the push', async () => {
    await device.runSync(injectAtPage('master', 1, dropRequest))
    await device.restartApp()

    await device.runSync()

    expect(await queryRows(RESTORED_CALLS_QUERY)).toEqual([{ id: callId }])
  })
})
