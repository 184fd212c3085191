import { delayResponse, editRcpaLines, editRow, injectAt, saveDoctor, setUpServer } from '@test/sync'
import { doctors, rcpaLines } from '@/shared/database'
import { discardRejectedItem, reapplySupersededItem } from './resolveItems'

const UPDATED_AT = '2026-01-01T00:00:00Z'

const context = setUpServer()

let device
let doctor

beforeEach(async () => {
  doctor = await context.server.createDoctor(context.rep, { updatedAt: UPDATED_AT })
  device = await context.openSyncedDevice()
})

async function editAsManager(values) {
  const managerDevice = await context.openSyncedDevice(context.manager)
  await editRow(managerDevice, doctors, doctor.id, values)
  await managerDevice.runSync()
}

const moveToManager = () =>
  editAsManager({ ownerId: context.manager.id, territoryId: context.manager.territoryId })

async function discardFirstItem() {
  const { rejected } = await device.listItems()
  await device.runTransaction(executor => discardRejectedItem(executor, rejected[0]))
}

async function reapplyFirstItem() {
  const { superseded } = await device.listItems()
  await device.runTransaction(executor => reapplySupersededItem(executor, superseded[0]))
}

describe('a rejected record', () => {
  test('is accepted after its correction', async () => {
    await editRow(device, doctors, doctor.id, { lat: 200, clinic: 'South' })
    await device.runSync()

    await editRow(device, doctors, doctor.id, { lat: 20 })
    await device.runSync()

    expect(await device.listRows(doctors)).toMatchObject([{ lat: 20, clinic: 'South', syncState: 'synced' }])
  })

  test("is replaced by the server's current copy when discarded", async () => {
    await editRow(device, doctors, doctor.id, { lat: 200 })
    await device.runSync(
      injectAt(
        0,
        delayResponse(() => editAsManager({ class: 'C' })),
      ),
    )

    await discardFirstItem()

    expect(await device.listRows(doctors)).toMatchObject([{ lat: null, class: 'C', syncState: 'synced' }])
  })

  test('is deleted when discarded if the server has no copy', async () => {
    await saveDoctor(device, { lat: 200 })
    await device.runSync()

    await discardFirstItem()

    expect(await device.listRows(doctors)).toMatchObject([{ id: doctor.id }])
  })

  test('is deleted when discarded if it left the territory after its rejection', async () => {
    await editRow(device, doctors, doctor.id, { lat: 200 })
    await device.runSync(injectAt(0, delayResponse(moveToManager)))

    await discardFirstItem()

    expect(await device.listRows(doctors)).toEqual([])
  })
})

test('discarding a forbidden edit during a pull keeps the other rows', async () => {
  const retainedId = await saveDoctor(device)
  await editRow(device, doctors, doctor.id, { clinic: 'South' })
  await moveToManager()
  await device.runSync()

  await device.runSync(injectAt(1, delayResponse(discardFirstItem)))

  expect(await device.listRows(doctors)).toMatchObject([{ id: retainedId }])
})

test('concurrent edits of different fields both survive', async () => {
  await editRow(device, doctors, doctor.id, { lat: 12.5 })
  await editAsManager({ class: 'C' })

  await device.runSync()

  expect(await device.listRows(doctors)).toMatchObject([{ lat: 12.5, class: 'C' }])
})

test('concurrent edits of different fields both survive a restore', async () => {
  await editAsManager({ class: 'C' })
  await editRow(device, doctors, doctor.id, { lat: 12.5 })
  await context.server.runCommand('rotate_database_id')

  await device.runSync()

  expect(await device.listRows(doctors)).toMatchObject([{ lat: 12.5, class: 'C' }])
})

describe('a superseded edit', () => {
  beforeEach(async () => {
    await editRow(device, doctors, doctor.id, { class: 'B' })
    await editAsManager({ class: 'C' })
    await device.runSync()
  })

  test('is listed with both values', async () => {
    expect((await device.listItems()).superseded).toMatchObject([
      { localValues: { class: 'B' }, currentRecord: { class: 'C' } },
    ])
  })

  test('wins after it is reapplied', async () => {
    await reapplyFirstItem()
    await device.runSync()

    expect(await context.server.queryRows('SELECT doctor_class FROM doctors')).toEqual([
      { doctor_class: 'B' },
    ])
  })

  test('stays listed after an edit of another field', async () => {
    await editRow(device, doctors, doctor.id, { clinic: 'South' })
    await device.runSync()

    expect((await device.listItems()).superseded).toHaveLength(1)
  })

  test('is no longer listed after another edit of its field', async () => {
    await editRow(device, doctors, doctor.id, { class: 'A' })
    await device.runSync()

    expect((await device.listItems()).superseded).toEqual([])
  })
})

test('superseded RCPA lines win after they are reapplied', async () => {
  const { server, rep } = context
  const entry = await server.createRcpaEntry(rep, await server.createChemist(rep), doctor, {
    updatedAt: UPDATED_AT,
  })
  await device.runSync()
  await editRcpaLines(device, entry.id, 20)
  const secondDevice = await context.openSyncedDevice()
  await editRcpaLines(secondDevice, entry.id, 30)
  await secondDevice.runSync()
  await device.runSync()

  await reapplyFirstItem()
  await device.runSync()
  await secondDevice.runSync()

  expect(await secondDevice.listRows(rcpaLines)).toMatchObject([{ units: 20 }])
})
