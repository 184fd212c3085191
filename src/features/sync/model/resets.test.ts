import { dropRequest, editRow, injectAt, injectAtPage, saveCall, saveDoctor, setUpServer } from '@test/sync'
import { calls, doctors, hasUnsentRecords, viewEvents } from '@/shared/database'

const context = setUpServer()

const queryRows = (sql, parameters?) => context.server.queryRows(sql, parameters)
const createDoctors = (owner, count) =>
  Promise.all(Array.from({ length: count }, () => context.server.createDoctor(owner)))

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
