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
import { calls, doctors, formAnswers, userSyncTimes, viewEvents, viewSummaries } from '@/shared/database'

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

test('a failed pull cancels its prefetched pages', async () => {
  const device = await TestDevice.signIn(context.server, context.rep)
  device.pageSize = 1

  await device.runSync(injectAtPage('master', 1, dropRequest))

  expect(device.requests.at(-1).signal.aborted).toBe(true)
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
